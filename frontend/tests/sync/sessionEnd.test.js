import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import SignInScreen from '../../src/screens/auth/SignInScreen';
import { expireSession, signIn, signOut } from '../../src/services/auth/session.thunks';
import { appStarted, meetingsChanged, signedIn } from '../../src/store/appEvents';
import { dispatchAndSettle, runAndSettle } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { createDeferredReply, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { signInAs } from '../helpers/sessionSteps';
import {
  buildDeviceEvent,
  buildMeeting,
  createSyncedPhone,
  mockMeetings,
  rejectNextCall,
  SYNCED_AND_UNSYNCED_MEETINGS,
} from './syncFixtures';

describe('the end of a session', () => {
  const meetings = SYNCED_AND_UNSYNCED_MEETINGS;

  test('a sign-out removes future events and reminders', async () => {
    const { store, listEvents, listScheduledReminders } = await createSyncedPhone({ meetings });

    await dispatchAndSettle(store, signOut());

    expect(listEvents()).toEqual([]);
    expect(listScheduledReminders()).toEqual([]);
  });

  test('a sign-out keeps past and foreign events', async () => {
    const pastMeeting = buildMeeting({
      startAt: '2027-01-05T09:00:00.000Z',
      endAt: '2027-01-05T10:00:00.000Z',
    });
    const { store, deviceCalendar, listEvents } = await createSyncedPhone({ meetings: [pastMeeting] });
    deviceCalendar.addEvent(buildDeviceEvent());

    await dispatchAndSettle(store, signOut());

    expect(listEvents()).toMatchObject([{ title: 'Weekly review' }, { title: 'Dentist' }]);
  });

  test('a response that arrives after the sign-out leaves nothing on the phone', async () => {
    const { store, listEvents, listScheduledReminders } = await createSyncedPhone({ meetings });
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onGet('/me/meetings').reply(waitForReply);
    await dispatchAndSettle(store, meetingsChanged());

    await dispatchAndSettle(store, signOut());
    await runAndSettle(() => sendReply(200, { items: meetings, windowStart: new Date() }));

    expect(listEvents()).toEqual([]);
    expect(listScheduledReminders()).toEqual([]);
  });

  test('a failed cleanup is repeated at the next start', async () => {
    const { store, deviceCalendar, listEvents } = await createSyncedPhone();
    rejectNextCall(deviceCalendar, 'deleteEvent');
    await dispatchAndSettle(store, signOut());
    expect(listEvents()).toHaveLength(1);

    await dispatchAndSettle(store, appStarted());

    expect(listEvents()).toEqual([]);
  });

  test('the next sign-in of the same user recreates the events in the chosen calendar', async () => {
    const { store, listEvents } = await createSyncedPhone({ calendarId: 'personal' });
    await dispatchAndSettle(store, signOut());

    await dispatchAndSettle(store, signedIn({ token: 'second-token', account: buildAccount() }));

    expect(listEvents()).toMatchObject([{ calendarId: 'personal' }]);
  });

  test('a revoked token cancels local reminders and keeps events', async () => {
    const { store, listEvents, listScheduledReminders } = await createSyncedPhone({ meetings });

    await dispatchAndSettle(store, expireSession());

    expect(listEvents()).toHaveLength(1);
    expect(listScheduledReminders()).toEqual([]);
  });

  test('another user inherits neither the events nor the calendar of an expired session', async () => {
    const { store, listEvents } = await createSyncedPhone();
    await dispatchAndSettle(store, expireSession());

    const account = buildAccount({ user: { id: 'user-2' } });
    await dispatchAndSettle(store, signedIn({ token: 'second-token', account }));

    expect(listEvents()).toEqual([]);
  });
});

describe('the events of a removed member', () => {
  let phone;

  beforeEach(async () => {
    phone = await createSyncedPhone();
    await dispatchAndSettle(phone.store, expireSession());
  });

  function signInWithoutPanel(email) {
    mockApi.onPost('/auth/login').reply(403, { code: 'no_panel' });
    return runAndSettle(() => phone.store.dispatch(signIn({ email, password: 'password' })).catch(noop));
  }

  test('are removed at the sign-in to a remaining panel', async () => {
    mockMeetings([]);

    await signInAs(phone.store, buildAccount({ panel: { id: 'panel-2' } }));

    expect(phone.listEvents()).toEqual([]);
  });

  test('are removed when the sign-in of that account returns no_panel', async () => {
    await signInWithoutPanel(' Olga@Example.com ');

    expect(phone.listEvents()).toEqual([]);
  });

  test('stay when the sign-in of another account returns no_panel', async () => {
    await signInWithoutPanel('marek@example.com');

    expect(phone.listEvents()).toHaveLength(1);
  });

  test('can be removed on the sign-in screen without a password', async () => {
    await renderScreen(SignInScreen, { account: null, services: phone.services });

    await pressButton(/Remove Kwitek meetings/);

    expect(phone.listEvents()).toEqual([]);
    expect(screen.queryByText(/Remove Kwitek meetings/)).toBeNull();
  });
});
