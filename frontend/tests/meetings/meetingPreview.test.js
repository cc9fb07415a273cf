import { screen } from '@testing-library/react-native';
import MeetingDetailScreen from '../../src/screens/meetings/MeetingDetailScreen';
import { buildMeetingItem, pressByLabel, renderCalendar } from '../calendar/calendarFixtures';
import { setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';
import { buildMeeting, createSyncedPhone } from '../sync/syncFixtures';
import { MEETING_URL, mockMeeting } from './meetingFixtures';

describe('a meeting that only the calendar has listed', () => {
  const TIME_TEXT = '12:00 – 13:00';

  beforeEach(async () => {
    await renderCalendar([buildMeetingItem('2027-01-12T12:00', '2027-01-12T13:00', { id: 'meeting-1' })], {
      routes: { MeetingDetail: MeetingDetailScreen },
    });
  });

  function openMeeting() {
    return pressByLabel(/^Weekly review/);
  }

  test('shows the time from the calendar while the meeting request is pending', async () => {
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
    expect(screen.getByText("The rest will load when you're back online")).toBeOnTheScreen();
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
});

describe('an attended meeting that was never opened, after a restart offline', () => {
  const CALL_URL = 'https://meet.example.com/review';

  async function openMeetingOffline() {
    const meetings = [buildMeeting({ location: 'Room 2', callUrl: CALL_URL })];
    const { services, flushStorage } = await createSyncedPhone({ meetings, calendarId: null });
    await flushStorage();
    mockApi.onGet('/me/meetings').networkError();
    mockApi.onGet(MEETING_URL).networkError();

    await renderScreen(MeetingDetailScreen, { params: { meetingId: 'meeting-1' }, account: null, services });
    await setConnectivity('offline');
    return services;
  }

  test('shows its location', async () => {
    await openMeetingOffline();

    expect(screen.getByText('Room 2')).toBeOnTheScreen();
  });

  test('opens its call link', async () => {
    const { systemActions } = await openMeetingOffline();

    await pressButton('Join call');

    expect(systemActions.openedLinks).toEqual([CALL_URL]);
  });
});
