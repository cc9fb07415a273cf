import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateProjectMutation } from '../../api/project.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';
import SwitchRow from '../ui/SwitchRow';
import ProjectFields from './ProjectFields';

export default function NewProjectForm({ initialWorkspaceId = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createProject] = useCreateProjectMutation();
  const [shouldInviteClient, setShouldInviteClient] = useState(false);
  const form = useForm({
    defaultValues: { name: '', coverUrl: null, workspaceId: initialWorkspaceId, clientIds: [] },
  });
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveProject, { onSuccess: openProject });

  function saveProject(values, { idempotencyKey }) {
    return createProject({
      ...values,
      workspaceId: values.workspaceId ?? undefined,
      idempotencyKey,
    }).unwrap();
  }

  function openProject(project) {
    navigation.replace('ProjectDetail', { projectId: project.id });
    if (shouldInviteClient) navigation.navigate('InviteEditor', { role: 'client', projectIds: [project.id] });
  }

  const inviteRow = (
    <SwitchRow
      icon="person-add-outline"
      label={t('projects.clients.invite')}
      description={t('projects.clients.inviteNext')}
      isChecked={shouldInviteClient}
      onChange={setShouldInviteClient}
    />
  );

  return (
    <FormScreen
      header={<ScreenHeader title={t('projects.newProject')} hasCloseButton />}
      footer={<Button label={t('projects.createProject')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ProjectFields form={form} inviteRow={inviteRow} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}
