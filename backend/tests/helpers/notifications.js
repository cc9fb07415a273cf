import { listItems } from './records.js';
import { sentPushes, waitForJobs } from './testServer.js';

/** Returns the member's notifications of `type`, newest first. */
export async function listNotifications(member, type) {
  const notifications = await listItems(member, '/notifications', { limit: 100 });
  return notifications.filter((notification) => notification.type === type);
}

/** Returns the pushes of `type` that reached the member's phone, once all queued jobs have run. */
export async function listPushes(member, type) {
  await waitForJobs();
  return sentPushes.filter((push) => push.token === member.pushToken && push.data.type === type);
}
