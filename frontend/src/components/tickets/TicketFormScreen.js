import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useProject } from '../../hooks/projects/useProject';
import ArchivedBanner from '../projects/ArchivedBanner';
import Button from '../ui/Button';
import FormScreen from '../ui/FormScreen';
import ScreenHeader from '../ui/ScreenHeader';

/** Keeps its fields if the project is archived meanwhile, but disables the submit button. */
export default function TicketFormScreen({
  projectId,
  title,
  submitLabel,
  isSubmitting,
  onSubmit,
  children,
}) {
  const { data: project } = useProject(projectId);
  const isArchived = Boolean(project?.archived);

  return (
    <FormScreen
      header={
        <>
          <ScreenHeader title={title} subtitle={project?.name} hasCloseButton />
          {isArchived && <ArchivedBanner projectId={projectId} style={styles.banner} />}
        </>
      }
      footer={
        <Button label={submitLabel} isLoading={isSubmitting} isDisabled={isArchived} onPress={onSubmit} />
      }
    >
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: theme.spacing.sm },
});
