import { canManagePanel, isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import EmptyState from '../ui/EmptyState';

function getEmptyReason({ membership, isArchiveShown, isFiltered, hasArchivedProjects }) {
  if (isArchiveShown) return isFiltered ? 'workspaceArchive' : 'archive';
  if (isFiltered) return 'workspace';
  if (hasArchivedProjects) return 'allArchived';
  if (canManagePanel(membership)) return 'admin';
  return isStaff(membership) ? 'team' : 'client';
}

export default function ProjectsEmptyState({
  isArchiveShown,
  isFiltered,
  hasArchivedProjects,
  onCreate,
  onToggleArchive,
}) {
  const { t } = useTranslation();
  const membership = useMembership();
  const reason = getEmptyReason({ membership, isArchiveShown, isFiltered, hasArchivedProjects });

  function getActionProps() {
    if (isArchiveShown) return { actionLabel: t('projects.showActive'), onAction: onToggleArchive };
    if (canManagePanel(membership)) return { actionLabel: t('projects.newProject'), onAction: onCreate };
    if (reason === 'allArchived')
      return { actionLabel: t('projects.showArchive'), onAction: onToggleArchive };
    return {};
  }

  return (
    <EmptyState
      icon={isArchiveShown ? 'archive-outline' : 'albums-outline'}
      title={t(`projects.empty.${reason}.title`)}
      message={t(`projects.empty.${reason}.message`)}
      {...getActionProps()}
    />
  );
}
