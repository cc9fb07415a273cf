import { subHours } from 'date-fns/subHours';
import { runTransaction } from '../config/database.js';
import { replayAwaitingEvents } from '../domain/awaitingParty.js';
import * as awaitingModel from '../models/awaiting.model.js';
import { notifyAnswersAwaited } from './ticketNotification.service.js';

const CLIENT_REMINDER_DELAY_HOURS = 3 * 24;

/**
 * Returns the `{awaitingParty, awaitingSince}` that the locked `ticket` would have without one of its comments,
 * or no fields if that comment does not decide the party. Call it before the comment is deleted.
 */
export async function computeWaitWithoutComment(transaction, ticket, commentId) {
  const checkpoint = await awaitingModel.findCheckpoint(transaction, ticket.id);
  const events = await awaitingModel.listReplayEvents(transaction, ticket.id, commentId);
  const remainingEvents = events.filter(({ id }) => id !== commentId);
  const initialState = { ...checkpoint, hasClient: ticket.hasClient };

  const currentState = replayAwaitingEvents(initialState, events);
  const restoredState = replayAwaitingEvents(initialState, remainingEvents);
  return restoredState.awaitingParty === currentState.awaitingParty ? {} : restoredState;
}

export function sendClientReminders(now) {
  return runTransaction(async (transaction) => {
    const latestSince = subHours(now, CLIENT_REMINDER_DELAY_HOURS);
    const tickets = await awaitingModel.claimClientReminders(transaction, latestSince);
    if (tickets.length > 0) await notifyAnswersAwaited(transaction, tickets);
  });
}
