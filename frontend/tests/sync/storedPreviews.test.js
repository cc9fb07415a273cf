import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { expireSession, signOut } from '../../src/services/auth/session.thunks';
import { meetingsChanged, socketEventReceived } from '../../src/store/appEvents';
import { selectMeetingPreview } from '../../src/store/sync/meetingSync.selectors';
import { dispatchAndSettle, runAndSettle } from '../helpers/deviceEvents';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildMeeting, buildSeries, createSyncedPhone, mockMeetings } from './syncFixtures';

function hasPreview(store, meetingId) {
  return selectMeetingPreview(store.getState(), meetingId) !== undefined;
}

test('stores previews of the nearest 200 meetings that have not ended', async () => {
  const meetings = buildSeries(202, addDays);
  jest.setSystemTime(new Date(meetings[0].endAt));

  const { store } = await createSyncedPhone({ meetings, calendarId: null });

  expect(meetings.filter(({ id }) => hasPreview(store, id))).toEqual(meetings.slice(1, 201));
});

test("stores a meeting's location but not its notes", async () => {
  const meetings = [buildMeeting({ location: 'Room 2', notes: 'Discuss the budget' })];
  const { flushStorage } = await createSyncedPhone({ meetings });

  await flushStorage();

  const storedSlice = await AsyncStorage.getItem('kwitek.meetingSync');
  expect(storedSlice).toContain('Room 2');
  expect(storedSlice).not.toContain('Discuss the budget');
});

test('drops the preview of a cancelled meeting', async () => {
  const { store, runSync } = await createSyncedPhone();

  await runSync([]);

  expect(hasPreview(store, 'meeting-1')).toBe(false);
});

test('drops a preview when the user is removed from its project', async () => {
  const { store } = await createSyncedPhone();
  const payload = { resource: 'access', id: 'user-1' };
  mockMeetings([]);

  await dispatchAndSettle(store, socketEventReceived({ event: 'resource.changed', payload }));

  expect(hasPreview(store, 'meeting-1')).toBe(false);
});

test.each([
  ['a sign-out', signOut],
  ['a revoked token', expireSession],
])('drops the previews after %s', async (description, endSession) => {
  const { store } = await createSyncedPhone();

  await dispatchAndSettle(store, endSession());

  expect(hasPreview(store, 'meeting-1')).toBe(false);
});

test('stores no preview from a response that arrives after the sign-out', async () => {
  const { store } = await createSyncedPhone();
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onGet('/me/meetings').reply(waitForReply);
  await dispatchAndSettle(store, meetingsChanged());
  await dispatchAndSettle(store, signOut());

  await runAndSettle(() => sendReply(200, { items: [buildMeeting()], windowStart: new Date() }));

  expect(hasPreview(store, 'meeting-1')).toBe(false);
});
