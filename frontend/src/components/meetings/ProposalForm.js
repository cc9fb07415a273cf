import { canSuggestTime } from '@kwitek/common';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { omit } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateProposalMutation, useDismissProposalMutation } from '../../api/proposal.api';
import { useProject } from '../../hooks/projects/useProject';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getAlternativeTime, getDefaultTime } from '../../utils/meetings/proposedTimes';
import { showToast } from '../../utils/toast';
import { useRecordForm } from '../forms/useRecordForm';
import Button from '../ui/Button';
import FormScreen from '../ui/FormScreen';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ScreenHeader from '../ui/ScreenHeader';
import CallFields from './CallFields';
import MeetingBanner from './MeetingBanner';
import ProposedTimesField from './ProposedTimesField';

const DEFAULT_DURATION_MINUTES = 30;

function getCallValues({ title = '', ticketId = null, startAt }, projects, now) {
  return {
    title,
    ticketId,
    projectId: projects.length === 1 ? projects[0].id : null,
    durationMinutes: DEFAULT_DURATION_MINUTES,
    startTimes: [getDefaultTime(startAt, now).toISOString()],
  };
}

function getMoveValues({ id, startAt, endAt }, now) {
  return {
    meetingId: id,
    durationMinutes: differenceInMinutes(endAt, startAt),
    startTimes: [getAlternativeTime(startAt, now).toISOString()],
  };
}

/** Suggests other times for `meeting` or, without one, asks for a call in one of `projects`. */
export default function ProposalForm({ meeting, projects = [], presets }) {
  const { t } = useTranslation();
  const { panel, membership } = useAccount();
  const { formatDateTime, timeZone } = useDateFormat();
  const now = useCurrentTime();
  const [createProposal] = useCreateProposalMutation();
  const [dismissProposal] = useDismissProposalMutation();
  const form = useForm({
    defaultValues: meeting ? getMoveValues(meeting, now) : getCallValues(presets, projects, now),
  });
  const projectId = useWatch({ control: form.control, name: 'projectId' }) ?? meeting?.projectId;
  const { data: project } = useProject(projectId);

  // A move resets the user's answer, without which they may not suggest a time.
  const isMeetingChanged = Boolean(meeting) && !canSuggestTime(membership, meeting);
  const warning = project?.archived
    ? t('errors.project_archived')
    : isMeetingChanged && t('proposals.meetingChanged');

  async function sendProposal(body) {
    try {
      return await createProposal(body).unwrap();
    } catch (error) {
      if (!error.fields?.ticketId) throw error;
      // The ticket was deleted or moved while the form was open, and the form has no field to clear it.
      return createProposal({ ...body, ticketId: null }).unwrap();
    }
  }

  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: true,
    toFields: (values) => (meeting ? omit(values, ['durationMinutes']) : values),
    createRecord: (body) => sendProposal({ ...body, timeZone }),
    deleteRecord: ({ id }) => dismissProposal(id).unwrap(),
    onSaved: () => showToast(t('proposals.sent')),
  });

  const header = (
    <ScreenHeader
      title={meeting ? t('proposals.anotherTime') : t('proposals.askForCall')}
      subtitle={projects.length === 1 && projects[0].id === projectId && projects[0].name}
      hasCloseButton
    />
  );

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('proposals.send')}
          isLoading={isSubmitting}
          isDisabled={Boolean(warning)}
          onPress={submitForm}
        />
      }
    >
      {warning && <MeetingBanner icon="warning-outline" color="warning" text={warning} />}
      {meeting ? (
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            label={meeting.title}
            description={formatDateTime(meeting.startAt)}
          />
        </ListGroup>
      ) : (
        <CallFields control={form.control} projects={projects} />
      )}
      <ProposedTimesField
        control={form.control}
        meeting={meeting}
        hint={t(`proposals.hints.${meeting ? 'move' : 'call'}`, { panelName: panel.name })}
      />
      {overlays}
    </FormScreen>
  );
}
