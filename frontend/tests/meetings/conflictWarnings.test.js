import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { advanceTime } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import {
  MAREK,
  mockMeeting,
  OLGA,
  pickDateTime,
  renderEditor,
  renderMeetingEditor,
  selectOption,
  SERIES_FIELDS,
} from './meetingFixtures';

const START_AT = '2027-01-13T09:00:00.000Z';
const CONFLICT = {
  meetingId: 'meeting-2',
  title: 'Shop demo',
  startAt: '2027-01-13T09:30:00.000Z',
  endAt: '2027-01-13T10:30:00.000Z',
};

function mockConflict(fields) {
  mockApi.onGet('/meetings/conflicts').reply(200, buildPage([{ ...CONFLICT, ...fields }]));
}

function renderWithDeviceEvents(events, params = { startAt: START_AT }) {
  const services = createFakeServices();
  services.deviceCalendar.setPermission('granted');
  events.forEach((event) => services.deviceCalendar.addEvent(event));
  return renderEditor(params, { services });
}

test.each([
  ['Marek Nowak has another meeting at 10:30', { user: MAREK }],
  ['You have “Shop demo” at 10:30', { user: OLGA }],
  ['You have “Shop demo” at 23:00 (12 Jan)', { user: OLGA, startAt: '2027-01-12T22:00:00.000Z' }],
])('warns: %s', async (expectedWarning, fields) => {
  mockConflict(fields);

  await renderEditor({ startAt: START_AT });

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('saves despite a conflict', async () => {
  mockConflict({ user: OLGA });
  await renderEditor({ startAt: START_AT });
  await enterText('Title', 'Kickoff');

  await pressButton('Save');

  expect(listRequests('POST', '/meetings')).toHaveLength(1);
});

test('excludes the edited meeting from the conflicts', async () => {
  await renderMeetingEditor();

  expect(listRequests('GET', '/meetings/conflicts')[0].params).toMatchObject({
    excludeId: 'meeting-1',
    participantIds: 'user-marek,user-1',
  });
});

test.each([
  ['Dentist', 'Your device calendar has “Dentist” at 10:30'],
  ['', 'Your device calendar has an event at 10:30'],
])('warns of a device event with the title "%s"', async (title, expectedWarning) => {
  await renderWithDeviceEvents([{ title, startDate: CONFLICT.startAt, endDate: CONFLICT.endAt }]);

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test.each([
  [1, 'attends', [MAREK.id, OLGA.id]],
  [0, 'does not attend', [MAREK.id]],
])(
  'shows %i device warnings for a meeting that the user %s',
  async (expectedCount, description, participantIds) => {
    const event = { title: 'Dentist', startDate: CONFLICT.startAt, endDate: CONFLICT.endAt };
    mockMeeting({ participantIds });

    await renderWithDeviceEvents([event], { meetingId: 'meeting-1' });
    await advanceTime();

    expect(screen.queryAllByText(/Dentist/)).toHaveLength(expectedCount);
  },
);

describe('a new series', () => {
  const intervals = [
    { startAt: START_AT, endAt: '2027-01-13T10:00:00.000Z' },
    { startAt: '2027-01-20T09:00:00.000Z', endAt: '2027-01-20T10:00:00.000Z' },
    { startAt: '2027-01-27T09:00:00.000Z', endAt: '2027-01-27T10:00:00.000Z' },
    { startAt: '2027-02-03T09:00:00.000Z', endAt: '2027-02-03T10:00:00.000Z' },
  ];

  function mockSeriesConflicts(conflicts) {
    mockApi
      .onGet('/meetings/conflicts')
      .reply(({ params }) => [200, params.frequency ? { ...buildPage(conflicts), intervals } : buildPage()]);
  }

  function getLastRequestParams() {
    return listRequests('GET', '/meetings/conflicts').at(-1).params;
  }

  test('is checked with its recurrence and time zone', async () => {
    await renderEditor({ startAt: START_AT });

    await selectOption('Repeat', 'Weekly');

    expect(getLastRequestParams()).toMatchObject({
      frequency: 'weekly',
      occurrenceCount: '4',
      timeZone: 'Europe/Warsaw',
    });
  });

  test('is checked as one meeting while its number of meetings is invalid', async () => {
    await renderEditor({ startAt: START_AT });
    await selectOption('Repeat', 'Weekly');

    await enterText('Number of meetings', '1');

    expect(getLastRequestParams()).not.toHaveProperty('frequency');
  });

  test("names a participant's first overlap and counts the others", async () => {
    mockSeriesConflicts(intervals.slice(1).map((interval) => ({ ...CONFLICT, ...interval, user: MAREK })));
    await renderEditor({ startAt: START_AT });

    await selectOption('Repeat', 'Weekly');

    expect(
      await screen.findByText('Marek Nowak has another meeting at 10:00 (20 Jan) and 2 more overlaps'),
    ).toBeOnTheScreen();
  });

  test('warns only of the device events that overlap an occurrence', async () => {
    mockSeriesConflicts([]);
    await renderWithDeviceEvents([
      { title: 'Breakfast', startDate: '2027-01-20T08:00:00.000Z', endDate: intervals[1].startAt },
      { title: 'Lunch', startDate: intervals[1].endAt, endDate: '2027-01-20T11:00:00.000Z' },
      { title: 'Gym', startDate: '2027-01-21T09:30:00.000Z', endDate: '2027-01-21T10:30:00.000Z' },
      { title: 'Dentist', startDate: '2027-01-27T09:30:00.000Z', endDate: '2027-01-27T10:30:00.000Z' },
    ]);

    await selectOption('Repeat', 'Weekly');

    expect(await screen.findByText('Your device calendar has “Dentist” at 10:30 (27 Jan)')).toBeOnTheScreen();
  });
});

test('warns of the overlaps of the following meetings when a series is moved', async () => {
  const conflict = {
    ...CONFLICT,
    user: MAREK,
    startAt: '2027-01-20T11:00:00.000Z',
    endAt: '2027-01-20T12:00:00.000Z',
  };
  mockApi
    .onGet('/meetings/conflicts')
    .reply(({ params }) => [200, buildPage(params.scope === 'following' ? [conflict] : [])]);
  const { services } = await renderMeetingEditor(SERIES_FIELDS);

  await pickDateTime(services, /^Starts, time/, '2027-01-13T12:00');

  expect(await screen.findByText('Marek Nowak has another meeting at 12:00 (20 Jan)')).toBeOnTheScreen();
  expect(screen.getByText('If you also change the following meetings:')).toBeOnTheScreen();
});
