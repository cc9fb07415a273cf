import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { HOUR_HEIGHT } from '../../src/constants/weekGrid';
import { getCurrentRoute } from '../helpers/renderScreen';
import {
  buildGoalItem,
  buildMeetingItem,
  buildTicketItem,
  mockCalendarItems,
  pressByLabel,
  pressRetry,
  renderCalendar,
  renderCalendarWithServerError,
  selectView,
} from './calendarFixtures';

async function renderWeek(items, options) {
  await renderCalendar(items, options);
  await selectView('Week');
}

function buildSimultaneousMeetings(titles) {
  return titles.map((title) =>
    buildMeetingItem('2027-01-14T10:00', '2027-01-14T11:00', { id: title, title }),
  );
}

test('draws overlapping meetings side by side', async () => {
  await renderWeek(buildSimultaneousMeetings(['Demo', 'Retro']));

  expect(screen.getByLabelText(/^Demo/)).toHaveStyle({ left: '0%', width: '50%' });
  expect(screen.getByLabelText(/^Retro/)).toHaveStyle({ left: '50%', width: '50%' });
});

test('opens a meeting', async () => {
  await renderWeek(buildSimultaneousMeetings(['Demo', 'Retro']));

  await pressByLabel('Retro, Thursday, 14 January · 10:00 – 11:00');

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingDetail', params: { meetingId: 'Retro' } });
});

test("opens the day's list from a block that is too narrow to tap precisely", async () => {
  await renderWeek(buildSimultaneousMeetings(['Demo', 'Retro', 'Kickoff']));

  await pressByLabel(/^Retro/);

  expect(screen.getAllByText('Meeting · Website')).toHaveLength(3);
});

test('keeps only the accessible name of a block among four simultaneous meetings', async () => {
  await renderWeek(buildSimultaneousMeetings(['Demo', 'Retro', 'Kickoff', 'Audit']));

  expect(screen.getByLabelText(/^Audit/)).toBeOnTheScreen();
  expect(screen.queryByText('Audit')).toBeNull();
});

test("opens a day's only deadline", async () => {
  await renderWeek([buildTicketItem('2027-01-15T15:00', { id: 'ticket-1' })]);

  await pressByLabel('#42 Checkout button, due Friday, 15 January');

  expect(getCurrentRoute()).toMatchObject({ name: 'TicketDetail', params: { ticketId: 'ticket-1' } });
});

test('lists the deadlines of a day that has several', async () => {
  await renderWeek([buildTicketItem('2027-01-15T15:00'), buildGoalItem('2027-01-15T18:00')]);

  await pressByLabel('Deadlines, Friday, 15 January');

  expect(screen.getByText('#42 Checkout button')).toBeOnTheScreen();
  expect(screen.getByText('Content freeze')).toBeOnTheScreen();
});

test('plans a meeting in an empty slot', async () => {
  await renderWeek([]);

  await pressByLabel('Plan a meeting: Wednesday, 13 January, 14:00');

  expect(getCurrentRoute()).toMatchObject({
    name: 'MeetingEditor',
    params: { startAt: '2027-01-13T13:00:00.000Z' },
  });
});

test('plans a meeting from the list of a day that already has one', async () => {
  await renderWeek(buildSimultaneousMeetings(['Demo']));
  await pressByLabel('Thursday, 14 January, 1 meeting');

  await pressByLabel('Plan a meeting');

  expect(getCurrentRoute()).toMatchObject({
    name: 'MeetingEditor',
    params: { startAt: '2027-01-14T09:00:00.000Z' },
  });
});

test('offers a client no slots', async () => {
  await renderWeek([], { role: 'client' });

  expect(screen.queryByLabelText(/^Plan a meeting/)).toBeNull();
});

test('draws the current time in the current week', async () => {
  await renderWeek([]);

  expect(screen.getByLabelText('Now, 11:00')).toBeOnTheScreen();
});

test('draws no current time in another week', async () => {
  await renderWeek([]);

  await pressByLabel('Next week');

  expect(screen.queryByLabelText(/^Now/)).toBeNull();
});

test("shows the next week's meetings", async () => {
  await renderWeek([buildMeetingItem('2027-01-20T10:00', '2027-01-20T11:00')]);

  await pressByLabel('Next week');

  expect(screen.getByLabelText(/^Weekly review, Wednesday, 20 January/)).toBeOnTheScreen();
});

test.each([
  ["today's next meeting", ['2027-01-12T06', '2027-01-12T20', '2027-01-14T10'], 19.5],
  ["today's ended meeting", ['2027-01-12T06', '2027-01-14T20'], 5.5],
  ["the week's next meeting on a free day", ['2027-01-11T06', '2027-01-14T20'], 19.5],
  ['working hours in an empty week', [], 8.5],
])('opens on %s', async (description, startHours, expectedHour) => {
  await renderWeek(startHours.map((hour) => buildMeetingItem(`${hour}:00`, `${hour}:45`)));

  fireEvent(screen.getByLabelText(/13 January, 14:00/), 'contentSizeChange');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: expect.closeTo(expectedHour * HOUR_HEIGHT),
    animated: false,
  });
});

test('keeps the scroll offset of the hours in the next week', async () => {
  await renderWeek([]);
  fireEvent.scroll(screen.getByLabelText(/13 January, 14:00/), {
    nativeEvent: { contentOffset: { y: 700 } },
  });

  await pressByLabel('Next week');
  fireEvent(screen.getByLabelText(/20 January, 14:00/), 'contentSizeChange');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 700, animated: false });
});

describe('after a server error', () => {
  beforeEach(async () => {
    await renderCalendarWithServerError();
    await selectView('Week');
  });

  test('loads the week on Retry', async () => {
    mockCalendarItems(buildSimultaneousMeetings(['Demo']));

    await pressRetry();

    expect(screen.getByText('Demo')).toBeOnTheScreen();
  });

  test("shows the error in a day's sheet, instead of an empty day", async () => {
    await pressByLabel('Thursday, 14 January');

    const sheet = screen.getAllByLabelText('Thursday, 14 January').at(-1);
    expect(within(sheet).getByText("Couldn't load this")).toBeOnTheScreen();
  });
});
