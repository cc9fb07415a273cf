import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateProjectMutation, useUpdateProjectMutation } from '../../api/project.api';
import { useRecordForm } from '../forms/useRecordForm';
import Button from '../ui/Button';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';
import ProjectFields from './ProjectFields';

export default function NewProjectForm({ initialWorkspaceId = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [createProject] = useCreateProjectMutation();
  const [updateProject] = useUpdateProjectMutation();
  const form = useForm({
    defaultValues: {
      name: '',
      coverUrl: null,
      pendingFiles: [],
      workspaceId: initialWorkspaceId,
      clientIds: [],
    },
  });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: true,
    toFields: (values) => ({ ...values, workspaceId: values.workspaceId ?? undefined }),
    createRecord: (body) => createProject(body).unwrap(),
    updateRecord: (body, { id }) => updateProject({ projectId: id, ...body }).unwrap(),
    onSuccess: (project) => navigation.replace('ProjectDetail', { projectId: project.id }),
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('projects.newProject')} hasCloseButton />}
      footer={<Button label={t('projects.createProject')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ProjectFields form={form} />
      {overlays}
    </FormScreen>
  );
}
