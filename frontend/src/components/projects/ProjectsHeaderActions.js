import { canManagePanel } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import IconButton from '../ui/IconButton';

export default function ProjectsHeaderActions({
  hasActiveProjects,
  hasArchivedProjects,
  isArchiveShown,
  onToggleArchive,
  onCreate,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = canManagePanel(useMembership());
  const hasArchiveToggle = isArchiveShown || hasArchivedProjects || (canManage && hasActiveProjects);

  return (
    <>
      {hasActiveProjects && (
        <IconButton
          icon="search"
          variant="filled"
          label={t('projects.allTickets')}
          onPress={() => navigation.navigate('AllTickets')}
        />
      )}
      {hasArchiveToggle && (
        <IconButton
          role="switch"
          aria-checked={isArchiveShown}
          icon="archive-outline"
          variant={isArchiveShown ? 'selected' : 'filled'}
          label={t('projects.archiveTitle')}
          onPress={onToggleArchive}
        />
      )}
      {canManage && (
        <IconButton icon="add" variant="primary" label={t('projects.addProject')} onPress={onCreate} />
      )}
    </>
  );
}
