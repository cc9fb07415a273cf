import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateProjectMutation } from '../../api/project.api';
import { theme } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getChangedFields } from '../../utils/forms';
import { mergeIds } from '../../utils/mergeIds';
import DiscardGuard from '../ui/DiscardGuard';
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
  const navigation = useNavigation();
  const [updateProject] = useUpdateProjectMutation();
  const lifecycle = useProjectLifecycle(project);
  const form = useForm({ defaultValues: { name, coverUrl, pendingFiles: [], workspaceId, clientIds } });
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveChanges, {
    onSuccess: () => navigation.goBack(),
  });

  function saveChanges({ pendingFiles, ...values }) {
    const initialValues = form.formState.defaultValues;
    const changes = getChangedFields(values, initialValues);
    if (changes.clientIds) {
      changes.clientIds = mergeIds({
        initialIds: initialValues.clientIds,
        editedIds: values.clientIds,
        currentIds: clientIds,
      });
    }
    return updateProject({ projectId, ...changes }).unwrap();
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
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved && !lifecycle.isConfirmingDeletion} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: theme.radii.sm },
});
