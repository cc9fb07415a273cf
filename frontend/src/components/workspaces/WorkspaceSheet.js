import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateWorkspaceMutation, useRenameWorkspaceMutation } from '../../api/workspace.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ControlledInput from '../ui/ControlledInput';

/** Renames `workspace`, or creates a workspace if it is absent. */
export default function WorkspaceSheet({ workspace, onClose }) {
  const { t } = useTranslation();
  const [createWorkspace] = useCreateWorkspaceMutation();
  const [renameWorkspace] = useRenameWorkspaceMutation();
  const form = useForm({ defaultValues: { name: workspace?.name ?? '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, saveWorkspace, { onSuccess: onClose });

  function saveWorkspace({ name }, { idempotencyKey }) {
    if (workspace) return renameWorkspace({ workspaceId: workspace.id, name }).unwrap();
    return createWorkspace({ name, idempotencyKey }).unwrap();
  }

  return (
    <BottomSheet
      title={workspace ? t('workspaces.rename') : t('workspaces.newWorkspace')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <ControlledInput
        control={form.control}
        name="name"
        label={t('workspaces.name')}
        textRule={TEXT_RULES.workspaceName}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
