import { db } from '../config/database.js';
import { queryVisibleMeetings } from './meeting.model.js';
import { selectPerson } from './query.js';
import { buildProjectAccessSql, whereVisibleTo } from './visibility.js';

const HAS_FUTURE_TIME_SQL = 'start_times[cardinality(start_times)] > now()';

const PROPOSAL_COLUMNS = [
  ...[
    'id',
    'panelId',
    'projectId',
    'proposerId',
    'meetingId',
    'startTimes',
    'timeZone',
    'endedById',
    'bookedMeetingId',
    'createdAt',
  ].map((column) => `meetingProposals.${column}`),
  'meetings.organizerId',
  'meetings.startAt as meetingStartAt',
  'projects.name as projectName',
  'tickets.id as ticketId',
  'tickets.number as ticketNumber',
  selectPerson('meetingProposals.proposerId', 'proposer'),
  selectPerson('meetingProposals.endedById', 'endedBy'),
  db.raw('coalesce(meetings.title, meeting_proposals.title) as title'),
  db.raw(`coalesce(
    duration_minutes, ceil(extract(epoch from meetings.end_at - meetings.start_at) / 60)::integer
  ) as duration_minutes`),
  db.raw(`case
    when meeting_proposals.status = 'open' and not (${HAS_FUTURE_TIME_SQL}) then 'expired'
    else meeting_proposals.status
  end as status`),
];

/** A ticket that has moved to another project is read as absent, like a deleted one. */
function queryProposals(connection, membership) {
  const meetings = queryVisibleMeetings(db, membership).as('meetings');
  return connection('meetingProposals')
    .modify(whereVisibleTo, membership, 'meetingProposals')
    .leftJoin(meetings, 'meetings.id', 'meetingProposals.meetingId')
    .whereRaw('meetings.id is not distinct from meeting_proposals.meeting_id')
    .leftJoin('projects', 'projects.id', 'meetingProposals.projectId')
    .leftJoin('tickets', {
      'tickets.id': 'meetingProposals.ticketId',
      'tickets.projectId': 'meetingProposals.projectId',
    })
    .select(PROPOSAL_COLUMNS);
}

export function findProposal(connection, membership, proposalId) {
  return queryProposals(connection, membership).where('meetingProposals.id', proposalId).first();
}

/** The proposal with the nearest future time comes first. */
export function listOpenProposals(connection, membership) {
  return queryProposals(connection, membership)
    .where('meetingProposals.status', 'open')
    .whereRaw(HAS_FUTURE_TIME_SQL)
    .orderByRaw('(select min(start_time) from unnest(start_times) as start_time where start_time > now())')
    .orderBy('meetingProposals.id');
}

export async function insertProposal(transaction, row) {
  await transaction('meetingProposals').insert(row);
}

export async function setBookedMeeting(transaction, proposalId, bookedMeetingId) {
  await transaction('meetingProposals').where('id', proposalId).update({ bookedMeetingId });
}

/** Returns only the ids that ending a proposal needs. */
export function listOpenProposalKeys(connection, conditions) {
  return connection('meetingProposals')
    .where({ ...conditions, status: 'open' })
    .whereRaw(HAS_FUTURE_TIME_SQL)
    .select('id', 'panelId', 'projectId', 'proposerId', 'meetingId');
}

export function listInaccessibleProposalKeys(connection, { panelId, userId }) {
  const readers = db('memberships')
    .where({ panelId, userId })
    .whereRaw(buildProjectAccessSql('meeting_proposals.project_id'));
  return listOpenProposalKeys(connection, { panelId, proposerId: userId }).whereNotExists(readers);
}

export async function endProposal(transaction, proposalId, { status, endedById }) {
  await transaction('meetingProposals').where('id', proposalId).update({ status, endedById });
}

export async function markNotificationsRead(transaction, { id, panelId }) {
  await transaction('notifications')
    .whereIn('userId', db('memberships').where({ panelId }).select('userId'))
    .where({ panelId, targetId: id })
    .whereRaw('not read')
    .update({ read: true });
}
