import { photoPicker } from '@kwitek/frontend/src/services/device/photoPicker';
import { mapValues, pick } from 'es-toolkit';

import { createFakeDeviceCalendar } from '../fakes/fakeDeviceCalendar';
import { createFakeLocalNotifications } from '../fakes/fakeLocalNotifications';
import { createFakePermission } from '../fakes/fakePermission';
import { createFakePushService } from '../fakes/fakePushService';
import { createFakeSystemActions } from '../fakes/fakeSystemActions';
import { browserDateTimePicker } from './services/browserDateTimePicker';
import { browserFileTransfer } from './services/browserFileTransfer';
import { browserSecureStorage } from './services/browserSecureStorage';

const STORAGE_KEY = 'preview.device';
const REMINDER_CHECK_INTERVAL_MS = 1000;

function loadSettings(initialSettings) {
  return {
    pushToken: `preview-${Math.random().toString(36).slice(2)}`,
    calendarPlatform: 'ios',
    permissions: {},
    ...initialSettings,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

/** Gives the calendar's permission the interface of `createFakePermission`, where a denial is final. */
function adaptCalendarPermission(deviceCalendar) {
  return {
    getPermissionStatus: () => deviceCalendar.getState().permission.replace('blocked', 'denied'),
    setPermission: (status) => deviceCalendar.setPermission(status.replace('denied', 'blocked')),
  };
}

/** Moves the app to the background and back, as a visit to system settings does on a phone. */
function simulateAppSwitch() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  delete document.visibilityState;
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Creates the simulated device: the app's services, and the system state that persists across page reloads. */
export function createPreviewDevice({ initialUrl, ...initialSettings } = {}) {
  const settings = loadSettings(initialSettings);
  const pushService = createFakePushService({ token: settings.pushToken });
  const localNotifications = createFakeLocalNotifications();
  const systemActions = createFakeSystemActions({ initialUrl });
  const deviceCalendar = createFakeDeviceCalendar({
    platform: settings.calendarPlatform,
    initialState: settings.calendar,
  });
  const permissionsByName = {
    calendar: adaptCalendarPermission(deviceCalendar),
    camera: createFakePermission(),
    notifications: pushService,
  };

  function setPermission(name, status) {
    permissionsByName[name].setPermission(status);
    simulateAppSwitch();
  }

  function getSettings() {
    const permissions = mapValues(permissionsByName, (permission) => permission.getPermissionStatus());
    return { ...settings, permissions, calendar: deviceCalendar.getState() };
  }

  function saveSettings() {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(getSettings()));
  }

  Object.entries(settings.permissions).forEach(([name, status]) => setPermission(name, status));
  window.addEventListener('pagehide', saveSettings);
  setInterval(() => localNotifications.presentDue(), REMINDER_CHECK_INTERVAL_MS);

  return {
    services: {
      pushService,
      localNotifications,
      deviceCalendar,
      systemActions,
      secureStorage: browserSecureStorage,
      fileTransfer: browserFileTransfer,
      dateTimePicker: browserDateTimePicker,
      // Expo's picker and manipulator run in a browser, but always report camera permission as granted.
      photoPicker: {
        ...photoPicker,
        getCameraPermission: permissionsByName.camera.getPermission,
        requestCameraPermission: permissionsByName.camera.requestPermission,
        // expo-file-system has no browser implementation.
        getFileSize: async (uri) => (await (await fetch(uri)).blob()).size,
      },
    },
    getState: () => ({
      ...getSettings(),
      pushes: pushService.receivedPushes,
      scheduledNotifications: localNotifications.getState().scheduled,
      presentedNotifications: localNotifications.getState().presented,
      ...pick(systemActions, ['openedLinks', 'sharedTexts', 'openedSettingsCount']),
    }),
    setPermission,
    openUrl: systemActions.emitUrlOpen,
    openNotification: pushService.emitOpen,
    /** Restarts the app with an empty calendar of `calendarPlatform`. */
    setCalendarPlatform(calendarPlatform) {
      window.removeEventListener('pagehide', saveSettings);
      localStorage.setItem(
        STORAGE_KEY,
        JSON.stringify({ ...getSettings(), calendarPlatform, calendar: undefined }),
      );
      window.location.reload();
    },
  };
}
