import { useNavigation } from '@react-navigation/native';
import { isEqual, omit } from 'es-toolkit';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateMeetingMutation, useUpdateMeetingMutation } from '../../api/meeting.api';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { mergeGuestInput } from '../../utils/meetings/guests';
import { buildNewMeetingBody, getMeetingValues, getNewMeetingValues } from '../../utils/meetings/meetingForm';
import { showFailureToast, showToast } from '../../utils/toast';
import { useRecordForm } from '../forms/useRecordForm';
import { useSeriesScope } from './useSeriesScope';

const PICKER_FIELD_NAMES = [
  'startAt',
  'endAt',
  'timeZone',
  'projectId',
  'participantIds',
  'ticketIds',
  'guestEmails',
];

/** Gives a stored meeting's `recurrence` the format of a request, so that the two can be compared. */
function omitOccurrenceNumber({ recurrence, ...meeting }) {
  return recurrence ? { ...meeting, recurrence: omit(recurrence, ['occurrenceNumber']) } : meeting;
}

/** Edits `meeting`, or without one creates a meeting from the route's `presets`. */
export function useMeetingForm(meeting, presets) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const { timeZone } = useDateFormat();
  const [createMeeting] = useCreateMeetingMutation();
  const [updateMeeting] = useUpdateMeetingMutation();
  const { requestScope, scopeSheet } = useSeriesScope();
  // A save that is sent again after a conflict keeps its scope.
  const scopeRef = useRef(null);
  const form = useForm({
    defaultValues: meeting
      ? getMeetingValues(meeting)
      : getNewMeetingValues(presets, { user, timeZone, now: new Date() }),
  });

  const creationOptions = {
    isNew: true,
    toFields: buildNewMeetingBody,
    immutableNames: ['recurrence'],
    createRecord: (body) => createMeeting(body).unwrap().then(omitOccurrenceNumber),
    updateRecord: (body, { id, seriesId }) =>
      updateMeeting({ meetingId: id, scope: seriesId ? 'following' : 'this', ...body }).unwrap(),
    onSuccess: ({ id }) => navigation.replace('MeetingDetail', { meetingId: id }),
  };

  async function sendChanges(body) {
    const isGuestChangeOnly = isEqual(Object.keys(body.expectedValues), ['guestEmails']);
    scopeRef.current ??= isGuestChangeOnly ? 'this' : await requestScope(meeting);
    return updateMeeting({ meetingId: meeting.id, scope: scopeRef.current, ...body }).unwrap();
  }

  function reportUnmovedOccurrences(savedMeeting) {
    const count = savedMeeting?.unmovedOccurrenceCount;
    if (count > 0) showToast(t('meetings.unmovedOccurrences', { count }));
  }

  const editOptions = {
    toFields: mergeGuestInput,
    updateRecord: sendChanges,
    onSaved: reportUnmovedOccurrences,
  };
  const submission = useRecordForm(form, meeting ? editOptions : creationOptions);

  async function submitForm() {
    scopeRef.current = null;
    await submission.submitForm();
    // An invalid text input takes the focus and scrolls into view. A picker's error can stay off screen.
    const pickerError = PICKER_FIELD_NAMES.map((name) => form.getFieldState(name).error).find(Boolean);
    if (pickerError) showFailureToast(pickerError.message);
  }

  return { ...submission, form, scopeSheet, submitForm };
}
