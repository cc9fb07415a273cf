import { run } from 'graphile-worker';
import { getDatabaseUrl } from '../config/environment.js';
import { deleteMediaFiles } from '../services/media.service.js';
import { sendPush } from '../services/push.service.js';
import { jobLogger } from '../utils/logger.js';
import { createMailTasks } from './mail.tasks.js';

const JOB_CONCURRENCY = 5;

/** Runs queued jobs, and retries failed ones with exponential backoff. */
export async function startJobWorker({ mailTransport }) {
  const runner = await run({
    connectionString: getDatabaseUrl(),
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    // graphile-worker's own signal handler would end the process with requests in flight.
    noHandleSignals: true,
    logger: jobLogger,
    parsedCronItems: [],
    taskList: { deleteMediaFiles, sendPush, ...createMailTasks(mailTransport) },
  });
  return () => runner.stop();
}
