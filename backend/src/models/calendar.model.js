import { CLOSED_TICKET_STATUSES } from '@kwitek/common';
import { db } from '../config/database.js';
import { queryVisibleMeetings, whereOverlaps } from './meeting.model.js';
import { whereVisibleTo } from './visibility.js';

function selectMeetings(membership, { from, to }) {
  return queryVisibleMeetings(db, membership)
    .modify(whereOverlaps, from, to)
    .select(
      db.raw(
        `'meeting' as type, id, title, start_at, end_at, project_id, null::integer as number, false as is_done,
        series_id,
        (select rsvp_status from meeting_participants where meeting_id = meetings.id and user_id = :userId),
        exists (select from meeting_participants where meeting_id = meetings.id and user_id = :userId) as is_mine`,
        { userId: membership.userId },
      ),
    );
}

function queryDeadlines(membership, { from, to }, table, deadlineColumn) {
  return db(table)
    .modify(whereVisibleTo, membership, table)
    .where(deadlineColumn, '>=', from)
    .where(deadlineColumn, '<', to);
}

function selectTickets(membership, range) {
  return queryDeadlines(membership, range, 'tickets', 'dueAt').select(
    db.raw(
      `'ticket', id, title, due_at, null, project_id, number, status = any(?), null, null,
      (? in (assignee_id, requester_id)) is true`,
      [CLOSED_TICKET_STATUSES, membership.userId],
    ),
  );
}

function selectGoals(membership, range) {
  return queryDeadlines(membership, range, 'goals', 'deadline').select(
    db.raw("'goal', id, title, deadline, null, project_id, null, done, null, null, false"),
  );
}

/** `from` is inclusive and `to` is exclusive. */
export function listCalendarItems(connection, membership, { projectId, ...range }) {
  const items = selectMeetings(membership, range)
    .unionAll([selectTickets(membership, range), selectGoals(membership, range)])
    .as('items');
  const projects = db('projects').where('panelId', membership.panelId).as('projects');

  const query = connection(items)
    .leftJoin(projects, 'projects.id', 'items.projectId')
    .whereRaw('projects.archived is not true');
  if (projectId) query.where('items.projectId', projectId);
  return query.select('items.*', 'projects.name as projectName').orderBy(['startAt', 'items.id']);
}
