import { fireEvent, screen } from '@testing-library/react-native';
import MeetingSyncRow from '../../src/components/sync/MeetingSyncRow';
import { calendarChosen } from '../../src/store/meetingSync.slice';
import { runAndSettle, setAppState, setConnectivity } from '../helpers/deviceEvents';
import { mockApi } from '../helpers/mockApi';
import { renderComponent } from '../helpers/renderScreen';
import { buildMeeting, createSyncServices, mockMeetings, MOVED_INTERVAL } from './syncFixtures';

async function renderRow({ meeting = buildMeeting(), serverMeetings = [meeting] } = {}) {
  mockMeetings(serverMeetings);
  const services = createSyncServices();
  const { store } = await renderComponent(<MeetingSyncRow meeting={meeting} />, { services });
  return {
    ...services,
    chooseWorkCalendar: () => runAndSettle(() => store.dispatch(calendarChosen('work'))),
  };
}

async function changeInBackground(applyChange) {
  await setAppState('background');
  applyChange();
  await setAppState('active');
}

test('names the calendar that holds the event', async () => {
  const { chooseWorkCalendar } = await renderRow();

  await chooseWorkCalendar();

  expect(screen.getByText('In Work · Google')).toBeOnTheScreen();
});

test('offers the calendar choice for a meeting that was marked for sync on another phone', async () => {
  await renderRow();

  fireEvent.press(screen.getByRole('button', { name: 'Choose a calendar on this phone' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Home' }));

  expect(await screen.findByText('In Home · iCloud')).toBeOnTheScreen();
});

test('shows waiting while offline', async () => {
  const { chooseWorkCalendar } = await renderRow();
  await setConnectivity('offline');
  mockApi.onGet('/me/meetings').networkError();

  await chooseWorkCalendar();

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('shows waiting while the event still has the previous time', async () => {
  const { chooseWorkCalendar } = await renderRow({
    meeting: buildMeeting(MOVED_INTERVAL),
    serverMeetings: [buildMeeting()],
  });

  await chooseWorkCalendar();

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('retries a failed write', async () => {
  const { deviceCalendar, chooseWorkCalendar } = await renderRow();
  jest.spyOn(deviceCalendar, 'createEvent').mockRejectedValueOnce(new Error('Write failed'));
  await chooseWorkCalendar();

  fireEvent.press(screen.getByRole('button', { name: "Couldn't sync. Retry" }));

  expect(await screen.findByText('In Work · Google')).toBeOnTheScreen();
});

test('offers another calendar when the chosen one is deleted', async () => {
  const { deviceCalendar, chooseWorkCalendar } = await renderRow();
  await chooseWorkCalendar();
  await changeInBackground(() => deviceCalendar.removeCalendar('work'));

  fireEvent.press(screen.getByRole('button', { name: 'Calendar unavailable. Choose another' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Personal' }));

  expect(await screen.findByText('In Personal · Google')).toBeOnTheScreen();
});

test('shows the settings hint after permission is revoked', async () => {
  const { deviceCalendar, chooseWorkCalendar } = await renderRow();
  await chooseWorkCalendar();

  await changeInBackground(() => deviceCalendar.setPermission('blocked'));

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Allow calendar access in settings' })).toBeOnTheScreen();
});

test.each([
  ['declined', { attendance: { rsvpStatus: 'declined' } }],
  [
    'older than the synced window',
    { startAt: '2026-10-01T09:00:00.000Z', endAt: '2026-10-01T10:00:00.000Z' },
  ],
])('does not show waiting for a meeting that is %s', async (description, fields) => {
  const { chooseWorkCalendar } = await renderRow({ meeting: buildMeeting(fields), serverMeetings: [] });

  await chooseWorkCalendar();

  expect(screen.queryByText('Waiting to sync')).toBeNull();
});
