import { db } from '../config/database.js';
import { whereVisibleTo } from './visibility.js';

/** Lists what `membership` may see of the follow-up tickets of the `meetings` row in scope. */
export function selectFollowUpTickets(membership) {
  const tickets = db('followUpTickets')
    .join('tickets', 'tickets.id', 'ticketId')
    .modify(whereVisibleTo, membership, 'tickets')
    .whereRaw('meeting_id = meetings.id')
    .select(
      db.raw(
        `json_build_object('id', tickets.id, 'number', number, 'title', tickets.title, 'status', status)`,
      ),
    )
    .orderBy('number');
  return db.raw('to_json(array ?) as follow_up_tickets', [tickets]);
}

export async function preventMeetingDeletion(transaction, panelId, meetingId) {
  await transaction('meetings').where({ id: meetingId, panelId }).select('id').forKeyShare();
}

export async function linkFollowUpTicket(transaction, meetingId, ticketId) {
  await transaction('followUpTickets').insert({ ticketId, meetingId });
}

export async function setSummaryAuthor(transaction, meetingId, summaryAuthorId) {
  await transaction('meetings').where('id', meetingId).update({ summaryAuthorId });
}

export async function deleteSummaryNotifications(transaction, meetingId) {
  await transaction('notifications').where({ meetingId, template: 'meeting_summary' }).delete();
}
