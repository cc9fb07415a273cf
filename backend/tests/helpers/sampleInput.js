// Valid input for the route table. A field that is undefined is not sent, but is still tested with bad values.
import { randomUUID } from 'node:crypto';
import { buildInterval, START_AT } from './meetings.js';
import { createTestImage } from './records.js';

export const PAGE = { limit: 10, cursor: undefined };
const INTERVAL = buildInterval(START_AT);
export const SERIES_SCHEDULE = { ...INTERVAL, timeZone: 'UTC', frequency: 'weekly', occurrenceCount: 2 };
export const PROFILE = { name: 'Piotr', language: 'pl', timeZone: 'Europe/Warsaw' };
export const PROJECT = { name: 'Portal', workspaceId: undefined, coverUrl: null, clientIds: undefined };
export const TICKET = {
  title: 'Cart',
  description: 'Empty',
  category: 'bug',
  priority: 'low',
  photoUrls: [],
  files: [],
  assigneeId: null,
  dueAt: null,
};
export const TICKET_FILTERS = {
  status: 'new',
  priority: 'normal',
  category: 'bug',
  assigneeId: 'none',
  sort: 'newest',
};
export const TICKET_VIEWS = {
  projectId: undefined,
  authorId: undefined,
  awaitingReply: false,
  awaitingClient: false,
  assignedToMe: false,
  unassigned: false,
  overdue: false,
  includeArchived: false,
  search: '',
};
export const COMMENT = { text: 'Done', photoUrls: [], files: [] };
export const GOAL = { title: 'Beta', description: 'For testers', deadline: START_AT, done: false };
export const RELEASE = { title: 'Beta', note: 'For testers', files: undefined, links: ['example.com'] };
const MEETING_TEXTS = { title: 'Demo', location: 'Office', callUrl: 'example.com', notes: 'Slides' };
export const MEETING = {
  ...MEETING_TEXTS,
  ...INTERVAL,
  timeZone: 'UTC',
  participantIds: [],
  reminderMinutes: 5,
  ticketIds: [],
  guestEmails: [],
};
export const MEETING_UPDATE = { ...MEETING, summary: null };

export const ATTENDANCE = { rsvpStatus: 'tentative', reminderMinutes: 30, syncToDevice: true };
export const PHOTO = await createTestImage().jpeg().toBuffer();

export function addIdempotencyKey(fields) {
  return { ...fields, idempotencyKey: randomUUID() };
}

export function getScopeQuery() {
  return { scope: 'this' };
}
