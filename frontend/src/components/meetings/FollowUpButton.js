import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListProjectsQuery } from '../../api/project.api';
import { useOverlay } from '../../hooks/useOverlay';
import Button from '../ui/Button';
import OptionSheet from '../ui/OptionSheet';

/** A meeting without a project first asks for the ticket's project. */
export default function FollowUpButton({ meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectSheet = useOverlay();
  const hasProject = Boolean(meeting.projectId);
  const { data: projects = [] } = useListProjectsQuery(undefined, { skip: hasProject });
  if (!hasProject && projects.length === 0) return null;

  function openEditor(projectId) {
    navigation.navigate('TicketEditor', { projectId, meetingId: meeting.id });
  }

  return (
    <>
      <Button
        icon="add"
        variant="secondary"
        label={t('meetings.followUp.add')}
        onPress={hasProject ? () => openEditor(meeting.projectId) : projectSheet.showOverlay}
      />
      <OptionSheet
        {...projectSheet.props}
        title={t('meetings.fields.project')}
        options={projects.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={openEditor}
      />
    </>
  );
}
