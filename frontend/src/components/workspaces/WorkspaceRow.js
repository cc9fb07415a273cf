import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useDeleteWorkspaceMutation, useRenameWorkspaceMutation } from '../../api/workspace.api';
import { useOverlay } from '../../hooks/useOverlay';
import { useWorkspaceProjectCounts } from '../../hooks/workspaces/useWorkspaceProjectCounts';
import ActionSheet from '../ui/ActionSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import ListRow from '../ui/ListRow';
import NameSheet from '../ui/NameSheet';

/** Returns the code with which the server would reject the deletion, or null. */
function getDeletionErrorCode({ isOnlyWorkspace, projectCount }) {
  if (isOnlyWorkspace) return 'last_workspace';
  return projectCount > 0 ? 'workspace_not_empty' : null;
}

export default function WorkspaceRow({ workspace, isOnlyWorkspace }) {
  const { t } = useTranslation();
  const [renameWorkspace] = useRenameWorkspaceMutation();
  const [deleteWorkspace] = useDeleteWorkspaceMutation();
  const { activeCount, archivedCount, isLoaded } = useWorkspaceProjectCounts(workspace.id);
  const menu = useOverlay();
  const renameSheet = useOverlay();
  const deleteDialog = useOverlay();
  const deletionErrorCode = getDeletionErrorCode({
    isOnlyWorkspace,
    projectCount: activeCount + archivedCount,
  });
  const countTexts = [t('projects.count', { count: activeCount })];
  if (archivedCount > 0) countTexts.push(t('workspaces.archivedCount', { archivedCount }));

  const actions = [
    { icon: 'create-outline', label: t('workspaces.rename'), onPress: renameSheet.showOverlay },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      description: deletionErrorCode && t(`errors.${deletionErrorCode}`),
      isDestructive: true,
      isDisabled: deletionErrorCode !== null,
      onPress: deleteDialog.showOverlay,
    },
  ];

  return (
    <>
      <ListRow
        icon="folder-outline"
        label={workspace.name}
        description={isLoaded ? countTexts.join(' · ') : undefined}
        onPress={menu.showOverlay}
      />
      <ActionSheet title={workspace.name} actions={actions} {...menu.props} />
      <NameSheet
        title={t('workspaces.rename')}
        label={t('workspaces.name')}
        textRule={TEXT_RULES.workspaceName}
        initialName={workspace.name}
        onSave={({ name }) => renameWorkspace({ workspaceId: workspace.id, name }).unwrap()}
        {...renameSheet.props}
      />
      <ConfirmDialog
        title={t('workspaces.deleteTitle')}
        message={t('workspaces.deleteMessage', { name: workspace.name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteWorkspace(workspace.id).unwrap()}
        {...deleteDialog.props}
      />
    </>
  );
}
