import { screen } from '@testing-library/react-native';
import GoalEditorScreen from '../../src/screens/goals/GoalEditorScreen';
import { emitSocketEvent, openSocket, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import { buildGoal, GOALS_URL, mockGoals } from './goalFixtures';

function renderEditor(goalId) {
  mockGoals([buildGoal()]);
  return renderScreen(GoalEditorScreen, { params: { projectId: 'project-1', goalId } });
}

test('creates a goal with the picked deadline and closes', async () => {
  const deadline = '2027-01-19T09:30:00.000Z';
  mockApi.onPost(GOALS_URL).reply(201, buildGoal());
  const { services } = await renderEditor();
  services.dateTimePicker.setNextValue(new Date(deadline));

  await enterText('Title', 'Launch');
  await pressButton(/^Deadline, time/);
  await pressButton('Save');

  expect(listRequests('POST', GOALS_URL)).toMatchObject([
    { body: { title: 'Launch', deadline, idempotencyKey: expect.any(String) } },
  ]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('requires a title', async () => {
  await renderEditor();

  await enterText('Title', '   ');
  await pressButton('Save');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  expect(listRequests('POST', GOALS_URL)).toEqual([]);
});

test('keeps the form while offline', async () => {
  await renderEditor();
  await enterText('Title', 'Launch');
  await setConnectivity('offline');

  await pressButton('Save');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Launch');
  expect(listRequests('POST', GOALS_URL)).toEqual([]);
});

test('sends only the changed fields of an edit', async () => {
  mockApi.onPatch('/goals/goal-1').reply(200, buildGoal());
  await renderEditor('goal-1');

  await enterText('Title', 'Design freeze');
  await pressButton('Save');

  expect(listRequests('PATCH', '/goals/goal-1')[0].body).toEqual({ title: 'Design freeze' });
});

test('closes without a request when nothing changed', async () => {
  await renderEditor('goal-1');

  await pressButton('Save');

  expect(listRequests('PATCH', '/goals/goal-1')).toEqual([]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('asks before it discards changes', async () => {
  await renderEditor('goal-1');
  await enterText('Title', 'Design freeze');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Tested');
});

test('deletes an edited goal after one confirmation and closes', async () => {
  mockApi.onDelete('/goals/goal-1').reply(204, '');
  await renderEditor('goal-1');
  await enterText('Title', 'Design freeze');

  await pressButton('Delete goal');
  expect(listRequests('DELETE', '/goals/goal-1')).toEqual([]);
  mockGoals([]);
  await pressButton('Delete goal');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('closes after a deletion whose socket event precedes its response', async () => {
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onDelete('/goals/goal-1').reply(waitForReply);
  await renderEditor('goal-1');
  await openSocket();
  await pressButton('Delete goal');
  await pressButton('Delete goal');

  mockGoals([]);
  await emitSocketEvent('resource.changed', { resource: 'goal', id: 'goal-1', projectId: 'project-1' });
  await runAndSettle(() => sendReply(204, ''));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('says that a deleted goal no longer exists', async () => {
  await renderEditor('goal-2');

  expect(screen.getByText('This goal was deleted')).toBeOnTheScreen();
});
