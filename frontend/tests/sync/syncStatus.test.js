import { screen } from '@testing-library/react-native';
import MeetingSyncRow from '../../src/components/sync/MeetingSyncRow';
import { calendarChosen } from '../../src/store/sync/meetingSync.slice';
import { runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { renderComponent } from '../helpers/renderScreen';
import {
  buildMeeting,
  changeInBackground,
  createSyncServices,
  mockMeetings,
  MOVED_INTERVAL,
  rejectNextCall,
} from './syncFixtures';

async function renderRow({ meeting = buildMeeting(), serverMeetings = [meeting] } = {}) {
  mockMeetings(serverMeetings);
  const services = createSyncServices();
  const { store } = await renderComponent(<MeetingSyncRow meeting={meeting} />, { services });
  return {
    ...services,
    chooseWorkCalendar: () => runAndSettle(() => store.dispatch(calendarChosen('work'))),
  };
}

test('names the calendar that contains the event', async () => {
  const { chooseWorkCalendar } = await renderRow();

  await chooseWorkCalendar();

  expect(screen.getByText('In Work · Google')).toBeOnTheScreen();
});

test('offers the calendar choice for a meeting that was marked for sync on another phone', async () => {
  await renderRow();

  await pressButton('Choose a calendar on this phone');
  await pressControl('radio', 'Home');

  expect(screen.getByText('In Home · iCloud')).toBeOnTheScreen();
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
  rejectNextCall(deviceCalendar, 'createEvent');
  await chooseWorkCalendar();

  await pressButton("Couldn't sync. Retry");

  expect(screen.getByText('In Work · Google')).toBeOnTheScreen();
});

test('offers another calendar when the chosen one is deleted', async () => {
  const { deviceCalendar, chooseWorkCalendar } = await renderRow();
  await chooseWorkCalendar();
  await changeInBackground(() => deviceCalendar.removeCalendar('work'));

  await pressButton('Calendar unavailable. Choose another');
  await pressControl('radio', 'Personal');

  expect(screen.getByText('In Personal · Google')).toBeOnTheScreen();
});

test('shows the settings hint after permission is revoked', async () => {
  const { deviceCalendar, chooseWorkCalendar } = await renderRow();
  await chooseWorkCalendar();

  await changeInBackground(() => deviceCalendar.setPermission('blocked'));

  expect(screen.getByRole('switch')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Allow calendar access in settings' })).toBeOnTheScreen();
});
