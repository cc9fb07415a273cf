import { difference, uniq } from 'es-toolkit';
import { db } from '../config/database.js';
import * as meetingModel from '../models/meeting.model.js';
import { requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { getUtcOffsetMinutes } from '../utils/timeZones.js';
import { lockWritableProjects } from './lock.service.js';
import { getVisibleTicket } from './ticket.service.js';

function getProjectIds(meetings) {
  return uniq(meetings.map((meeting) => meeting.projectId));
}

/**
 * Starts a write to a meeting, which may move it to `projectId`. Returns the occurrences that `scope` covers,
 * starting with that meeting, as they are under the lock.
 */
export async function lockOccurrences(transaction, membership, meetingId, { scope, projectId }) {
  const meeting = requireRecord(await meetingModel.findVisibleMeeting(transaction, membership, meetingId));
  const listOccurrences = () => meetingModel.listVisibleOccurrences(transaction, membership, meeting, scope);
  const projectIds = [projectId, ...getProjectIds(await listOccurrences())];
  await lockWritableProjects(transaction, membership, projectIds);
  await meetingModel.lockSeries(transaction, meeting);

  // The previous holder of the lock may have deleted the meeting, or moved it to another project.
  const occurrences = await listOccurrences();
  requireRecord(occurrences.find(({ id }) => id === meetingId));
  await lockWritableProjects(transaction, membership, difference(getProjectIds(occurrences), projectIds));
  return occurrences;
}

export async function getVisibleMeeting(membership, meetingId) {
  const meeting = requireRecord(await meetingModel.findVisibleMeeting(db, membership, meetingId));
  return { ...meeting, utcOffsetMinutes: getUtcOffsetMinutes(meeting.startAt, meeting.timeZone) };
}

export async function listTicketMeetings(membership, filters) {
  await getVisibleTicket(membership, filters.ticketId);
  return toSinglePage(await meetingModel.listTicketMeetings(db, membership, filters));
}
