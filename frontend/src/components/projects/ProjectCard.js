import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useHasUnread } from '../../hooks/notifications/useHasUnread';
import { useIsClientPending } from '../../hooks/projects/useIsClientPending';
import { useMembership } from '../../hooks/useMembership';
import { formatProjectCounters } from '../../utils/projects/projectCounters';
import AppText from '../ui/AppText';
import AvatarStack from '../ui/AvatarStack';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import UnreadDot from '../ui/UnreadDot';
import ProjectCounters from './ProjectCounters';
import ProjectCover from './ProjectCover';

/** A project without a cover photo gets a compact card. */
function ProjectCard({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useMembership();
  const isClientPending = useIsClientPending(project);
  const hasUnread = useHasUnread({ projectId: project.id });
  const isCompact = !project.coverUrl;
  const countersText = formatProjectCounters(project);
  const stateLabels = [project.isMuted && t('projects.mute.badge'), hasUnread && t('common.unread')];

  function renderBadge() {
    if (project.archived) return <Chip icon="archive-outline" label={t('projects.archivedBadge')} />;
    if (isClientPending) return <Chip icon="mail-outline" label={t('projects.clients.notJoined')} />;
    return <AvatarStack people={project.clients.filter(({ id }) => id !== userId)} />;
  }

  return (
    <Touchable
      aria-label={compact([project.name, ...stateLabels, countersText]).join(', ')}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      <ProjectCover
        projectId={project.id}
        coverUrl={project.coverUrl}
        isCompact={isCompact}
        style={isCompact ? styles.compactCover : styles.cover}
      >
        {project.archived && <View style={styles.archivedOverlay} />}
      </ProjectCover>
      <View style={isCompact ? styles.compactBody : styles.body}>
        <View style={styles.titleRow}>
          <View style={styles.texts}>
            <View style={styles.title}>
              <AppText variant="heading" style={styles.name}>
                {project.name}
              </AppText>
              {project.isMuted && <Icon name="notifications-off-outline" size={16} />}
              {hasUnread && <UnreadDot />}
            </View>
            {isCompact && (
              <AppText variant="secondary" color="textMuted">
                {countersText}
              </AppText>
            )}
          </View>
          {renderBadge()}
        </View>
        {!isCompact && <ProjectCounters openCount={project.openCount} doneCount={project.doneCount} />}
      </View>
    </Touchable>
  );
}

export default memo(ProjectCard);

const styles = StyleSheet.create({
  card: { borderRadius: theme.radii.lg, backgroundColor: theme.colors.surface, overflow: 'hidden' },
  compactCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    paddingRight: theme.spacing.lg,
  },
  cover: { height: 112 },
  compactCover: { width: theme.sizes.control, height: theme.sizes.control, borderRadius: theme.radii.sm },
  archivedOverlay: { flex: 1, backgroundColor: theme.colors.backdrop },
  compactBody: { flex: 1 },
  body: { gap: theme.spacing.sm, padding: theme.spacing.lg },
  // The avatars move below a long name, which would otherwise have to break inside its words.
  titleRow: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
  // With flexGrow too, Yoga would give the row's only flexible child a basis of 0, and never wrap.
  texts: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  name: { flexShrink: 1 },
});
