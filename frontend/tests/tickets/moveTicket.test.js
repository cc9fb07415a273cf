import { screen } from '@testing-library/react-native';
import { advanceTime, emitSocketEvent } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject, buildTicket } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { CLIENT, renderTicketDetail, TICKET_URL } from './ticketFixtures';

const PREVIEW_URL = `${TICKET_URL}/move-preview`;
const TARGET = buildProject({ id: 'project-2', name: 'Online shop' });
const EMPTY_PREVIEW = { gainingClients: [], losingClients: [], blockingClients: [], formerClients: [] };

function mockTargets(targets) {
  mockApi.onGet('/projects').reply(200, buildPage([buildProject(), ...targets]));
}

async function openTargetSheet() {
  mockTargets([TARGET]);
  await renderTicketDetail();
  await pressButton('More actions');
  await pressButton('Move to project');
  await advanceTime();
}

async function openMoveDialog(preview, status = 200) {
  mockApi.onGet(PREVIEW_URL).reply(status, { ...EMPTY_PREVIEW, ...preview });
  await openTargetSheet();
  await pressButton(/Online shop/);
  await advanceTime();
}

test('does not offer a move to a team member', async () => {
  await renderTicketDetail({ role: 'team' });

  await pressButton('More actions');

  expect(screen.queryByText('Move to project')).toBeNull();
});

test('does not offer a move from the only project', async () => {
  mockTargets([]);
  await renderTicketDetail();

  await pressButton('More actions');

  expect(screen.queryByText('Move to project')).toBeNull();
});

test('says so when the only target is archived meanwhile', async () => {
  await openTargetSheet();
  mockTargets([]);

  await emitSocketEvent('resource.changed', { resource: 'project', id: TARGET.id });
  await advanceTime(1000);

  expect(screen.getByText(/^There is no other active project/)).toBeOnTheScreen();
});

test.each([
  ['gainingClients', 'Will see it'],
  ['losingClients', 'Will no longer see it'],
  ['formerClients', 'Named in it, but no longer in the panel'],
  ['blockingClients', 'Not on that project'],
])('names the %s', async (group, expectedLabel) => {
  await openMoveDialog({ [group]: [CLIENT] });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.getByText(CLIENT.name)).toBeOnTheScreen();
});

test('moves the ticket from the project that it shows', async () => {
  mockApi.onPatch(TICKET_URL).reply(200, buildTicket({ projectId: TARGET.id }));
  mockApi.onGet(`/projects/${TARGET.id}`).reply(200, TARGET);
  await openMoveDialog();

  await pressButton('Move ticket');

  expect(listRequests('PATCH', TICKET_URL).map(({ body }) => body)).toEqual([
    { projectId: TARGET.id, expectedValues: { projectId: 'project-1' } },
  ]);
  expect(screen.getByText('Moved to “Online shop”')).toBeOnTheScreen();
});

test("opens the target's editor when a client blocks the move", async () => {
  await openMoveDialog({ blockingClients: [CLIENT] });

  await pressButton('Add clients');

  expect(getCurrentRoute()).toMatchObject({ name: 'ProjectEditor', params: { projectId: TARGET.id } });
});

test('cannot be confirmed without the preview', async () => {
  await openMoveDialog({}, 500);

  expect(screen.getByRole('button', { name: 'Move ticket' })).toBeDisabled();
});

test('cannot be confirmed, and says why, after the target is archived', async () => {
  await openMoveDialog();

  mockTargets([]);
  await emitSocketEvent('resource.changed', { resource: 'project', id: TARGET.id });
  await advanceTime(1000);

  expect(screen.getByText('That project was archived or deleted.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move ticket' })).toBeDisabled();
});

test('closes the dialog when a refetch shows a move whose response was lost', async () => {
  mockApi.onPatch(TICKET_URL).timeout();
  await openMoveDialog();
  mockApi.onGet(TICKET_URL).reply(200, buildTicket({ projectId: TARGET.id }));

  await pressButton('Move ticket');

  expect(screen.queryByRole('button', { name: 'Move ticket' })).toBeNull();
});
