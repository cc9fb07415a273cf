import { RSVP_STATUSES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { useUpdateAttendanceMutation } from '../../api/meeting.api';
import { runAction } from '../../utils/runAction';
import MeetingSyncRow from '../sync/MeetingSyncRow';
import FormField from '../ui/FormField';
import ListGroup from '../ui/ListGroup';
import SegmentedControl from '../ui/SegmentedControl';
import MeetingProposals from './MeetingProposals';
import ReminderRow from './ReminderRow';
import ReminderWarningRow from './ReminderWarningRow';
import { useSeriesScope } from './useSeriesScope';

/** The signed-in participant's own RSVP, reminder and sync toggle. */
export default function AttendanceControls({ meeting, isDisabled }) {
  const { t } = useTranslation();
  const [updateAttendance] = useUpdateAttendanceMutation();
  const { requestScope, scopeSheet } = useSeriesScope();
  const { attendance } = meeting;
  const hasDeclined = attendance.rsvpStatus === 'declined';

  async function changeAttendance(changes) {
    const scope = await requestScope(meeting).catch(() => null);
    if (!scope) return;
    runAction(() => updateAttendance({ meetingId: meeting.id, scope, ...changes }).unwrap(), {
      isOptimistic: true,
    });
  }

  return (
    <>
      <FormField label={t('meetings.rsvpQuestion')} hint={hasDeclined && t('meetings.declinedHint')}>
        <SegmentedControl
          label={t('meetings.rsvpQuestion')}
          options={RSVP_STATUSES.map((value) => ({ value, label: t(`meetings.rsvpAnswers.${value}`) }))}
          value={attendance.rsvpStatus}
          isDisabled={isDisabled}
          onChange={(rsvpStatus) => changeAttendance({ rsvpStatus })}
        />
      </FormField>
      {!isDisabled && <MeetingProposals meeting={meeting} />}
      <ListGroup>
        <ReminderRow
          label={t('meetings.myReminder')}
          value={meeting.ownReminderMinutes === null ? null : attendance.reminderMinutes}
          meetingMinutes={meeting.reminderMinutes}
          isDisabled={isDisabled || hasDeclined}
          onChange={(reminderMinutes) => changeAttendance({ reminderMinutes })}
        />
        {!isDisabled && !hasDeclined && <ReminderWarningRow meeting={meeting} />}
        <MeetingSyncRow
          meeting={meeting}
          isDisabled={isDisabled || hasDeclined}
          onChange={(syncToDevice) => changeAttendance({ syncToDevice })}
        />
      </ListGroup>
      {scopeSheet}
    </>
  );
}
