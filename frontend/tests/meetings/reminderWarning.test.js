import { screen } from '@testing-library/react-native';
import { calendarChosen } from '../../src/store/sync/meetingSync.slice';
import { advanceTime, dispatchAndSettle } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests } from '../helpers/mockApi';
import { renderApp } from '../helpers/renderApp';
import { buildMeeting, createSyncServices, mockMeetings } from '../sync/syncFixtures';
import { renderDetail, SYNCED_ATTENDANCE } from './meetingFixtures';

let services;

beforeEach(() => {
  services = createSyncServices({ platform: 'android' });
});

describe('the reminder warning of a meeting', () => {
  test('is hidden while the reminder can ring', async () => {
    await renderDetail({}, { services });

    expect(screen.queryByText(/This reminder/)).toBeNull();
  });

  test('opens system settings if notifications are denied', async () => {
    services.pushService.setPermission('denied');
    await renderDetail({}, { services });

    await pressButton(/This reminder won't ring/);

    expect(services.systemActions.openedSettingsCount).toBe(1);
  });

  test('turns on muted meeting notifications', async () => {
    mockMeetings([], { areRemindersMuted: true });
    await renderDetail({}, { services });

    await pressButton(/Turn on meeting notifications/);

    expect(listRequests('PATCH', '/me/notification-settings')).toMatchObject([{ body: { meetings: true } }]);
  });

  test('disappears once exact alarms are allowed', async () => {
    services.localNotifications.denyExactAlarms();
    await renderDetail({}, { services });

    await pressButton(/This reminder may be late/);

    expect(screen.queryByText(/This reminder/)).toBeNull();
  });

  test('is hidden if a device event has the alarm', async () => {
    services.pushService.setPermission('denied');
    mockMeetings([buildMeeting()]);
    const { store } = await renderDetail({ attendance: SYNCED_ATTENDANCE }, { services });

    await dispatchAndSettle(store, calendarChosen('work'));

    expect(screen.queryByText(/This reminder/)).toBeNull();
  });
});

describe('the exact alarm prompt', () => {
  async function renderWithMeeting(attendance) {
    services.localNotifications.denyExactAlarms();
    mockMeetings([buildMeeting({ attendance })]);
    const app = await renderApp({ services });
    await dispatchAndSettle(app.store, calendarChosen('work'));
    return app;
  }

  test('requests the permission for the first local reminder', async () => {
    await renderWithMeeting({ syncToDevice: false });

    await pressButton('Open settings');

    expect(await services.localNotifications.getExactAlarmPermission()).toMatchObject({ granted: true });
  });

  test('is hidden while device events have all the alarms', async () => {
    await renderWithMeeting({ syncToDevice: true });

    expect(screen.queryByText('Get reminders on time')).toBeNull();
  });

  test('is not repeated after a refusal', async () => {
    const { restartApp } = await renderWithMeeting({ syncToDevice: false });
    await pressButton('Not now');

    await restartApp();
    await advanceTime();

    expect(screen.queryByText('Get reminders on time')).toBeNull();
  });
});
