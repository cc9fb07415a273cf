import { screen } from '@testing-library/react-native';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute } from '../helpers/renderScreen';
import {
  buildMeeting,
  MEETING_URL,
  mockMeeting,
  pickDateTime,
  renderMeetingEditor,
  SERIES_FIELDS,
} from './meetingFixtures';

function listUpdates() {
  return listRequests('PATCH', MEETING_URL).map(({ body, params }) => ({ ...params, ...body }));
}

async function saveNewTitle() {
  await enterText('Title', 'Retro');
  await pressButton('Save');
}

describe('saving an edit', () => {
  beforeEach(async () => {
    await renderMeetingEditor();
    await saveNewTitle();
  });

  test('sends only the changed fields', () => {
    expect(listUpdates()).toEqual([
      { scope: 'this', title: 'Retro', expectedValues: { title: 'Weekly review' } },
    ]);
  });

  test('closes the editor', () => {
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

test("does not revert another user's concurrent edit", async () => {
  await renderMeetingEditor();
  mockMeeting({ location: 'Room 2' });
  await emitSocketEvent('resource.changed', { resource: 'meeting', id: 'meeting-1' });

  await saveNewTitle();

  expect(listRequests('GET', MEETING_URL).length).toBeGreaterThan(1);
  expect(listUpdates()).toEqual([
    { scope: 'this', title: 'Retro', expectedValues: { title: 'Weekly review' } },
  ]);
});

test('closes without a request when nothing changed', async () => {
  await renderMeetingEditor(SERIES_FIELDS);

  await pressButton('Save');

  expect(listUpdates()).toEqual([]);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('keeps the duration when the start moves', async () => {
  const { services } = await renderMeetingEditor();

  await pickDateTime(services, /^Starts, time/, '2027-01-13T23:00');
  await pressButton('Save');

  expect(listUpdates()).toEqual([
    {
      scope: 'this',
      startAt: '2027-01-13T22:00:00.000Z',
      endAt: '2027-01-13T23:30:00.000Z',
      expectedValues: { startAt: '2027-01-13T09:00:00.000Z', endAt: '2027-01-13T10:30:00.000Z' },
    },
  ]);
});

test.each([
  ['This meeting', 'this'],
  ['This and following', 'following'],
])('applies a series edit to "%s"', async (choice, expectedScope) => {
  await renderMeetingEditor(SERIES_FIELDS);
  await saveNewTitle();

  await pressButton(choice);

  expect(listUpdates()).toEqual([
    { scope: expectedScope, title: 'Retro', expectedValues: { title: 'Weekly review' } },
  ]);
});

test('says how many meetings of the series keep their time', async () => {
  const { services } = await renderMeetingEditor(SERIES_FIELDS);
  mockApi.onPatch(MEETING_URL).reply(200, buildMeeting({ unmovedOccurrenceCount: 2 }));
  await pickDateTime(services, /^Starts, time/, '2027-01-13T12:00');
  await pressButton('Save');

  await pressButton('This and following');

  expect(screen.getByText('Saved. 2 meetings that were moved separately keep their time.')).toBeOnTheScreen();
});

test('keeps the form when the scope dialog is dismissed', async () => {
  await renderMeetingEditor(SERIES_FIELDS);
  await saveNewTitle();

  await pressButton('Close');

  expect(listUpdates()).toEqual([]);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Retro');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('asks before discarding a changed time', async () => {
  const { services } = await renderMeetingEditor();
  await pickDateTime(services, /^Starts, time/, '2027-01-13T12:00');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('shows no sync toggle to an admin who does not attend', async () => {
  await renderMeetingEditor({ participantIds: ['user-marek'], attendance: null });

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
