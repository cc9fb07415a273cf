import { useNavigation } from '@react-navigation/native';
import { difference, union } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateProjectMutation } from '../../api/project.api';
import { theme } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useProjectLifecycle } from '../../hooks/useProjectLifecycle';
import { getChangedFields } from '../../utils/forms';
import Banner from '../ui/Banner';
import DiscardGuard from '../ui/DiscardGuard';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ScreenHeader from '../ui/ScreenHeader';
import ProjectFields from './ProjectFields';

/** Applies the form's edit to `currentIds`, which keeps a client who joined while the form was open. */
function mergeClientIds({ initialIds, editedIds, currentIds }) {
  const addedIds = difference(editedIds, initialIds);
  const removedIds = difference(initialIds, editedIds);
  return union(difference(currentIds, removedIds), addedIds);
}

export default function EditProjectForm({ project }) {
  const { id: projectId, name, coverUrl, workspaceId, clientIds } = project;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateProject] = useUpdateProjectMutation();
  const lifecycle = useProjectLifecycle(project);
  const [initialValues] = useState({ name, coverUrl, workspaceId, clientIds });
  const form = useForm({ defaultValues: initialValues });
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveChanges, {
    onSuccess: () => navigation.goBack(),
  });

  function saveChanges(values) {
    const changes = getChangedFields(values, initialValues);
    if (changes.clientIds) {
      changes.clientIds = mergeClientIds({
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
  const inviteRow = (
    <ListRow
      icon="person-add-outline"
      label={t('projects.clients.invite')}
      onPress={() => navigation.navigate('InviteEditor', { role: 'client', projectIds: [projectId] })}
    />
  );

  return (
    <FormScreen header={header}>
      {project.archived && (
        <Banner
          icon="archive-outline"
          color="textMuted"
          text={t('projects.archivedBanner')}
          style={styles.banner}
        />
      )}
      <ProjectFields form={form} project={project} inviteRow={inviteRow} />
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
