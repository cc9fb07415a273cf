import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { useActiveTarget } from '../../src/hooks/notifications/useActiveTarget';
import { useUnreadCount } from '../../src/hooks/notifications/useUnreadCount';
import { navigationRef } from '../../src/utils/navigationRef';
import { advanceTime, emitSocketEvent, runAndSettle, setAppState } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildNotification } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { signOutUser } from '../helpers/sessionSteps';
import { mockNotifications } from './notificationFixtures';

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
});

describe('screen being read', () => {
  function TicketScreen() {
    useUnreadCount();
    useActiveTarget('ticket-1');
    return null;
  }

  async function receiveNotification(fields) {
    const notification = buildNotification(fields);
    mockNotifications([notification]);
    await emitSocketEvent('notification.new', notification);
    await advanceTime();
  }

  function listReadTargetIds() {
    return listRequests('POST', '/notifications/read-all').map(({ body }) => body.targetId);
  }

  test('marks its notifications read when it opens', async () => {
    mockNotifications([buildNotification()]);

    await renderScreen(TicketScreen, { services });

    expect(listReadTargetIds()).toContain('ticket-1');
  });

  describe('when a notification arrives', () => {
    beforeEach(async () => {
      await renderScreen(TicketScreen, { services });
      mockApi.resetHistory();
    });

    test('marks a notification of its ticket read, without a banner', async () => {
      await receiveNotification();

      expect(listBanners()).toEqual([]);
      expect(listReadTargetIds()).toEqual(['ticket-1']);
    });

    test('shows the banner of another ticket and marks nothing read', async () => {
      await receiveNotification({ targetId: 'ticket-2' });

      expect(listBanners()).toHaveLength(1);
      expect(listReadTargetIds()).toEqual([]);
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
