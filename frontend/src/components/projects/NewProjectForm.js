import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateProjectMutation } from '../../api/project.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';
import ProjectFields from './ProjectFields';

export default function NewProjectForm({ initialWorkspaceId = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createProject] = useCreateProjectMutation();
  const form = useForm({
    defaultValues: {
      name: '',
      coverUrl: null,
      pendingFiles: [],
      workspaceId: initialWorkspaceId,
      clientIds: [],
    },
  });
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveProject, {
    onSuccess: (project) => navigation.replace('ProjectDetail', { projectId: project.id }),
  });

  function saveProject({ pendingFiles, ...values }, { idempotencyKey }) {
    return createProject({
      ...values,
      workspaceId: values.workspaceId ?? undefined,
      idempotencyKey,
    }).unwrap();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('projects.newProject')} hasCloseButton />}
      footer={<Button label={t('projects.createProject')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ProjectFields form={form} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}
