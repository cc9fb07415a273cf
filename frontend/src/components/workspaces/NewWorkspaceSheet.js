import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useCreateWorkspaceMutation, useRenameWorkspaceMutation } from '../../api/workspace.api';
import { useRecordSaver } from '../forms/useRecordSaver';
import NameSheet from '../ui/NameSheet';

/** Each mount creates at most one workspace. */
export default function NewWorkspaceSheet({ onClose }) {
  const { t } = useTranslation();
  const [createWorkspace] = useCreateWorkspaceMutation();
  const [renameWorkspace] = useRenameWorkspaceMutation();
  const { saveFields } = useRecordSaver({
    createRecord: (body) => createWorkspace(body).unwrap(),
    updateRecord: ({ name }, { id }) => renameWorkspace({ workspaceId: id, name }).unwrap(),
  });

  return (
    <NameSheet
      isVisible
      title={t('workspaces.newWorkspace')}
      label={t('workspaces.name')}
      textRule={TEXT_RULES.workspaceName}
      onSave={saveFields}
      onClose={onClose}
    />
  );
}
