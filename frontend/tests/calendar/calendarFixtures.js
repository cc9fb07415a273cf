import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import CalendarScreen from '../../src/screens/calendar/CalendarScreen';
import { advanceTime } from '../helpers/deviceEvents';
import { pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

/** `start` and `end` are local times, such as `2027-01-12T10:00`. */
function buildItem(start, end, fields) {
  return {
    id: randomUUID(),
    startAt: new Date(start).toISOString(),
    endAt: end && new Date(end).toISOString(),
    projectId: 'project-1',
    projectName: 'Website',
    number: null,
    isDone: false,
    seriesId: null,
    rsvpStatus: null,
    ...fields,
  };
}

export function buildMeetingItem(start, end, fields) {
  return buildItem(start, end, { type: 'meeting', title: 'Weekly review', ...fields });
}

export function buildTicketItem(dueAt, fields) {
  return buildItem(dueAt, null, { type: 'ticket', title: 'Checkout button', number: 42, ...fields });
}

export function buildGoalItem(deadline, fields) {
  return buildItem(deadline, null, { type: 'goal', title: 'Content freeze', ...fields });
}

export function mockCalendarItems(items) {
  mockApi.onGet('/calendar').reply(({ params: { from, to } }) => {
    return [200, buildPage(items.filter(({ startAt, endAt }) => startAt < to && (endAt ?? startAt) >= from))];
  });
}

export function renderCalendar(items, options) {
  mockCalendarItems(items);
  return renderScreen(CalendarScreen, options);
}

export function renderCalendarWithServerError() {
  mockApi.onGet('/calendar').reply(503, { code: 'service_unavailable' });
  return renderScreen(CalendarScreen);
}

export function selectView(name) {
  return pressControl('radio', name);
}

/** Finds the control by label, because a role query with a name is slow on a grid of this size. */
export async function pressByLabel(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function pressRetry() {
  fireEvent.press(screen.getByText('Retry'));
  await advanceTime();
}
