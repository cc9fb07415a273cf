import { screen } from '@testing-library/react-native';
import MeetingDetailScreen from '../../src/screens/meetings/MeetingDetailScreen';
import { buildMeetingItem, pressByLabel, renderCalendar } from '../calendar/calendarFixtures';
import { setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { MEETING_URL, mockMeeting } from './meetingFixtures';

const TIME_TEXT = 'Tuesday, 12 January · 12:00 – 13:00';

beforeEach(async () => {
  await renderCalendar([buildMeetingItem('2027-01-12T12:00', '2027-01-12T13:00', { id: 'meeting-1' })], {
    routes: { MeetingDetail: MeetingDetailScreen },
  });
});

function openMeeting() {
  return pressByLabel(/^Weekly review/);
}

test('shows the time from the calendar before the meeting request is answered', async () => {
  mockApi.onGet(MEETING_URL).reply(createDeferredReply().waitForReply);

  await openMeeting();

  expect(screen.getByText(TIME_TEXT)).toBeOnTheScreen();
});

test('shows the title and time of an uncached meeting while offline', async () => {
  mockApi.onGet(MEETING_URL).networkError();
  await setConnectivity('offline');

  await openMeeting();

  expect(screen.getByRole('heading', { name: 'Weekly review' })).toBeOnTheScreen();
  expect(screen.getByText(TIME_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("The details will load when you're back online")).toBeOnTheScreen();
});

test('loads the details on Retry after an error', async () => {
  mockApi.onGet(MEETING_URL).reply(503, { code: 'service_unavailable' });
  await openMeeting();
  await screen.findByText('Retry');
  mockMeeting({ location: 'Room 2' });

  await pressButton('Retry');

  expect(screen.getByText('Room 2')).toBeOnTheScreen();
});

test('hides the cached time when the meeting request returns 404', async () => {
  mockApi.onGet(MEETING_URL).reply(404, { code: 'not_found' });

  await openMeeting();

  expect(await screen.findByText('This meeting is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(TIME_TEXT)).toBeNull();
});
