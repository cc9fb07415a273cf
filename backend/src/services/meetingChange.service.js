import { STAFF_ROLES } from '@kwitek/common';
import { compact, uniq } from 'es-toolkit';
import { buildEditDrafts, buildProjectDrafts } from '../domain/meetingNotifications.js';
import * as meetingModel from '../models/meeting.model.js';
import { publishChange } from './event.service.js';
import { mailAffectedGuests } from './guestMail.service.js';
import { createNotifications } from './notification.service.js';
import { endEditedMeetingProposals, endProjectProposals } from './proposalEnding.service.js';

/** Publishes one change for the first of `meetings`, to staff and to the participants of any of them. */
export function publishMeetingChange(transaction, meetings) {
  const userIds = uniq(meetings.flatMap((meeting) => meeting.participantIds));
  // Participants of occurrences in different projects must not learn of each other's project.
  const projectIds = uniq(meetings.map((meeting) => meeting.projectId));
  const record = { ...meetings[0], projectId: projectIds.length === 1 ? projectIds[0] : null };
  return publishChange(transaction, 'meeting', record, { roles: STAFF_ROLES, userIds });
}

/**
 * Every creation, change and cancellation of a meeting passes through here, while its rows exist: after a
 * save, and before a deletion. Edits that are `isProjectWide` are published by the event of their project.
 */
export async function propagateMeetingEdits(transaction, actor, edits, { isProjectWide = false } = {}) {
  const buildDrafts = isProjectWide ? buildProjectDrafts : buildEditDrafts;
  const meetings = compact(edits.flatMap(({ previous, updated }) => [updated, previous]));

  await endEditedMeetingProposals(transaction, actor.panelId, edits);
  await createNotifications(transaction, buildDrafts(actor, edits));
  await mailAffectedGuests(transaction, actor, edits);
  if (!isProjectWide) await publishMeetingChange(transaction, meetings);
}

/** Call it when a project is archived or about to be deleted and, with `isActive`, when it is restored. */
export async function propagateProjectState(transaction, actor, projectId, { isActive }) {
  if (!isActive) await endProjectProposals(transaction, projectId);
  const meetings = await meetingModel.listUpcomingProjectMeetings(transaction, projectId);
  const edits = meetings.map((meeting) => (isActive ? { updated: meeting } : { previous: meeting }));
  if (edits.length > 0) await propagateMeetingEdits(transaction, actor, edits, { isProjectWide: true });
}
