import { addDays } from 'date-fns';
import { selectMeetingPreview } from '../../src/store/meetingSync.selectors';
import { expireSession, signOut } from '../../src/store/session.thunks';
import { dispatchAndSettle } from '../helpers/deviceEvents';
import { buildSeries, createSyncedPhone } from './syncFixtures';

function hasPreview(store, meetingId) {
  return selectMeetingPreview(store.getState(), meetingId) !== undefined;
}

test('stores previews of the nearest 200 meetings that have not ended', async () => {
  const meetings = buildSeries(202, addDays);
  jest.setSystemTime(new Date(meetings[0].endAt));

  const { store } = await createSyncedPhone({ meetings, calendarId: null });

  expect(meetings.filter(({ id }) => hasPreview(store, id))).toEqual(meetings.slice(1, 201));
});

test('drops the preview of a cancelled meeting', async () => {
  const { store, runSync } = await createSyncedPhone();

  await runSync([]);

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
