import { canManagePanel } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPageItems } from '../../api/lists';
import { useListReleasesInfiniteQuery } from '../../api/release.api';
import { theme } from '../../constants/theme';
import { useSeenNotifications } from '../../hooks/notifications/useSeenNotifications';
import { useMembership } from '../../hooks/useMembership';
import EmptyState from '../ui/EmptyState';
import FloatingButton from '../ui/FloatingButton';
import PagedList from '../ui/PagedList';
import ReleaseCard from './ReleaseCard';

export default function ReleasesTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListReleasesInfiniteQuery(project.id);
  const canManage = canManagePanel(useMembership()) && !project.archived;
  const hasFloatingButton = canManage && getPageItems(query.currentData).length > 0;
  useSeenNotifications({ projectId: project.id, template: 'release' }, query.isSuccess);
  useSeenNotifications({ projectId: project.id, template: 'release_updated' }, query.isSuccess);

  function openEditor() {
    navigation.navigate('ReleaseEditor', { projectId: project.id });
  }

  const emptyHint = t(
    canManage && project.clients.length > 0 ? 'releases.emptyAdminHint' : 'releases.emptyHint',
  );
  const emptyState = (
    <EmptyState
      icon="cube-outline"
      title={t(project.archived ? 'releases.emptyArchived' : 'releases.empty')}
      message={project.archived ? undefined : emptyHint}
      actionLabel={t('releases.new')}
      onAction={canManage ? openEditor : undefined}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ReleaseCard release={item} clients={project.clients} isEditable={canManage} />
        )}
        emptyState={emptyState}
        hasFloatingButton={hasFloatingButton}
        initialNumToRender={4}
        contentContainerStyle={styles.content}
      />
      {hasFloatingButton && <FloatingButton label={t('releases.new')} onPress={openEditor} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.md, paddingTop: theme.spacing.md },
});
