import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { MAREK, mockMeeting, OLGA, renderEditor } from './meetingFixtures';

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

test.each([
  ['Marek Nowak has another meeting at 10:30', { user: MAREK }],
  ['You have “Shop demo” at 10:30', { user: OLGA }],
  ['You have “Shop demo” at 23:00 (Tue 12 Jan)', { user: OLGA, startAt: '2027-01-12T22:00:00.000Z' }],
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
  mockMeeting();

  await renderEditor({ meetingId: 'meeting-1' });

  expect(listRequests('GET', '/meetings/conflicts')[0].params).toMatchObject({
    excludeId: 'meeting-1',
    participantIds: 'user-marek,user-1',
  });
});

test.each([
  ['Dentist', 'Your device calendar has “Dentist” at 10:30'],
  ['', 'Your device calendar has an event at 10:30'],
])('warns of a device event with the title "%s"', async (title, expectedWarning) => {
  const services = createFakeServices();
  services.deviceCalendar.setPermission('granted');
  services.deviceCalendar.addEvent({
    title,
    startDate: CONFLICT.startAt,
    endDate: CONFLICT.endAt,
  });

  await renderEditor({ startAt: START_AT }, { services });

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});
