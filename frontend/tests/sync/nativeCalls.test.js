import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { registerBackgroundTask } from '../../src/services/device/backgroundTask';
import { localNotifications } from '../../src/services/device/localNotifications';
import { buildDeviceEvent, createSyncServices, PLATFORMS } from './syncFixtures';

jest.mock('expo-notifications', () => ({
  scheduleNotificationAsync: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

describe('localNotifications', () => {
  const notification = { id: 'reminder-1', title: 'Weekly review', body: 'Starts now', data: {} };

  function getLastTrigger() {
    return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
  }

  test('schedules with the date trigger type, without which a notification fires immediately', async () => {
    const date = new Date('2027-01-13T13:45:00Z');

    await localNotifications.schedule({ ...notification, date });

    expect(getLastTrigger()).toEqual({ type: 'date', date, channelId: 'default' });
  });

  test('presents with a trigger that has only the channel', async () => {
    await localNotifications.present(notification);

    expect(getLastTrigger()).toEqual({ channelId: 'default' });
  });
});

test('registers the defined background task with a 15-minute interval', async () => {
  const runTask = jest.fn();

  await registerBackgroundTask(runTask);
  const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
  await executeTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(runTask).toHaveBeenCalledTimes(1);
});

describe.each(PLATFORMS)('deviceCalendar on %s', (platform) => {
  const range = [new Date('2027-01-13T14:30:00Z'), new Date('2027-01-13T16:00:00Z')];

  test('lists an event that lies only partly in the range', async () => {
    const { deviceCalendar } = createSyncServices({ platform });
    deviceCalendar.addEvent(buildDeviceEvent());

    expect(await deviceCalendar.listEvents(['work'], ...range)).toMatchObject([{ title: 'Dentist' }]);
  });

  test('lists nothing for an unknown calendar id', async () => {
    const { deviceCalendar } = createSyncServices({ platform });
    deviceCalendar.addEvent(buildDeviceEvent());

    expect(await deviceCalendar.listEvents(['deleted'], ...range)).toEqual([]);
  });

  test('resolves to null for a missing event', async () => {
    const { deviceCalendar } = createSyncServices({ platform });

    expect(await deviceCalendar.getEvent('404')).toBeNull();
  });

  test('does not report an event as missing when permission is missing', async () => {
    const { deviceCalendar } = createSyncServices({ platform, permission: 'blocked' });

    await expect(deviceCalendar.getEvent('1')).rejects.toMatchObject({
      code: expect.stringMatching(/PERMISSIONS$/),
    });
  });
});
