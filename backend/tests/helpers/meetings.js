import { addMinutes } from 'date-fns/addMinutes';
import { listNotifications } from './notifications.js';
import { listItems, readBody } from './records.js';

/** A Monday at 10:00 in Warsaw, far enough ahead to stay in the future. */
export const START_AT = '2090-01-09T09:00:00.000Z';

export function shiftInstant(instant, minutes) {
  return addMinutes(instant, minutes).toISOString();
}

export function buildInterval(startAt, durationMinutes = 60) {
  return { startAt, endAt: shiftInstant(startAt, durationMinutes) };
}

export function postMeeting(organizer, { startAt = START_AT, ...fields } = {}) {
  return organizer.post('/meetings').send({
    title: 'Design review',
    ...buildInterval(startAt),
    timeZone: 'Europe/Warsaw',
    participantIds: [],
    reminderMinutes: 15,
    ...fields,
  });
}

export function createTestMeeting(organizer, fields) {
  return readBody(postMeeting(organizer, fields));
}

/** Creates a meeting of the panel's project, organized by its admin, with its team member and its client. */
export function createProjectMeeting({ admin, team, client, project }, fields) {
  return createTestMeeting(admin, { projectId: project.id, participantIds: [team.id, client.id], ...fields });
}

export function getTestMeeting(member, meeting) {
  return readBody(member.get(`/meetings/${meeting.id}`));
}

/** Returns the full records of the series of `meeting`, from a week before it to a year after. */
export async function listOccurrences(member, meeting) {
  const items = await listItems(member, '/calendar', {
    from: shiftInstant(meeting.startAt, -7 * 24 * 60),
    to: shiftInstant(meeting.startAt, 365 * 24 * 60),
  });
  const occurrences = items.filter((item) => item.seriesId === meeting.seriesId);
  return Promise.all(occurrences.map((occurrence) => getTestMeeting(member, occurrence)));
}

/** Returns the occurrences of a project meeting that by default repeats weekly, four times. */
export async function createTestSeries(panel, fields) {
  const recurrence = { frequency: 'weekly', occurrenceCount: 4 };
  return listOccurrences(panel.admin, await createProjectMeeting(panel, { recurrence, ...fields }));
}

export function updateTestMeeting(member, meeting, fields, scope) {
  return readBody(member.patch(`/meetings/${meeting.id}`).query({ scope }).send(fields));
}

export function updateTestAttendance(member, meeting, fields, scope) {
  return readBody(member.patch(`/meetings/${meeting.id}/attendance`).query({ scope }).send(fields));
}

export function deleteTestMeeting(member, meeting, scope) {
  return readBody(member.delete(`/meetings/${meeting.id}`).query({ scope }));
}

export async function listMeetingNotifications(member, template) {
  const notifications = await listNotifications(member, 'meeting');
  return notifications.filter((notification) => notification.template === template);
}
