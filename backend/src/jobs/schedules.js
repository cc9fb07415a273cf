import { Cron } from 'croner';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { enqueueDueDigests } from '../services/digest.service.js';
import { deleteOrphanedGuestMails, releaseWithheldGuestMails } from '../services/guestMail.service.js';
import { deleteExpiredMailReservations } from '../services/mailQuota.service.js';
import { deleteExpiredUploads } from '../services/media.service.js';
import { sendDueReminders } from '../services/reminder.service.js';
import { pruneOldRecords } from '../services/retention.service.js';
import { deleteExpiredSessions } from '../services/session.service.js';
import { logError } from '../utils/logger.js';
import { releaseAbandonedJobs } from './worker.js';

// These run outside the job queue, so that a stalled mail server cannot delay them.
// Each takes `now`, and must be safe to run in several processes at once.
const SCHEDULES = [
  // The second scan sends what the first skipped because its project was locked for an edit.
  { pattern: '0,3 * * * * *', runTask: sendDueReminders },
  { pattern: '* * * * *', runTask: enqueueDueDigests },
  { pattern: '* * * * *', runTask: releaseAbandonedJobs },
  { pattern: '* * * * *', runTask: releaseWithheldGuestMails },
  { pattern: '0 * * * *', runTask: deleteExpiredUploads },
  { pattern: '30 * * * *', runTask: deleteOrphanedGuestMails },
  { pattern: '30 * * * *', runTask: pruneOldRecords },
  { pattern: '30 * * * *', runTask: deleteExpiredMailReservations },
  { pattern: '30 * * * *', runTask: deleteExpiredSessions },
];

function startSchedule({ pattern, runTask }) {
  const runExclusively = pLimit(1);
  const cron = new Cron(pattern, { utcOffset: 0, catch: (error) => logError(runTask.name, error) }, () =>
    runExclusively(() => runTask(new Date())),
  );
  // Processes the work that became due while no process was running.
  cron.trigger();

  return function stopSchedule() {
    cron.stop();
    return runExclusively(noop);
  };
}

export function startSchedules() {
  const stopFunctions = SCHEDULES.map(startSchedule);
  return () => Promise.all(stopFunctions.map((stopSchedule) => stopSchedule()));
}
