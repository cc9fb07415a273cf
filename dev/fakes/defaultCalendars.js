const WORK = { id: 'work', title: 'Work', color: '#6CB6FF', allowsModifications: true };
const PERSONAL = { id: 'personal', title: 'Personal', color: '#5FD48F', allowsModifications: true };
const HOME = { id: 'home', title: 'Home', color: '#B9A0FF', allowsModifications: true };
const HOLIDAYS = { id: 'holidays', title: 'Holidays', color: '#FF9F5A', allowsModifications: false };

const IOS_GOOGLE_SOURCE = { id: 'google', type: 'caldav', name: 'Google' };
const ANDROID_GOOGLE_FIELDS = {
  source: { type: 'com.google', name: 'olga@example.com', isLocalAccount: false },
  isPrimary: false,
  isVisible: true,
  isSynced: true,
};

/** Calendars in the shape that expo-calendar returns on each platform. */
export const DEFAULT_CALENDARS = {
  ios: [
    { ...WORK, source: IOS_GOOGLE_SOURCE },
    { ...PERSONAL, source: IOS_GOOGLE_SOURCE },
    { ...HOME, source: { id: 'icloud', type: 'caldav', name: 'iCloud' } },
    { ...HOLIDAYS, source: { id: 'subscribed', type: 'subscribed', name: 'Subscribed Calendars' } },
  ],
  android: [
    { ...WORK, ...ANDROID_GOOGLE_FIELDS, isPrimary: true },
    { ...PERSONAL, ...ANDROID_GOOGLE_FIELDS },
    { ...HOLIDAYS, ...ANDROID_GOOGLE_FIELDS },
  ],
};
