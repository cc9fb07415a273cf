import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useIsClientPending } from '../../hooks/projects/useIsClientPending';
import { formatProjectCounters } from '../../utils/projects/projectCounters';
import AppText from '../ui/AppText';
import AvatarStack from '../ui/AvatarStack';
import Chip from '../ui/Chip';
import Touchable from '../ui/Touchable';
import ProjectCounters from './ProjectCounters';
import ProjectCover from './ProjectCover';

function ProjectCard({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClientPending = useIsClientPending(project);

  return (
    <Touchable
      aria-label={`${project.name}, ${formatProjectCounters(project)}`}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={styles.card}
    >
      <ProjectCover projectId={project.id} coverUrl={project.coverUrl} style={styles.cover}>
        {project.archived && (
          <View style={styles.archivedOverlay}>
            <Chip
              icon="archive-outline"
              label={t('projects.archivedBadge')}
              color="text"
              style={styles.archivedChip}
            />
          </View>
        )}
      </ProjectCover>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="heading" style={styles.name}>
            {project.name}
          </AppText>
          {isClientPending ? (
            <Chip icon="mail-outline" label={t('projects.clients.notJoined')} />
          ) : (
            <AvatarStack people={project.clients} />
          )}
        </View>
        <ProjectCounters openCount={project.openCount} doneCount={project.doneCount} />
      </View>
    </Touchable>
  );
}

export default memo(ProjectCard);

const styles = StyleSheet.create({
  card: { borderRadius: theme.radii.lg, backgroundColor: theme.colors.surface, overflow: 'hidden' },
  cover: { height: 112 },
  archivedOverlay: {
    flex: 1,
    alignItems: 'flex-start',
    padding: theme.spacing.md,
    backgroundColor: theme.colors.backdrop,
  },
  archivedChip: { backgroundColor: theme.colors.surfaceRaised },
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
  name: { flexShrink: 1 },
});
