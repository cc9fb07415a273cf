import { screen } from '@testing-library/react-native';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { isJoinTime } from '../../src/utils/meetings/meetings';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';
import {
  buildMeeting,
  MAREK,
  PAST_INTERVAL,
  renderDetail,
  selectOption,
  SYNCED_ATTENDANCE,
} from './meetingFixtures';

test.each([
  ['08:44', false],
  ['08:45', true],
  ['10:29', true],
  ['10:30', false],
])('isJoinTime at %s is %s for a meeting from 09:00 to 10:30', (time, expectedResult) => {
  expect(isJoinTime(buildMeeting(), new Date(`2027-01-13T${time}Z`))).toBe(expectedResult);
});

test.each([
  ['the user declined', { attendance: { ...SYNCED_ATTENDANCE, rsvpStatus: 'declined' } }],
  ['the meeting has ended', PAST_INTERVAL],
])('hides Join call when %s', async (description, fields) => {
  await renderDetail({ callUrl: 'https://meet.example.com/review', ...fields });

  expect(screen.getByText('Weekly review')).toBeOnTheScreen();
  expect(screen.queryByText('Join call')).toBeNull();
});

test('an ended meeting can be edited but not cancelled', async () => {
  await renderDetail(PAST_INTERVAL);

  await pressButton('More actions');

  expect(screen.getByText('Edit meeting')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel meeting')).toBeNull();
});

test.each([
  [2, 'a staff participant', PAST_INTERVAL, 'team'],
  [0, 'another team member', { ...PAST_INTERVAL, participantIds: [MAREK.id] }, 'team'],
  [0, 'a client', PAST_INTERVAL, 'client'],
  [0, 'an admin before the end', {}, 'admin'],
])('offers %i follow-up actions to %s', async (expectedCount, description, fields, role) => {
  await renderDetail(fields, { role });

  expect(screen.queryAllByText(/^(Write a summary|Add a follow-up ticket)$/)).toHaveLength(expectedCount);
});

test("asks for the follow-up ticket's project if the meeting has none", async () => {
  mockApi.onGet('/projects').reply(200, buildPage([buildProject()]));
  await renderDetail({ ...PAST_INTERVAL, projectId: null, projectName: null });

  await selectOption('Add a follow-up ticket', 'Website');

  expect(getCurrentRoute()).toMatchObject({
    name: 'TicketEditor',
    params: { projectId: 'project-1', meetingId: 'meeting-1' },
  });
});

test('omits meetingId from the next submit after the meeting became unavailable', async () => {
  const fields = { meetingId: { code: 'unavailable' } };
  mockApi.onGet('/projects/project-1').reply(200, buildProject());
  mockApi.onPost('/tickets').reply(400, { code: 'invalid_input', reason: 'source_meeting', fields });
  await renderScreen(TicketEditorScreen, { params: { projectId: 'project-1', meetingId: 'meeting-1' } });
  await enterText('Title', 'Send the offer');
  await pressButton('Create ticket');

  await pressButton('Create ticket');

  expect(listRequests('POST', '/tickets').map(({ body }) => body.meetingId)).toEqual([
    'meeting-1',
    undefined,
  ]);
});
