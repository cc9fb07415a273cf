import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import ProposalTray from '../../src/components/meetings/ProposalTray';
import ProjectMenu from '../../src/components/projects/ProjectMenu';
import ProposalDetailScreen from '../../src/screens/meetings/ProposalDetailScreen';
import ProposalEditorScreen from '../../src/screens/meetings/ProposalEditorScreen';
import ProposalsScreen from '../../src/screens/meetings/ProposalsScreen';
import { buildMeetingItem, mockCalendarItems } from '../calendar/calendarFixtures';
import { emitSocketEvent } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildPage, buildProject } from '../helpers/records';
import { getCurrentRoute, renderComponent, renderScreen } from '../helpers/renderScreen';
import { mockMeeting, SYNCED_ATTENDANCE } from './meetingFixtures';

const PAST_TIME = '2027-01-11T09:00:00.000Z';
const PROPOSAL = {
  id: 'proposal-1',
  status: 'open',
  title: 'Spring campaign',
  projectId: 'project-1',
  projectName: 'Website',
  proposerId: 'user-9',
  proposer: { id: 'user-9', name: 'Anna Kowalska' },
  meetingId: null,
  ticketId: null,
  startTimes: ['2027-01-13T09:00:00.000Z', '2027-01-14T13:30:00.000Z'],
  durationMinutes: 30,
  conflicts: [],
};

function renderList(fields, options) {
  mockApi.onGet('/meeting-proposals').reply(200, buildPage([{ ...PROPOSAL, ...fields }]));
  return renderScreen(ProposalsScreen, options);
}

function renderProposalEditor(params) {
  mockApi.onGet('/projects/project-1').reply(200, buildProject());
  mockApi
    .onGet('/projects')
    .reply(200, buildPage([buildProject(), buildProject({ id: 'project-2', name: 'Shop' })]));
  return renderScreen(ProposalEditorScreen, { role: 'client', params });
}

test('names the overlapping meeting and device event of each time', async () => {
  const services = createFakeServices();
  services.deviceCalendar.setPermission('granted');
  services.deviceCalendar.addEvent({
    title: 'Dentist',
    startDate: '2027-01-14T13:45:00.000Z',
    endDate: '2027-01-14T15:00:00.000Z',
  });
  const conflict = {
    meetingId: 'meeting-2',
    title: 'Weekly review',
    startAt: '2027-01-13T08:30:00.000Z',
    endAt: '2027-01-13T09:30:00.000Z',
  };

  await renderList({ conflicts: [conflict] }, { services });

  expect(screen.getByText('You have “Weekly review”')).toBeOnTheScreen();
  expect(screen.getByText('You have “Dentist”')).toBeOnTheScreen();
});

test('offers only the future times', async () => {
  await renderList({ startTimes: [PAST_TIME, PROPOSAL.startTimes[1]] });

  expect(screen.getByRole('button', { name: /^Book/ })).toHaveAccessibleName('Book: Thu 14 Jan, 14:30');
});

test('hides a cached proposal whose times have all passed', async () => {
  await renderList({ startTimes: [PAST_TIME] });

  expect(screen.getByText('Nothing left to agree on')).toBeOnTheScreen();
});

test.each([
  ['Booked: Tomorrow, 10:00', 200, { id: 'meeting-1', startAt: PROPOSAL.startTimes[0] }],
  ['One of these times has already been booked', 409, { code: 'proposal_ended', reason: 'accepted' }],
])("reports the server's result of an acceptance: %s", async (expectedText, status, body) => {
  mockApi.onPost('/meeting-proposals/proposal-1/accept').reply(status, body);
  await renderList();

  await pressButton('Book: Thu 14 Jan, 14:30');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the tray shows four proposals as one row that opens their list', async () => {
  mockApi
    .onGet('/meeting-proposals')
    .reply(200, buildPage(range(4).map((index) => ({ ...PROPOSAL, id: `proposal-${index}` }))));
  await renderComponent(<ProposalTray />, { routes: { Proposals: ProposalsScreen } });
  expect(screen.queryByText('Spring campaign')).toBeNull();

  await pressButton(/Times to agree on/);

  expect(screen.getAllByText('Spring campaign')).toHaveLength(4);
});

test('a booked proposal names who booked it, and opens its meeting', async () => {
  const outcome = { status: 'accepted', endedBy: { name: 'Marek Nowak' }, bookedMeetingId: 'meeting-1' };
  mockApi.onGet('/meeting-proposals/proposal-1').reply(200, { ...PROPOSAL, ...outcome });
  await renderScreen(ProposalDetailScreen, { params: { proposalId: PROPOSAL.id } });
  expect(screen.getByText('Marek Nowak booked a time.')).toBeOnTheScreen();

  await pressButton('Open the meeting');

  expect(getCurrentRoute()).toMatchObject({ name: 'MeetingDetail', params: { meetingId: 'meeting-1' } });
});

test("the form warns of the proposer's own meeting", async () => {
  mockCalendarItems([buildMeetingItem('2027-01-13T10:00', '2027-01-13T11:00', { isMine: true })]);

  await renderProposalEditor({ projectId: 'project-1' });

  expect(await screen.findByText('You have “Weekly review”')).toBeOnTheScreen();
});

test("a client asks for a call from a project's menu", async () => {
  const routes = { ProposalEditor: ProposalEditorScreen };
  await renderComponent(<ProjectMenu project={buildProject()} />, { role: 'client', routes });

  await pressButton('More actions');
  await pressButton('Ask for a call');

  expect(getCurrentRoute()).toMatchObject({ name: 'ProposalEditor', params: { projectId: 'project-1' } });
});

test('a client of several projects must choose one', async () => {
  await renderProposalEditor({});
  await enterText('What about?', 'Spring campaign');
  await pressButton('Send');
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();

  await pressButton(/Choose a project/);
  await pressControl('radio', 'Shop');
  await pressButton('Send');

  expect(listRequests('POST', '/meeting-proposals')).toMatchObject([
    { body: { projectId: 'project-2', startTimes: ['2027-01-13T09:00:00.000Z'], timeZone: 'Europe/Warsaw' } },
  ]);
});

test('asks for the call without a ticket that was deleted while the form was open', async () => {
  const refusal = { code: 'invalid_input', fields: { ticketId: { code: 'unavailable' } } };
  mockApi.onPost('/meeting-proposals').replyOnce(400, refusal);
  mockApi.onPost('/meeting-proposals').reply(201, PROPOSAL);
  await renderProposalEditor({ projectId: 'project-1', ticketId: 'ticket-1', title: PROPOSAL.title });

  await pressButton('Send');

  expect(listRequests('POST', '/meeting-proposals').map(({ body }) => body.ticketId)).toEqual([
    'ticket-1',
    null,
  ]);
  expect(screen.getByText('Proposal sent')).toBeOnTheScreen();
});

test('a change after a lost response replaces the stored proposal', async () => {
  mockApi.onPost('/meeting-proposals').replyOnce(500, { code: 'internal_error' });
  mockApi.onPost('/meeting-proposals').reply(201, PROPOSAL);
  mockApi.onDelete('/meeting-proposals/proposal-1').reply(204);
  await renderProposalEditor({ projectId: 'project-1', title: PROPOSAL.title });
  await pressButton('Send');

  await enterText('What about?', 'Summer campaign');
  await pressButton('Send');

  const keys = listRequests('POST', '/meeting-proposals').map(({ body }) => body.idempotencyKey);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, false]);
  expect(listRequests('DELETE', '/meeting-proposals/proposal-1')).toHaveLength(1);
});

test('says why no time can be suggested after the meeting has moved', async () => {
  mockMeeting({ attendance: { ...SYNCED_ATTENDANCE, rsvpStatus: 'declined' } });
  await renderProposalEditor({ meetingId: 'meeting-1' });
  mockMeeting({ startAt: '2027-01-13T10:00:00.000Z' });

  await emitSocketEvent('resource.changed', { resource: 'meeting', id: 'meeting-1' });

  expect(screen.getByText(/^This meeting has changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps the form of a call whose project is archived, and says so', async () => {
  await renderProposalEditor({ projectId: 'project-1', title: PROPOSAL.title });
  mockApi.onGet('/projects').reply(200, buildPage([]));
  mockApi.onGet('/projects/project-1').reply(200, buildProject({ archived: true }));

  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

  expect(screen.getByText('This project is archived and read-only')).toBeOnTheScreen();
  expect(screen.getByLabelText('What about?')).toHaveDisplayValue(PROPOSAL.title);
});

test('offers the only remaining project after the chosen one is deleted', async () => {
  await renderProposalEditor({});
  await pressButton(/Choose a project/);
  await pressControl('radio', 'Shop');
  mockApi.onGet('/projects').reply(200, buildPage([buildProject()]));

  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-2' });
  await pressButton(/Project/);

  expect(screen.getByRole('radio', { name: 'Website' })).not.toBeChecked();
});

test("replaces the form when the client's last project is deleted", async () => {
  await renderProposalEditor({});
  mockApi.onGet('/projects').reply(200, buildPage([]));

  await emitSocketEvent('resource.changed', { resource: 'project', id: 'project-1' });

  expect(screen.getByText(/project is gone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});
