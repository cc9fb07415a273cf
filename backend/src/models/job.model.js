// A lower number runs first, and the default is 0. A user is waiting for each of these tasks.
const TASK_PRIORITIES = { sendResetMail: -1, sendConfirmationMail: -1 };
// The jobs of a named queue run one at a time, so a cancellation cannot overtake its invitation.
const TASK_QUEUE_NAMES = { sendGuestMail: 'guestMail' };

/** Adds one job per payload. The jobs become visible to workers when `transaction` commits. */
export async function enqueueJobs(transaction, taskName, payloads) {
  if (payloads.length === 0) return;
  const jobSpecs = payloads.map((payload) => ({
    identifier: taskName,
    payload,
    priority: TASK_PRIORITIES[taskName],
    queue_name: TASK_QUEUE_NAMES[taskName],
  }));
  await transaction.raw(
    `select count(*) from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ?))
    )`,
    [JSON.stringify(jobSpecs)],
  );
}

export async function unlockJobsLockedBefore(connection, cutoff) {
  await connection.raw(
    `select graphile_worker.force_unlock_workers(
      array(select distinct locked_by from graphile_worker.jobs where locked_at < ?)
    )`,
    [cutoff],
  );
}
