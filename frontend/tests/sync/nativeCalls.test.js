import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { registerBackgroundTask } from '../../src/services/device/backgroundTask';
import { localNotifications } from '../../src/services/device/localNotifications';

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

describe('registerBackgroundTask', () => {
  test('registers the defined task with a 15-minute interval', async () => {
    await registerBackgroundTask(jest.fn());

    const [taskName] = TaskManager.defineTask.mock.lastCall;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test('calls runTask when the system executes the task', async () => {
    const runTask = jest.fn();
    await registerBackgroundTask(runTask);
    const [, executeTask] = TaskManager.defineTask.mock.lastCall;

    await executeTask();

    expect(runTask).toHaveBeenCalledTimes(1);
  });
});
