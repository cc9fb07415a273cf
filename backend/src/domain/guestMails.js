// A guest mail is the latest message to one guest of one meeting. Its `event` is all that the guest learns.
import { difference, pick } from 'es-toolkit';
import { isFieldChanged, isUpcoming } from './meetingEdits.js';

const EVENT_FIELDS = ['title', 'startAt', 'endAt', 'reminderMinutes', 'location', 'callUrl', 'notes'];

export function buildGuestEvent(meeting, panelName) {
  return { ...pick(meeting, [...EVENT_FIELDS, 'timeZone']), panelName };
}

/** Returns the guests who need the meeting's current event after `edit`, and those who need a cancellation. */
export function listAffectedGuests(edit) {
  const previousEmails = edit.previous?.guestEmails ?? [];
  const updatedEmails = edit.updated?.guestEmails ?? [];
  const isEventChanged = EVENT_FIELDS.some((name) => isFieldChanged(edit, name));
  return {
    requestEmails: isEventChanged ? updatedEmails : difference(updatedEmails, previousEmails),
    cancellationEmails: difference(previousEmails, updatedEmails),
  };
}

/** An invitation that was not sent is replaced by another invitation. */
export function getRequestKind(previousMail) {
  const { kind, status } = previousMail ?? {};
  return kind === 'update' || (kind === 'invitation' && status === 'sent') ? 'update' : 'invitation';
}

/** A mail about the past is needed only to correct an upcoming event in the guest's calendar. */
export function isMailNeeded({ kind, event, mailedEvent }) {
  return isUpcoming(mailedEvent) || (kind !== 'cancellation' && isUpcoming(event));
}
