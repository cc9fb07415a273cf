import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { navigationRef } from '../../src/utils/navigationRef';
import { advanceTime, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildNotification } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { getCurrentRoute } from '../helpers/renderScreen';
import { mockPanelSwitch } from '../helpers/sessionSteps';

async function tapPush(services, fields) {
  await runAndSettle(() => services.pushService.emitOpen({ data: buildNotification(fields) }));
  await advanceTime();
}

describe('a tapped push', () => {
  beforeEach(async () => {
    const { services } = await renderApp();
    await tapPush(services, { id: 'notification-1' });
  });

  test('opens its ticket', () => {
    expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
  });

  test('marks its notification read', () => {
    expect(listRequests('PATCH', '/notifications/notification-1')).toHaveLength(1);
  });
});

test('opens the Notifications tab for a template that the app does not know', async () => {
  const { services } = await renderApp();

  await tapPush(services, { template: 'future_template' });

  expect(getCurrentRoute().name).toBe('Notifications');
});

test('opens the ticket of the push that started the app', async () => {
  const services = createFakeServices();
  services.pushService.onOpen = (handleTap) => {
    handleTap({ data: buildNotification() });
    return noop;
  };

  await renderApp({ services });

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
});

test("switches panel and opens the ticket of a push from the user's other panel", async () => {
  const { services } = await renderApp();
  mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));

  await tapPush(services, { panelId: 'panel-2', targetId: 'ticket-2' });

  expect(listRequests('POST', '/auth/switch-panel')).toMatchObject([{ body: { panelId: 'panel-2' } }]);
  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-2' } });
  expect(listRequests('GET', '/tickets/ticket-2')[0].headers.Authorization).toBe('Bearer token-panel-2');
});

async function tapOtherPanelPushOverChangedForm() {
  const { services } = await renderApp();
  mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));
  await runAndSettle(() => navigationRef.navigate('ProjectEditor'));
  await enterText('Name', 'Unsaved name');
  await tapPush(services, { panelId: 'panel-2', targetId: 'ticket-2' });
}

test('keeps a changed form and its panel when the user declines to discard it for a push', async () => {
  await tapOtherPanelPushOverChangedForm();

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Unsaved name')).toBeOnTheScreen();
  expect(listRequests('POST', '/auth/switch-panel')).toHaveLength(0);
});

test("opens another panel's push once the user has discarded the changed form", async () => {
  await tapOtherPanelPushOverChangedForm();

  await pressButton('Discard');
  await advanceTime();

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-2' } });
});

test('switches panel once for two simultaneous taps', async () => {
  const { services } = await renderApp();
  mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));
  const push = { data: buildNotification({ panelId: 'panel-2' }) };

  await runAndSettle(() => [push, push].forEach((tappedPush) => services.pushService.emitOpen(tappedPush)));

  expect(listRequests('POST', '/auth/switch-panel')).toHaveLength(1);
});

test('stays on the current screen when the panel switch fails', async () => {
  const { services } = await renderApp();
  await setConnectivity('offline');

  await tapPush(services, { panelId: 'panel-2' });

  expect(getCurrentRoute().name).toBe('Projects');
});

test('opens no second copy of the screen that is already showing', async () => {
  const { services } = await renderApp();

  await tapPush(services);
  await tapPush(services);

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'TicketDetail']);
});

test('opens the meeting of a local reminder, which has no notification to mark read', async () => {
  const { services } = await renderApp();

  await tapPush(services, { id: null, type: 'meeting', template: 'meeting_reminder', targetId: 'meeting-1' });

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingDetail', params: { meetingId: 'meeting-1' } });
  expect(mockApi.history.patch).toHaveLength(0);
});
