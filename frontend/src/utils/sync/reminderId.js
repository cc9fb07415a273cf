import { getUnixTime } from 'date-fns/getUnixTime';

/** Identifies one reminder, whether it comes as an event's alarm, a local notification or from the server. */
export function buildReminderId(meetingId, startAt, reminderMinutes) {
  return `${meetingId}_${getUnixTime(startAt)}_${reminderMinutes}`;
}

export function getMeetingReminderId(meeting) {
  return buildReminderId(meeting.id, meeting.startAt, meeting.attendance.reminderMinutes);
}
