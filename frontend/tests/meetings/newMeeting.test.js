import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildPage, buildTicket } from '../helpers/records';
import { getCurrentRoute } from '../helpers/renderScreen';
import { pickDateTime, renderEditor, selectOption } from './meetingFixtures';

async function renderTitledEditor(params, options) {
  const runtime = await renderEditor({ startAt: '2027-01-13T09:00:00.000Z', ...params }, options);
  await enterText('Title', 'Kickoff');
  return runtime;
}

/** Returns the request body, or undefined if nothing was sent. */
async function saveMeeting() {
  await pressButton('Save');
  return listRequests('POST', '/meetings').at(-1)?.body;
}

test("creates a one-hour meeting in the device's time zone", async () => {
  await renderTitledEditor();

  expect(await saveMeeting()).toEqual({
    title: 'Kickoff',
    startAt: '2027-01-13T09:00:00.000Z',
    endAt: '2027-01-13T10:00:00.000Z',
    timeZone: 'Europe/Warsaw',
    reminderMinutes: 15,
    projectId: null,
    participantIds: ['user-1'],
    syncToDevice: false,
    ticketIds: [],
    callUrl: '',
    location: '',
    notes: '',
    guestEmails: [],
    idempotencyKey: expect.any(String),
  });
});

test('opens the created meeting', async () => {
  await renderTitledEditor();

  await saveMeeting();

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingDetail', params: { meetingId: 'meeting-1' } });
});

test('starts at the next half hour by default', async () => {
  jest.setSystemTime(new Date('2027-01-12T11:10'));

  await renderEditor();

  expect(screen.getByLabelText('Starts, time: 11:30')).toBeOnTheScreen();
});

test('requests sync by default for a user who syncs all meetings', async () => {
  await renderTitledEditor({}, { account: buildAccount({ user: { syncAllMeetings: true } }) });

  expect(await saveMeeting()).toMatchObject({ syncToDevice: true });
});

test('sends the recurrence', async () => {
  await renderTitledEditor();

  await selectOption('Repeat', 'Every two weeks');
  await pressButton('More meetings');

  expect(await saveMeeting()).toMatchObject({ recurrence: { frequency: 'biweekly', occurrenceCount: 5 } });
});

test.each([
  ['Title', '  ', 'Fill this in'],
  ['Call link', 'javascript:alert(1)', 'Enter a web address, such as example.com'],
  ['Number of meetings', '1', 'A series has 2 to 104 meetings'],
  ['Number of meetings', '105', 'A series has 2 to 104 meetings'],
  ['Number of meetings', '2.5', 'A series has 2 to 104 meetings'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  await renderTitledEditor();
  await selectOption('Repeat', 'Weekly');

  await enterText(label, text);

  expect(await saveMeeting()).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

test('ignores an invalid number of meetings once the repeat is off', async () => {
  await renderTitledEditor();
  await selectOption('Repeat', 'Weekly');
  await enterText('Number of meetings', '');

  await selectOption('Repeat', 'Never');

  expect(await saveMeeting()).not.toHaveProperty('recurrence');
});

test('reports an end before the start at once', async () => {
  const { services } = await renderTitledEditor();

  await pickDateTime(services, /^Ends, time/, '2027-01-13T09:00');

  expect(screen.getByRole('alert')).toHaveTextContent('The end must be after the start');
  expect(await saveMeeting()).toBeUndefined();
});

test('keeps an end that was picked before its start', async () => {
  const { services } = await renderTitledEditor();
  await pickDateTime(services, /^Ends, time/, '2027-01-13T09:00');

  await pickDateTime(services, /^Starts, time/, '2027-01-13T08:30');

  expect(screen.getByLabelText('Ends, time: 09:00')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['timeZone', 'invalid_time_zone', 'This time zone is not known'],
  ['projectId', 'unavailable', 'This is no longer available. Choose again.'],
  ['participantIds', 'participant_without_access', 'Clients can only join meetings of their own projects'],
  [
    'ticketIds',
    'ticket_outside_project',
    'A ticket on the agenda was deleted or is in another project. Remove it to save',
  ],
])("shows the server's %s error under its field and as a toast", async (fieldName, code, expectedError) => {
  await renderTitledEditor({ projectId: 'project-1' });
  mockApi.onPost('/meetings').reply(400, { code: 'invalid_input', fields: { [fieldName]: { code } } });

  await saveMeeting();

  expect(screen.getAllByText(expectedError)).toHaveLength(2);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kickoff');
});

test('keeps the form while offline', async () => {
  await renderTitledEditor();
  await setConnectivity('offline');

  expect(await saveMeeting()).toBeUndefined();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Kickoff');
});

test('adds a ticket found by search to the agenda', async () => {
  mockApi.onGet('/tickets').reply(({ params }) => {
    const isMatch = params.projectId === 'project-1' && params.search === 'contact';
    return [200, buildPage(isMatch ? [buildTicket()] : [])];
  });
  await renderTitledEditor({ projectId: 'project-1' });
  await pressButton('Agenda');

  fireEvent.changeText(screen.getByRole('searchbox'), ' contact ');
  await advanceTime();
  await screen.findByRole('checkbox');
  await pressControl('checkbox', '#1 The contact form sends nothing');
  await pressButton('Done');

  expect(await saveMeeting()).toMatchObject({ ticketIds: ['ticket-1'] });
});

test('clears the agenda when the project changes', async () => {
  await renderTitledEditor({ projectId: 'project-1', ticketIds: ['ticket-1'] });

  await selectOption('Project', 'Shop');

  expect(await saveMeeting()).toMatchObject({ projectId: 'project-2', ticketIds: [] });
});
