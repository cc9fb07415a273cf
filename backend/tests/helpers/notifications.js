import { addMinutes } from 'date-fns/addMinutes';
import { enqueueDueDigests } from '../../src/services/digest.service.js';
import { listMails } from './accounts.js';
import { listItems } from './records.js';
import { sentPushes, waitForJobs } from './testServer.js';

/** Returns the member's notifications of `type`, newest first. */
export async function listNotifications(member, type) {
  const notifications = await listItems(member, '/notifications', { limit: 100 });
  return notifications.filter((notification) => notification.type === type);
}

export async function listUnreadChatPreviews(member) {
  const notifications = await listNotifications(member, 'chat');
  return notifications.filter(({ read }) => !read).map(({ preview }) => preview);
}

/** Returns the pushes of `type` that reached the member's phone, once all queued jobs have run. */
export async function listPushes(member, type) {
  await waitForJobs();
  return sentPushes.filter((push) => push.token === member.pushToken && push.data.type === type);
}

export function runDigestAfter(minutes) {
  return enqueueDueDigests(addMinutes(new Date(), minutes));
}

/** Runs the mail scan `minutes` from now, and returns all of the member's mails, oldest first. */
export async function listMailsAfter(minutes, member) {
  await runDigestAfter(minutes);
  return listMails(member);
}
