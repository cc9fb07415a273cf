import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPEN_TICKET_STATUSES, TICKET_PRIORITIES, TICKET_STATUSES } from '@kwitek/common';
import fc from 'fast-check';
import { createOtherProject, createTestPanel } from '../helpers/members.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

const isOpen = (ticket) => OPEN_TICKET_STATUSES.includes(ticket.status);

const VIEW_PREDICATES = {
  awaitingReply: (ticket) => ticket.awaitingParty === 'staff',
  awaitingClient: (ticket) => ticket.awaitingParty === 'client',
  assignedToMe: (ticket, member) =>
    ticket.assigneeId === member.id && (isOpen(ticket) || ticket.awaitingParty === 'staff'),
  unassigned: (ticket) => isOpen(ticket) && ticket.assigneeId === null,
  overdue: (ticket) => isOpen(ticket) && ticket.dueAt !== null && new Date(ticket.dueAt) < new Date(),
};

const ticketHistoryArbitrary = fc.record({
  isInOtherProject: fc.boolean(),
  authorRole: fc.constantFrom('client', 'team'),
  assigneeRole: fc.constantFrom(null, 'admin', 'team'),
  changes: fc.record({
    status: fc.constantFrom(...TICKET_STATUSES),
    priority: fc.constantFrom(...TICKET_PRIORITIES),
    dueAt: fc.constantFrom(null, '2020-01-01T10:00:00Z', '2090-01-01T10:00:00Z'),
  }),
  comments: fc.array(
    fc.constantFrom(
      { role: 'client' },
      { role: 'team' },
      { role: 'team', isQuestion: true },
      { role: 'admin', isInternal: true },
    ),
    { maxLength: 2 },
  ),
});

const FINAL_ACTIONS = {
  none: () => {},
  archiveProject: ({ admin, otherProject }) => updateTestProject(admin, otherProject, { archived: true }),
  removeClients: ({ admin, otherProject }) => updateTestProject(admin, otherProject, { clientIds: [] }),
};

async function replayTicketHistory(panel, { isInOtherProject, authorRole, assigneeRole, changes, comments }) {
  const { admin, team } = panel;
  const members = { admin, team, client: isInOtherProject ? panel.otherClient : panel.client };
  const project = isInOtherProject ? panel.otherProject : panel.project;
  const ticket = await createTestTicket(members[authorRole], project);
  await updateTestTicket(admin, ticket, { ...changes, assigneeId: members[assigneeRole]?.id ?? null });
  for (const { role, ...fields } of comments) await createTestComment(members[role], ticket, fields);
}

async function listViewIds(member, view, cursor) {
  const query = { [view]: true, sort: 'urgency', limit: 2, cursor };
  const { items, nextCursor } = await readBody(member.get('/tickets').query(query));
  const laterIds = nextCursor ? await listViewIds(member, view, nextCursor) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

async function assertCountsMatchLists(member) {
  const counts = await readBody(member.get('/tickets/counts'));
  const tickets = await listItems(member, '/tickets');
  assert.deepEqual(Object.keys(counts), Object.keys(VIEW_PREDICATES));

  for (const [view, isInView] of Object.entries(VIEW_PREDICATES)) {
    const listedIds = await listViewIds(member, view);
    const expectedIds = tickets.filter((ticket) => isInView(ticket, member)).map(({ id }) => id);
    assert.deepEqual(listedIds.toSorted(), expectedIds.toSorted(), `${view} list of ${member.name}`);
    assert.equal(counts[view], listedIds.length, `${view} count of ${member.name}`);
  }
}

test('each counter equals the length of its list, for every role', async () => {
  const property = fc.asyncProperty(
    fc.array(ticketHistoryArbitrary, { minLength: 8, maxLength: 16 }),
    fc.constantFrom(...Object.keys(FINAL_ACTIONS)),
    async (histories, finalAction) => {
      const firstProjectPanel = await createTestPanel();
      const panel = { ...firstProjectPanel, ...(await createOtherProject(firstProjectPanel.admin)) };
      for (const history of histories) await replayTicketHistory(panel, history);
      await FINAL_ACTIONS[finalAction](panel);

      for (const member of [panel.admin, panel.team, panel.client, panel.otherClient]) {
        await assertCountsMatchLists(member);
      }
    },
  );

  await fc.assert(property, { seed: 16, numRuns: 8, endOnFailure: true });
});
