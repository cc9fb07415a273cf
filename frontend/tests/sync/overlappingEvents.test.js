import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useOverlappingDeviceEvents } from '../../src/hooks/meetings/useOverlappingDeviceEvents';
import { mockApi } from '../helpers/mockApi';
import { renderComponent } from '../helpers/renderScreen';
import { buildDeviceEvent, buildMeeting, createSyncServices } from './syncFixtures';

function OverlapCount() {
  const { id, startAt, endAt } = buildMeeting();
  const events = useOverlappingDeviceEvents([{ startAt, endAt }], [id]);
  return <Text>{events.length} overlapping</Text>;
}

// A successful sync would delete the marked events of these tests.
beforeEach(() => {
  mockApi.onGet('/me/meetings').networkError();
});

test.each([
  [1, 'an event that starts earlier', { startDate: '2027-01-13T13:00:00.000Z' }],
  [1, 'the copy of another meeting', { notes: '[kwitek:user-1:meeting-2:1]' }],
  [0, 'the copy of an excluded meeting', { notes: '[kwitek:user-1:meeting-1:1]' }],
  [0, "another user's meeting in a shared calendar", { notes: '[kwitek:user-2:meeting-2:1]' }],
  [0, 'an adjacent event', { startDate: '2027-01-13T15:00:00.000Z', endDate: '2027-01-13T16:00:00.000Z' }],
  [0, 'an all-day event', { allDay: true }],
  [0, 'an event marked as free', { availability: 'free' }],
  [0, 'an event of a subscribed calendar', { calendarId: 'holidays' }],
])('counts %i overlaps for %s', async (expectedCount, description, fields) => {
  const services = createSyncServices({ platform: 'android' });
  services.deviceCalendar.addEvent(buildDeviceEvent(fields));

  await renderComponent(<OverlapCount />, { services });

  expect(screen.getByText(`${expectedCount} overlapping`)).toBeOnTheScreen();
});

test('does not ask for calendar permission', async () => {
  const services = createSyncServices({ permission: 'undetermined' });

  await renderComponent(<OverlapCount />, { services });

  expect(services.deviceCalendar.getState().permission).toBe('undetermined');
});
