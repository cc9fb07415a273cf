import { subMinutes } from 'date-fns/subMinutes';
import { run } from 'graphile-worker';
import { createConnectionPool } from '../config/connectionPool.js';
import { db } from '../config/database.js';
import { unlockJobsLockedBefore } from '../models/job.model.js';
import { deleteMediaFiles } from '../services/media.service.js';
import { sendPush } from '../services/push.service.js';
import { jobLogger } from '../utils/logger.js';
import { createMailTasks } from './mail.tasks.js';

const MAX_JOB_MINUTES = 10;
const MAX_CONNECTION_COUNT = 6;

function startRunner(pgPool, taskList) {
  return run({
    taskList,
    pgPool,
    concurrency: 4,
    // graphile-worker's own signal handler would end the process with requests in flight.
    noHandleSignals: true,
    logger: jobLogger,
    parsedCronItems: [],
  });
}

/** Runs queued jobs with retries. Mail has a runner of its own, so a stalled SMTP server delays nothing else. */
export async function startJobWorker({ mailTransport }) {
  const pool = createConnectionPool(MAX_CONNECTION_COUNT);
  const runners = [
    await startRunner(pool, { deleteMediaFiles, sendPush }),
    await startRunner(pool, createMailTasks(mailTransport)),
  ];

  return async function stopJobWorker() {
    await Promise.all(runners.map((runner) => runner.stop()));
    await pool.end();
  };
}

/** Frees the jobs of a killed process, which graphile-worker would keep locked for 4 hours. */
export function releaseAbandonedJobs(now) {
  return unlockJobsLockedBefore(db, subMinutes(now, MAX_JOB_MINUTES));
}
