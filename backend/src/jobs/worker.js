import { subMinutes } from 'date-fns';
import { run } from 'graphile-worker';
import { db } from '../config/database.js';
import { getDatabaseUrl } from '../config/environment.js';
import { unlockJobsLockedBefore } from '../models/job.model.js';
import { deleteMediaFiles } from '../services/media.service.js';
import { sendPush } from '../services/push.service.js';
import { jobLogger } from '../utils/logger.js';
import { createMailTasks } from './mail.tasks.js';

const MAX_JOB_MINUTES = 10;

function startRunner(taskList) {
  return run({
    taskList,
    connectionString: getDatabaseUrl(),
    concurrency: 4,
    maxPoolSize: 3,
    // graphile-worker's own signal handler would end the process with requests in flight.
    noHandleSignals: true,
    logger: jobLogger,
    parsedCronItems: [],
  });
}

/** Runs queued jobs with retries. Mail has a runner of its own, so a stalled SMTP server delays nothing else. */
export async function startJobWorker({ mailTransport }) {
  const runners = [
    await startRunner({ deleteMediaFiles, sendPush }),
    await startRunner(createMailTasks(mailTransport)),
  ];
  return () => Promise.all(runners.map((runner) => runner.stop()));
}

/** Frees the jobs of a killed process, which graphile-worker would keep locked for 4 hours. */
export function releaseAbandonedJobs(now) {
  return unlockJobsLockedBefore(db, subMinutes(now, MAX_JOB_MINUTES));
}
