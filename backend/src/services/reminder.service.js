import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { db, runTransaction } from '../config/database.js';
import * as reminderModel from '../models/reminder.model.js';
import { sendClientReminders } from './awaiting.service.js';
import { createNotifications } from './notification.service.js';

const REMINDER_SOURCES = [
  {
    template: 'meeting_reminder',
    targetField: 'meetingId',
    claimReminders: reminderModel.claimMeetingReminders,
    // The app recognizes a reminder that it holds an alarm for by these two values.
    getExtraParams: ({ eventAt, offsetMinutes }) => ({ startAt: eventAt, reminderMinutes: offsetMinutes }),
  },
  { template: 'ticket_due', targetField: 'ticketId', claimReminders: reminderModel.claimTicketReminders },
  { template: 'goal_due', targetField: 'goalId', claimReminders: reminderModel.claimGoalReminders },
];

function createDraft({ template, targetField, getExtraParams }, reminder, now) {
  const { panelId, projectId, targetId, eventAt, userIds } = reminder;
  const remainingMinutes = differenceInMinutes(eventAt, startOfMinute(now));
  return {
    template,
    panelId,
    projectId,
    targetId,
    [targetField]: targetId,
    params: { ...reminder.params, ...getExtraParams?.(reminder), remainingMinutes },
    recipientIds: userIds,
  };
}

/**
 * Sends the reminders of meetings, deadlines and answers that fall in or before the minute of `now`. Each is
 * recorded in the transaction that stores its notification, so it goes out once however many scans run.
 */
export async function sendDueReminders(now) {
  const scan = { now, dueBefore: addMinutes(startOfMinute(now), 1) };

  for (const source of REMINDER_SOURCES) {
    await runTransaction(async (transaction) => {
      const reminders = await source.claimReminders(transaction, scan);
      const drafts = reminders.map((reminder) => createDraft(source, reminder, now));
      if (drafts.length > 0) await createNotifications(transaction, drafts);
    });
  }
  await sendClientReminders(now);
  await reminderModel.deleteExpiredSentReminders(db, now);
}
