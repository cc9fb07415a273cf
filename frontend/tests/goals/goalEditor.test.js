import { screen } from '@testing-library/react-native';
import { SIGNED_IN_ROUTES } from '../../src/navigation/routes';
import GoalEditorScreen from '../../src/screens/goals/GoalEditorScreen';
import { emitSocketEvent, openSocket, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { buildGoal, GOAL_URL, GOALS_URL, mockGoals } from './goalFixtures';

function renderEditor(goalId) {
  mockGoals([buildGoal()]);
  return renderScreen(GoalEditorScreen, { params: { projectId: 'project-1', goalId } });
}

test('creates a goal with the picked deadline', async () => {
  const deadline = '2027-01-19T09:30:00.000Z';
  mockApi.onPost(GOALS_URL).reply(201, buildGoal());
  const { services } = await renderEditor();
  services.dateTimePicker.setNextValue(new Date(deadline));

  await enterText('Title', 'Launch');
  await pressButton(/^Deadline, time/);
  await pressButton('Create goal');

  expect(listRequests('POST', GOALS_URL)).toMatchObject([
    { body: { title: 'Launch', deadline, idempotencyKey: expect.any(String) } },
  ]);
});

test('closes after a goal is created', async () => {
  mockApi.onPost(GOALS_URL).reply(201, buildGoal());
  await renderEditor();
  await enterText('Title', 'Launch');

  await pressButton('Create goal');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test.each([
  ['2027-01-15T14:30:00Z', 'Due in 3 d 4 h'],
  ['2027-01-12T09:00:00Z', 'This deadline has passed'],
])('describes the picked deadline %s as "%s"', async (deadline, expectedHint) => {
  jest.setSystemTime(new Date('2027-01-12T10:00:00Z'));
  const { services } = await renderEditor();
  services.dateTimePicker.setNextValue(new Date(deadline));

  await pressButton(/^Deadline, time/);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test('requires a title', async () => {
  await renderEditor();

  await enterText('Title', '   ');
  await pressButton('Create goal');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  expect(listRequests('POST', GOALS_URL)).toEqual([]);
});

test('keeps the form while offline', async () => {
  await renderEditor();
  await enterText('Title', 'Launch');
  await setConnectivity('offline');

  await pressButton('Create goal');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
  expect(listRequests('POST', GOALS_URL)).toEqual([]);
});

test('sends only the changed fields of an edit', async () => {
  mockApi.onPatch(GOAL_URL).reply(200, buildGoal());
  await renderEditor('goal-1');

  await enterText('Title', 'Design freeze');
  await pressButton('Save');

  expect(listRequests('PATCH', GOAL_URL)[0].body).toEqual({
    title: 'Design freeze',
    expectedValues: { title: 'Content freeze' },
  });
});

test('does not send back a field that another user changed during the edit', async () => {
  mockApi.onPatch(GOAL_URL).reply(200, buildGoal());
  await renderEditor('goal-1');
  await enterText('Title', 'Design freeze');
  mockGoals([buildGoal({ description: 'Added by Marek' })]);
  await emitSocketEvent('resource.changed', { resource: 'goal', id: 'goal-1', projectId: 'project-1' });

  await pressButton('Save');

  expect(listRequests('PATCH', GOAL_URL)[0].body).toEqual({
    title: 'Design freeze',
    expectedValues: { title: 'Content freeze' },
  });
});

test('closes without a request when nothing changed', async () => {
  await renderEditor('goal-1');

  await pressButton('Save');

  expect(listRequests('PATCH', GOAL_URL)).toEqual([]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('asks before it discards changes', async () => {
  await renderEditor('goal-1');
  await enterText('Title', 'Design freeze');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Tested');
});

test('sends no deletion before its confirmation', async () => {
  await renderEditor('goal-1');

  await pressButton('Delete goal');

  expect(listRequests('DELETE', GOAL_URL)).toEqual([]);
});

test('closes without the discard dialog after an edited goal is deleted', async () => {
  mockApi.onDelete(GOAL_URL).reply(204, '');
  await renderEditor('goal-1');
  await enterText('Title', 'Design freeze');

  mockGoals([]);
  await pressButton('Delete goal');
  await pressButton('Delete goal');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('closes after a deletion whose socket event precedes its response', async () => {
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onDelete(GOAL_URL).reply(waitForReply);
  await renderEditor('goal-1');
  await openSocket();
  await pressButton('Delete goal');
  await pressButton('Delete goal');

  mockGoals([]);
  await emitSocketEvent('resource.changed', { resource: 'goal', id: 'goal-1', projectId: 'project-1' });
  await runAndSettle(() => sendReply(204, ''));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('shows no form to a team member', async () => {
  await renderScreen(SIGNED_IN_ROUTES.GoalEditor, { params: { projectId: 'project-1' }, role: 'team' });

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

test('shows the not-found state for a deleted goal', async () => {
  await renderEditor('goal-2');

  expect(screen.getByText('This goal is gone')).toBeOnTheScreen();
});
