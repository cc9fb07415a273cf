import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateProjectMutation } from '../../api/project.api';
import { theme } from '../../constants/theme';
import { useRecordForm } from '../forms/useRecordForm';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ScreenHeader from '../ui/ScreenHeader';
import ArchivedBanner from './ArchivedBanner';
import ProjectFields from './ProjectFields';
import { useProjectLifecycle } from './useProjectLifecycle';

export default function EditProjectForm({ project }) {
  const { id: projectId, name, coverUrl, workspaceId, clientIds } = project;
  const { t } = useTranslation();
  const [updateProject] = useUpdateProjectMutation();
  const form = useForm({
    defaultValues: { name, coverUrl, pendingFiles: [], workspaceId, clientIds, archived: false },
  });
  const { isDirty } = form.formState;
  const lifecycle = useProjectLifecycle(project, { onSaveAndArchive: isDirty ? saveAndArchive : undefined });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    updateRecord: (body) => updateProject({ projectId, ...body }).unwrap(),
    guardProps: { hasChanges: isDirty && !lifecycle.isConfirmingDeletion },
  });

  // An archived project accepts no edits, so one request carries both.
  function saveAndArchive() {
    form.setValue('archived', true);
    submitForm().then(() => form.setValue('archived', false));
  }

  const header = (
    <ScreenHeader
      title={t('projects.editProject')}
      hasCloseButton
      action={<HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    />
  );

  return (
    <FormScreen header={header}>
      {project.archived && <ArchivedBanner projectId={projectId} style={styles.banner} />}
      <ProjectFields form={form} project={project} />
      <ListGroup>
        {lifecycle.actions.map((action) => (
          <ListRow key={action.label} hasChevron={false} {...action} />
        ))}
      </ListGroup>
      {lifecycle.dialogs}
      {overlays}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: theme.radii.sm },
});
