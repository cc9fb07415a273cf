import { screen } from '@testing-library/react-native';
import SyncToggleRow from '../../src/components/sync/SyncToggleRow';
import DeviceCalendarScreen from '../../src/screens/sync/DeviceCalendarScreen';
import { pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import {
  buildMeeting,
  changeInBackground,
  createSyncServices,
  mockMeetings,
  PLATFORMS,
} from './syncFixtures';

const SETTINGS_HINT = 'Allow calendar access in settings';

async function renderToggle(calendarOptions) {
  const onChange = jest.fn();
  const services = createSyncServices({ permission: 'undetermined', ...calendarOptions });
  await renderComponent(<SyncToggleRow isChecked={false} hasCalendarRow onChange={onChange} />, { services });
  return { onChange, ...services };
}

describe('the sync switch', () => {
  test('asks for no permission before it is pressed', async () => {
    const { deviceCalendar } = await renderToggle();

    expect(deviceCalendar.getState().permission).toBe('undetermined');
  });

  test('stays off until a calendar is chosen', async () => {
    const { onChange } = await renderToggle();

    await pressControl('switch');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('turns on with the chosen calendar', async () => {
    const { onChange } = await renderToggle();
    await pressControl('switch');

    await pressControl('radio', 'Home');

    expect(onChange).toHaveBeenCalledWith(true);
    expect(screen.getByText('Home · iCloud')).toBeOnTheScreen();
  });

  test('asks for the calendar only once', async () => {
    const { onChange } = await renderToggle();
    await pressControl('switch');
    await pressControl('radio', 'Work');

    await pressControl('switch');

    expect(onChange).toHaveBeenCalledTimes(2);
  });

  test.each(PLATFORMS)('is disabled with the hint after the prompt is denied on %s', async (platform) => {
    const { onChange } = await renderToggle({ platform, promptResponse: 'deny' });

    await pressControl('switch');

    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.getByText(SETTINGS_HINT)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('opens system settings from the hint', async () => {
    const { systemActions } = await renderToggle({ permission: 'blocked' });

    await pressButton(SETTINGS_HINT);

    expect(systemActions.openedSettingsCount).toBe(1);
  });

  test('is enabled after access is allowed in system settings, also without a server', async () => {
    const { deviceCalendar } = await renderToggle({ permission: 'blocked' });
    mockApi.onGet('/me/meetings').networkError();

    await changeInBackground(() => deviceCalendar.setPermission('granted'));

    expect(screen.getByRole('switch')).toBeEnabled();
    expect(screen.queryByText(SETTINGS_HINT)).toBeNull();
  });
});

describe('the calendar sheet', () => {
  async function openSheet(calendarOptions) {
    await renderToggle(calendarOptions);
    await pressControl('switch');
  }

  test('names the account of its calendars', async () => {
    await openSheet({ platform: 'android' });

    expect(screen.getByText('Google · olga@example.com')).toBeOnTheScreen();
  });

  test.each(PLATFORMS)('marks the default calendar on %s', async (platform) => {
    await openSheet({ platform });

    expect(screen.getByRole('radio', { name: 'Work' })).toHaveTextContent(/Default/);
  });

  test('omits a read-only calendar', async () => {
    await openSheet();

    expect(screen.getByText('Personal')).toBeOnTheScreen();
    expect(screen.queryByText('Holidays')).toBeNull();
  });

  test('creates an on-device calendar once on android', async () => {
    await openSheet({ platform: 'android', calendars: [] });

    await pressControl('radio', 'Kwitek');
    await pressButton('Kwitek · This phone');

    expect(screen.getByRole('radio')).toBeChecked();
  });

  test('explains the next step on ios without a writable calendar', async () => {
    await openSheet({ platform: 'ios', calendars: [] });

    expect(screen.getByText(/Add a calendar account/)).toBeOnTheScreen();
  });
});

test('"Sync all my meetings" saves the setting and writes the events', async () => {
  const services = createSyncServices();
  await renderScreen(DeviceCalendarScreen, { services });
  mockApi.onPatch('/me').reply(() => {
    mockMeetings([buildMeeting()]);
    return [200, buildAccount({ user: { syncAllMeetings: true } })];
  });

  await pressControl('switch', 'Sync all my meetings');
  await pressControl('radio', 'Personal');

  expect(listRequests('PATCH', '/me').at(-1).body).toEqual({ syncAllMeetings: true });
  expect(services.deviceCalendar.getState().events).toMatchObject([{ calendarId: 'personal' }]);
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});
