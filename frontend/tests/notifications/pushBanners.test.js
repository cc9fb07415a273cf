import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { useActiveTarget } from '../../src/hooks/useActiveTarget';
import { useUnreadCount } from '../../src/hooks/useUnreadCount';
import { navigationRef } from '../../src/navigation/navigationRef';
import { advanceTime, emitSocketEvent, openSocket, runAndSettle, setAppState } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildNotification, buildPage } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { signInAs, signOutUser } from '../helpers/sessionSteps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function startApp(options) {
  return renderComponent(null, { services, ...options });
}

function listBanners() {
  return services.localNotifications.getState().presented;
}

function emitPush(notification) {
  return runAndSettle(() =>
    services.pushService.emitReceive({ title: notification.text, data: notification }),
  );
}

async function reconnectSocket() {
  await setAppState('background');
  await setAppState('active');
  await openSocket();
}

describe('registration', () => {
  test('asks for permission after the first sign-in and not before', async () => {
    const { store } = await startApp({ account: null });
    expect(services.pushService.getPermissionStatus()).toBe('undetermined');

    await signInAs(store, buildAccount());

    expect(services.pushService.getPermissionStatus()).toBe('granted');
  });

  test('asks once on Android, which reports a denial before the prompt and allows a second one', async () => {
    const permission = { status: 'denied', granted: false, canAskAgain: true };
    jest.spyOn(services.pushService, 'getPermission').mockResolvedValue(permission);
    const requestPermission = jest
      .spyOn(services.pushService, 'requestPermission')
      .mockResolvedValue(permission);
    const { restartApp } = await startApp();

    await restartApp();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('sends the push token once per sign-in', async () => {
    await startApp();

    await openSocket();
    await reconnectSocket();

    expect(listRequests('PUT', '/me/push-token')).toMatchObject([
      { body: { token: services.pushService.token } },
    ]);
  });

  test('sends the push token again after a failure', async () => {
    mockApi.onPut('/me/push-token').networkErrorOnce();
    await startApp();

    await openSocket();
    await reconnectSocket();

    expect(listRequests('PUT', '/me/push-token')).toHaveLength(2);
  });

  test('sends nothing when the device has no push token', async () => {
    services.pushService.register = async () => null;
    await startApp();

    await openSocket();

    expect(listRequests('PUT', '/me/push-token')).toEqual([]);
  });
});

describe('banner', () => {
  test('shows once for a notification that arrives on the socket and as a push', async () => {
    const notification = buildNotification({ preview: 'Works now' });
    await startApp();

    await emitSocketEvent('notification.new', notification);
    await emitPush(notification);

    expect(listBanners()).toMatchObject([
      { title: notification.text, body: 'Works now', data: { targetId: 'ticket-1' } },
    ]);
  });

  test('shows for a push alone', async () => {
    await startApp();

    await emitPush(buildNotification());

    expect(listBanners()).toHaveLength(1);
  });

  test('does not show after sign-out', async () => {
    const { store } = await startApp();
    await signOutUser(store);

    await emitPush(buildNotification());

    expect(listBanners()).toEqual([]);
  });

  test('shows for a meeting reminder only if the phone holds no reminder of its own', async () => {
    const params = { startAt: '2027-01-12T15:00:00.000Z', reminderMinutes: 15 };
    const attendance = { rsvpStatus: null, reminderMinutes: 15, syncToDevice: false };
    const meeting = {
      id: 'known-meeting',
      title: 'Demo',
      endAt: '2027-01-12T16:00:00.000Z',
      attendance,
      ...params,
    };
    mockApi
      .onGet('/me/meetings')
      .reply(200, { ...buildPage([meeting]), windowStart: '2026-12-13T10:00:00Z' });
    await startApp();

    for (const targetId of ['known-meeting', 'unknown-meeting']) {
      await emitPush(buildNotification({ type: 'meeting', template: 'meeting_reminder', targetId, params }));
    }

    expect(listBanners()).toMatchObject([{ data: { targetId: 'unknown-meeting' } }]);
  });
});

describe('screen being read', () => {
  function TicketScreen() {
    useUnreadCount();
    useActiveTarget('ticket-1');
    return null;
  }

  function mockUnreadNotification(notification) {
    mockApi.onGet('/notifications').reply(200, { ...buildPage([notification]), unreadCount: 1 });
  }

  async function receiveNotification(fields) {
    const notification = buildNotification(fields);
    mockUnreadNotification(notification);
    await emitSocketEvent('notification.new', notification);
    await advanceTime();
  }

  function listReadTargetIds() {
    return listRequests('POST', '/notifications/read-all').map(({ body }) => body.targetId);
  }

  test('marks its notifications read when it opens', async () => {
    mockUnreadNotification(buildNotification());

    await renderScreen(TicketScreen, { services });

    expect(listReadTargetIds()).toContain('ticket-1');
  });

  describe('when a notification arrives', () => {
    beforeEach(async () => {
      await renderScreen(TicketScreen, { services });
      mockApi.resetHistory();
    });

    test('marks its own read, without a banner', async () => {
      await receiveNotification();

      expect(listBanners()).toEqual([]);
      expect(listReadTargetIds()).toEqual(['ticket-1']);
    });

    test('shows the banner of another ticket', async () => {
      await receiveNotification({ targetId: 'ticket-2' });

      expect(listBanners()).toHaveLength(1);
    });

    test.each([
      ['another screen covers it', () => runAndSettle(() => navigationRef.navigate('Profile'))],
      ['the app is in the background', () => setAppState('background')],
    ])('shows the banner and marks nothing read while %s', async (description, hideScreen) => {
      await hideScreen();

      await receiveNotification();

      expect(listBanners()).toHaveLength(1);
      expect(listReadTargetIds()).toEqual([]);
    });
  });
});
