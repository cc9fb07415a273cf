import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import AllTicketsScreen from '../../src/screens/tickets/AllTicketsScreen';
import { advanceTime, emitSocketEvent, openSocket, setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { renderScreen } from '../helpers/renderScreen';
import { mockProjectLists } from '../projects/projectFixtures';
import { CLIENT, CURRENT_USER, getLastListParameters } from './ticketFixtures';

const COUNTS = { awaitingReply: 4, awaitingClient: 2, assignedToMe: 6, unassigned: 3, overdue: 1 };

function mockCounts(counts) {
  mockApi.onGet('/tickets/counts').reply(200, { ...COUNTS, ...counts });
}

function mockQueuedTicket(fields) {
  const ticket = buildTicket({ author: CLIENT, awaitingParty: null, lastComment: null, ...fields });
  mockApi.onGet('/tickets').reply(200, buildPage([ticket]));
}

async function renderProjects({ counts, clientIds = [CLIENT.id], role = 'team' } = {}) {
  mockProjectLists([buildProject({ clientIds })]);
  mockCounts(counts);
  const runtime = await renderApp({ role });
  await openSocket();
  return runtime;
}

function listCounterLabels() {
  return screen.queryAllByRole('button', { name: /: \d+$/ }).map(({ props }) => props.accessibilityLabel);
}

test.each([
  ['staff', {}, ['Needs reply: 4', 'With client: 2', 'Mine: 6', 'Overdue: 1']],
  [
    'staff of a panel without clients',
    { clientIds: [], counts: { awaitingReply: 0 } },
    ['Unassigned: 3', 'Mine: 6', 'Overdue: 1'],
  ],
  ['an awaited client', { role: 'client' }, ['Needs your answer: 2']],
  ['a client who is not awaited', { role: 'client', counts: { awaitingClient: 0 } }, []],
])('shows the counters of %s', async (description, options, expectedLabels) => {
  await renderProjects(options);

  expect(listCounterLabels()).toEqual(expectedLabels);
});

test.each([
  ['team', 'With client'],
  ['client', 'Needs your answer'],
])('opens All tickets on the %s view "%s" from its counter', async (role, label) => {
  await renderProjects({ role });

  await pressButton(`${label}: 2`);

  expect(screen.getByRole('radio', { name: `${label} 2` })).toBeChecked();
  expect(getLastListParameters()).toEqual({ awaitingClient: true, sort: 'urgency', cursor: null });
});

test('updates the counters after a socket event', async () => {
  await renderProjects();
  mockCounts({ awaitingReply: 5 });

  await emitSocketEvent('resource.changed', { resource: 'ticket', id: 'ticket-9' });
  await advanceTime(1000);

  expect(listCounterLabels()).toContain('Needs reply: 5');
});

test('counts a ticket that becomes overdue without an event', async () => {
  await renderProjects();
  mockCounts({ overdue: 2 });

  await advanceTime(31_000);

  expect(listCounterLabels()).toContain('Overdue: 2');
});

test('opens a view offline after a restart, although it was never opened', async () => {
  mockQueuedTicket({ title: 'Checkout fails' });
  const { restartApp } = await renderProjects();
  await advanceTime(2000);
  await setConnectivity('offline');
  mockApi.onGet('/tickets').networkError();
  mockApi.onGet('/tickets/counts').networkError();
  await restartApp();

  await pressButton('Needs reply: 4');

  expect(screen.getByText('Checkout fails')).toBeVisible();
});

test.each([
  [{ lastComment: { author: CLIENT, text: 'It is back' } }, 'Anna: It is back'],
  [{ lastComment: { author: CURRENT_USER, text: '' } }, 'You: Attachment'],
  [{ lastComment: { author: CLIENT, text: '', fileNames: 'Brief.pdf' } }, 'Anna: Brief.pdf'],
  [{ lastComment: { author: { ...CLIENT, isDeleted: true }, text: 'Hi' } }, 'Deleted user: Hi'],
  [{ description: 'Nothing happens\nOn my phone' }, 'Anna: Nothing happens'],
])('shows the excerpt of %j as "%s"', async (fields, expectedText) => {
  mockQueuedTicket(fields);

  await renderScreen(AllTicketsScreen, { params: { view: 'awaitingReply' } });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  [-5, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [1439, '23 h'],
  [3000, '2 d'],
])('shows a wait of %i minutes as "%s"', async (minuteCount, expectedText) => {
  mockQueuedTicket({
    awaitingParty: 'staff',
    awaitingSince: subMinutes(new Date(), minuteCount).toISOString(),
  });

  await renderScreen(AllTicketsScreen, { params: { view: 'awaitingReply' } });

  expect(screen.getByText(expectedText)).toBeVisible();
});
