import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCreateMeetingMutation, useUpdateMeetingMutation } from '../../api/meeting.api';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getChangedFields } from '../../utils/forms';
import { buildNewMeetingBody, getMeetingValues, getNewMeetingValues } from '../../utils/meetings/meetingForm';
import { showFailureToast } from '../../utils/toast';
import { useSeriesScope } from './useSeriesScope';

const PICKER_FIELD_NAMES = ['startAt', 'endAt', 'timeZone', 'projectId', 'participantIds', 'ticketIds'];

/** Edits `meeting`, or without one creates a meeting from the route's `presets`. */
export function useMeetingForm(meeting, presets) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { timeZone } = useDateFormat();
  const [createMeeting] = useCreateMeetingMutation();
  const [updateMeeting] = useUpdateMeetingMutation();
  const { requestScope, scopeSheet } = useSeriesScope();
  // A refetched `meeting` must not move this baseline, or a save would revert another user's edit.
  const [initialValues] = useState(() =>
    meeting ? getMeetingValues(meeting) : getNewMeetingValues(presets, { user, timeZone, now: new Date() }),
  );
  const form = useForm({ defaultValues: initialValues });

  function sendNewMeeting(values, { idempotencyKey }) {
    return createMeeting({ ...buildNewMeetingBody(values), idempotencyKey }).unwrap();
  }

  async function sendChanges(values) {
    const changes = getChangedFields(values, initialValues);
    if (Object.keys(changes).length === 0) return;

    const scope = await requestScope(meeting);
    await updateMeeting({ meetingId: meeting.id, scope, ...changes }).unwrap();
  }

  function closeEditor(createdMeeting) {
    if (meeting) navigation.goBack();
    else navigation.replace('MeetingDetail', { meetingId: createdMeeting.id });
  }

  const submission = useFormSubmit(form, meeting ? sendChanges : sendNewMeeting, { onSuccess: closeEditor });

  async function submitForm() {
    await submission.submitForm();
    // An invalid text input takes the focus and scrolls into view. A picker's error can stay off screen.
    const pickerError = PICKER_FIELD_NAMES.map((name) => form.getFieldState(name).error).find(Boolean);
    if (pickerError) showFailureToast(pickerError.message);
  }

  return { ...submission, form, scopeSheet, submitForm };
}
