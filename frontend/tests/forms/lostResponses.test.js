import { screen } from '@testing-library/react-native';
import GoalEditorScreen from '../../src/screens/goals/GoalEditorScreen';
import MeetingEditorScreen from '../../src/screens/meetings/MeetingEditorScreen';
import InviteEditorScreen from '../../src/screens/members/InviteEditorScreen';
import ProjectEditorScreen from '../../src/screens/projects/ProjectEditorScreen';
import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import WorkspacesScreen from '../../src/screens/workspaces/WorkspacesScreen';
import { draftSaved } from '../../src/store/drafts.slice';
import { GOALS_URL } from '../goals/goalFixtures';
import { advanceTime, dispatchAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildProject, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { selectOption } from '../meetings/meetingFixtures';
import { buildInvite } from '../members/memberFixtures';
import { RELEASES_URL } from '../releases/releaseFixtures';
import { addGalleryPhoto, PROJECT_URL } from '../tickets/ticketFixtures';
import { createFakeRecordServer } from './fakeRecordServer';

const TITLE_INPUT = { field: 'title', label: 'Title' };
const NAME_INPUT = { field: 'name', label: 'Name' };
// Both are valid as a title, a name and an e-mail address.
const MISTYPED_TEXT = 'ana@example.com';
const CORRECTED_TEXT = 'anna@example.com';

const FORMS = {
  tickets: {
    Screen: TicketEditorScreen,
    submitLabel: 'Create ticket',
    buildRecord: buildTicket,
    ...TITLE_INPUT,
  },
  meetings: { Screen: MeetingEditorScreen, submitLabel: 'Save', ...TITLE_INPUT },
  goals: { Screen: GoalEditorScreen, creationUrl: GOALS_URL, submitLabel: 'Create goal', ...TITLE_INPUT },
  releases: {
    Screen: ReleaseEditorScreen,
    creationUrl: RELEASES_URL,
    submitLabel: 'Publish release',
    async prepareForm() {
      await pressButton('Add link');
      await enterText('Link 1', 'example.com');
    },
    ...TITLE_INPUT,
  },
  projects: { Screen: ProjectEditorScreen, params: {}, submitLabel: 'Create project', ...NAME_INPUT },
  workspaces: {
    Screen: WorkspacesScreen,
    submitLabel: 'Save',
    prepareForm: () => pressButton('New workspace'),
    ...NAME_INPUT,
  },
  invites: {
    Screen: InviteEditorScreen,
    submitLabel: 'Send invite',
    buildRecord: buildInvite,
    field: 'email',
    label: 'E-mail',
  },
};

/** Submits the create form of `resource`. The server stores the record, but its response is lost. */
async function submitWithoutResponse(resource, { role, prepareForm = FORMS[resource].prepareForm } = {}) {
  const { Screen, params = { projectId: 'project-1' }, label, submitLabel } = FORMS[resource];
  const server = createFakeRecordServer({ resource, ...FORMS[resource] });
  mockApi.onGet(PROJECT_URL).reply(200, buildProject());
  const runtime = await renderScreen(Screen, { params, role });
  await prepareForm?.();
  await enterText(label, MISTYPED_TEXT);
  server.dropNextResponse();
  await pressButton(submitLabel);
  return { ...runtime, records: server.records };
}

describe.each(Object.entries(FORMS))('create form of %s', (resource, { field, label, submitLabel }) => {
  test.each([
    ['is stored', () => {}],
    ['was deleted', (records) => records.pop()],
  ])('ends with one edited record when the first attempt %s', async (description, changeRecords) => {
    const { records } = await submitWithoutResponse(resource);
    changeRecords(records);

    await enterText(label, CORRECTED_TEXT);
    await pressButton(submitLabel);

    expect(records).toMatchObject([{ [field]: CORRECTED_TEXT }]);
    expect(screen.queryByRole('button', { name: submitLabel })).toBeNull();
  });

  test('creates an unedited record again when the first attempt was deleted', async () => {
    const { records } = await submitWithoutResponse(resource);
    records.pop();

    await pressButton(submitLabel);

    expect(records).toMatchObject([{ [field]: MISTYPED_TEXT }]);
  });
});

test("adds a later photo, and keeps another user's changes to the stored ticket", async () => {
  const { records } = await submitWithoutResponse('tickets', { prepareForm: addGalleryPhoto });
  Object.assign(records[0], { priority: 'urgent', photoUrls: ['/media/1', '/media/other'] });

  await addGalleryPhoto();
  await pressButton('Create ticket');

  expect(records).toMatchObject([
    { priority: 'urgent', photoUrls: ['/media/1', '/media/other', '/media/2'] },
  ]);
});

test('applies the later changes that a client may make, and names the others', async () => {
  const { records } = await submitWithoutResponse('tickets', { role: 'client' });

  await enterText('Title', CORRECTED_TEXT);
  await pressControl('radio', 'Urgent');
  await pressButton('Create ticket');

  expect(records).toMatchObject([{ title: CORRECTED_TEXT, priority: 'normal' }]);
  expect(screen.getByText(/too late to change: Priority$/)).toBeOnTheScreen();
});

test('keeps the projects of an older invite into which the first attempt was merged', async () => {
  const { records } = await submitWithoutResponse('invites');
  records[0].projectIds.push('project-older');

  await enterText('E-mail', CORRECTED_TEXT);
  await pressButton('Send invite');

  expect(records).toMatchObject([
    { email: MISTYPED_TEXT, projectIds: ['project-older'] },
    { email: CORRECTED_TEXT, projectIds: [] },
  ]);
});

test('names a later change of the recurrence', async () => {
  await submitWithoutResponse('meetings');

  await selectOption(/^Repeat/, 'Weekly');
  await pressButton('Save');

  expect(screen.getByText(/too late to change: Repeat$/)).toBeOnTheScreen();
});

test('applies an edit of the ticket draft that was made before a restart', async () => {
  const { records, restartApp } = await submitWithoutResponse('tickets');
  await enterText('Title', CORRECTED_TEXT);
  await advanceTime();
  await restartApp();

  await pressButton('Create ticket');

  expect(records).toMatchObject([{ title: CORRECTED_TEXT }]);
});

test('updates the ticket of an unconfirmed draft in the format of 1.0.0', async () => {
  const { records, restartApp, store } = await submitWithoutResponse('tickets');
  const { projectId, ...values } = listRequests('POST', '/tickets')[0].body;
  const { membership } = buildAccount();
  const draft = { ...values, pendingFiles: [] };
  await dispatchAndSettle(store, draftSaved({ membership, draftKey: `ticket:${projectId}`, draft }));
  await restartApp();

  await enterText('Title', CORRECTED_TEXT);
  await pressButton('Create ticket');

  expect(records).toMatchObject([{ title: CORRECTED_TEXT }]);
});
