import { createFakeDeviceCalendar } from './fakeDeviceCalendar';
import { createFakeFileTransfer } from './fakeFileTransfer';
import { createFakeLocalNotifications } from './fakeLocalNotifications';
import { createFakePhotoPicker } from './fakePhotoPicker';
import { createFakePushService } from './fakePushService';
import { createFakeSystemActions } from './fakeSystemActions';

function createFakeSecureStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}

function createFakeDateTimePicker() {
  let nextValue = null;
  return {
    presentation: 'dialog',
    openDialog: async () => nextValue,
    setNextValue(date) {
      nextValue = date;
    },
  };
}

/** In-memory stand-ins for all the device services that `App` takes. */
export function createFakeServices() {
  return {
    pushService: createFakePushService(),
    localNotifications: createFakeLocalNotifications(),
    deviceCalendar: createFakeDeviceCalendar({ platform: 'ios' }),
    secureStorage: createFakeSecureStorage(),
    photoPicker: createFakePhotoPicker(),
    fileTransfer: createFakeFileTransfer(),
    dateTimePicker: createFakeDateTimePicker(),
    systemActions: createFakeSystemActions(),
  };
}
