import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket } from '../helpers/members.js';
import { listPushes } from '../helpers/notifications.js';
import { createTestComment, createTestTicket, listItems, readBody } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

const TICKET_FILTERS = [
  '',
  'awaitingReply=true',
  'awaitingClient=true',
  'search=unpaid',
  'search=invoice',
  'search=marek',
];
const TICKET_SORTS = ['newest', 'oldest', 'urgency'];

/** Returns the client's pushes, and each response that concerns the ticket. */
async function readClientView({ client, project, ticket }) {
  const paths = [
    '/me',
    '/projects',
    `/projects/${project.id}`,
    '/notifications',
    '/notifications/unread-targets',
    '/tickets/counts',
    ...['', '/comments', '/status-changes', '/field-changes'].map(
      (suffix) => `/tickets/${ticket.id}${suffix}`,
    ),
    ...TICKET_FILTERS.flatMap((filter) => TICKET_SORTS.map((sort) => `/tickets?sort=${sort}&${filter}`)),
  ];
  const view = { pushes: await listPushes(client, 'comment') };
  for (const path of paths) view[path] = await readBody(client.get(path));
  return view;
}

/** Creates two tickets that await `awaitingParty`. Their comments share the word "invoice" with the note. */
async function createPanelWithWaits(awaitingParty) {
  const panel = await createPanelWithTicket();
  const { admin, client, project } = panel;
  const isQuestion = awaitingParty === 'client';
  for (const ticket of [panel.ticket, await createTestTicket(client, project)]) {
    await createTestComment(isQuestion ? admin : client, ticket, { text: 'Which invoice?', isQuestion });
  }
  await readBody(client.post('/notifications/read-all'));
  return panel;
}

for (const awaitingParty of ['staff', 'client']) {
  test(`changes nothing that a client observes of a ticket that awaits ${awaitingParty}, whoever a note mentions`, async () => {
    const panel = await createPanelWithWaits(awaitingParty);
    const { admin, team, client, ticket } = panel;
    const expectedView = await readClientView(panel);
    const socket = await connectTestSocket(client);

    const statuses = [];
    for (const members of [[], [team], [admin], [client], [team, client]]) {
      const note = {
        text: '@Marek unpaid invoice',
        isInternal: true,
        isQuestion: true,
        mentionedUserIds: members.map(({ id }) => id),
      };
      statuses.push((await admin.post(`/tickets/${ticket.id}/comments`).send(note)).status);
    }

    assert.deepEqual(statuses, [201, 201, 201, 400, 400]);
    assert.equal((await listItems(team, '/tickets', { search: 'unpaid' })).length, 1);
    assert.deepEqual(await readClientView(panel), expectedView);
    assert.deepEqual(await socket.readFrames(), []);
  });
}
