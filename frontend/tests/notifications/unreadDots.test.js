import { screen } from '@testing-library/react-native';
import { advanceTime, emitSocketEvent, openSocket } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { mockProjectLists } from '../projects/projectFixtures';

const TICKET_TARGET = { target: 'ticket', projectId: 'project-1', targetId: 'ticket-1', isClosed: false };

function mockTargets(targets) {
  mockApi.onGet('/notifications/unread-targets').reply(200, buildPage(targets));
}

async function renderWithTarget(fields) {
  mockProjectLists([buildProject({ openCount: 2 }), buildProject({ id: 'project-2', name: 'Handbook' })]);
  mockApi.onGet('/projects/project-1').reply(200, buildProject({ openCount: 2 }));
  mockApi
    .onGet('/tickets')
    .reply(200, buildPage([buildTicket(), buildTicket({ id: 'ticket-2', number: 2 })]));
  mockTargets([{ ...TICKET_TARGET, ...fields }]);
  await renderApp();
  await openSocket();
}

function listUnreadNames() {
  return screen.queryAllByLabelText(/, unread/).map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

test('marks only the card of the project with an unread target', async () => {
  await renderWithTarget();

  expect(listUnreadNames()).toEqual(['Website']);
});

test.each([
  ['#1 The contact form sends nothing', {}],
  ['Closed', { targetId: 'ticket-3', isClosed: true }],
  ['Chat', { target: 'chat', targetId: 'project-1' }],
  ['Releases', { target: 'releases', targetId: 'release-1' }],
])('marks only "%s" inside the project', async (expectedName, fields) => {
  await renderWithTarget(fields);

  await pressButton(/^Website/);
  await advanceTime();

  expect(listUnreadNames()).toEqual([expectedName]);
});

test.each([
  ['read on another phone', { resource: 'notification' }],
  ['deleted', { resource: 'ticket', id: 'ticket-1' }],
])('removes the dot when its ticket is %s', async (description, payload) => {
  await renderWithTarget();
  mockTargets([]);

  await emitSocketEvent('resource.changed', payload);
  await advanceTime(1000);

  expect(listUnreadNames()).toEqual([]);
});
