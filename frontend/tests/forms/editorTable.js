import GoalEditorScreen from '../../src/screens/goals/GoalEditorScreen';
import MemberEditorScreen from '../../src/screens/members/MemberEditorScreen';
import ProjectEditorScreen from '../../src/screens/projects/ProjectEditorScreen';
import ReleaseEditorScreen from '../../src/screens/releases/ReleaseEditorScreen';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { buildGoal, GOALS_URL } from '../goals/goalFixtures';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { mockApi } from '../helpers/mockApi';
import { buildComment, buildMember, buildPage, buildProject, buildTicket } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';
import { buildMeeting, MEETING_URL, renderEditor } from '../meetings/meetingFixtures';
import { openMessageMenu } from '../messages/messageFixtures';
import { mockProjectLists, PROJECT_URL } from '../projects/projectFixtures';
import { buildRelease, RELEASES_URL } from '../releases/releaseFixtures';
import {
  addGalleryPhoto,
  COMMENTS_URL,
  CURRENT_USER,
  mockMembers,
  renderTicketDetail,
  TICKET_URL,
} from '../tickets/ticketFixtures';
import { createFakeRecordServer } from './fakeRecordServer';

const projectId = 'project-1';

function buildTextEdit(field, label) {
  return { field, ownValue: 'Mine', otherValue: 'Theirs', editField: () => enterText(label, 'Mine') };
}

const PHOTO_EDIT = {
  listField: 'photoUrls',
  editList: addGalleryPhoto,
  otherItems: ['/media/other'],
  mergedItems: ['/media/other', '/media/1'],
};

/** `url` serves `record` to the editor, in a page if `isListed`. The `other` values are a second user's. */
export const EDITORS = {
  tickets: {
    record: buildTicket(),
    url: TICKET_URL,
    renderEditor: () => renderScreen(TicketEditorScreen, { params: { projectId, ticketId: 'ticket-1' } }),
    ...buildTextEdit('description', 'Description'),
    ...PHOTO_EDIT,
  },
  comments: {
    record: buildComment({ id: 'comment-1', author: CURRENT_USER }),
    url: COMMENTS_URL,
    isListed: true,
    async renderEditor() {
      await renderTicketDetail();
      await openMessageMenu('Hello');
      await pressButton('Edit');
    },
    ...buildTextEdit('text', 'Write a comment'),
    ...PHOTO_EDIT,
  },
  projects: {
    record: buildProject({ clientIds: ['user-anna'] }),
    url: PROJECT_URL,
    renderEditor() {
      mockMembers();
      return renderScreen(ProjectEditorScreen, { params: { projectId } });
    },
    ...buildTextEdit('name', 'Name'),
    listField: 'clientIds',
    editList: () => pressButton('Remove Anna Kowalska'),
    otherItems: ['user-anna', 'user-jan'],
    mergedItems: ['user-jan'],
  },
  goals: {
    record: buildGoal(),
    url: GOALS_URL,
    isListed: true,
    renderEditor: () => renderScreen(GoalEditorScreen, { params: { projectId, goalId: 'goal-1' } }),
    ...buildTextEdit('description', 'Description'),
  },
  releases: {
    record: buildRelease(),
    url: RELEASES_URL,
    isListed: true,
    renderEditor: () => renderScreen(ReleaseEditorScreen, { params: { projectId, releaseId: 'release-1' } }),
    ...buildTextEdit('note', 'Note'),
    listField: 'files',
    editList: () => pressButton('Remove Handbook.pdf'),
    otherItems: [...buildRelease().files, { url: '/media/other' }],
    mergedItems: [{ url: '/media/other' }],
  },
  meetings: {
    record: buildMeeting(),
    url: MEETING_URL,
    renderEditor: () => renderEditor({ meetingId: 'meeting-1' }),
    ...buildTextEdit('notes', 'Notes'),
    listField: 'participantIds',
    async editList() {
      await pressButton(/^Participants/);
      await pressControl('checkbox', /Anna Kowalska/);
      await pressButton('Done');
    },
    otherItems: ['user-marek', 'user-jan'],
    mergedItems: ['user-marek', 'user-jan', 'user-anna'],
  },
  members: {
    record: { ...buildMember(), id: 'user-anna' },
    url: '/members',
    isListed: true,
    renderEditor() {
      mockProjectLists([buildProject(), buildProject({ id: 'project-2', name: 'Online shop' })]);
      return renderScreen(MemberEditorScreen, { params: { userId: 'user-anna' } });
    },
    field: 'role',
    ownValue: 'team',
    otherValue: 'admin',
    editField: () => pressControl('radio', 'Team'),
    listField: 'projectIds',
    editList: () => pressControl('checkbox', /Online shop/),
    otherItems: ['project-3'],
    mergedItems: ['project-3', 'project-2'],
  },
};

/** Renders the editor of `resource`. A change to the returned `storedRecord` is a save that it has not seen. */
export async function openEditor(resource) {
  const { record, url, isListed } = EDITORS[resource];
  const storedRecord = { ...record };
  const server = createFakeRecordServer({ resource, records: [storedRecord] });
  mockApi.onGet(url).reply(() => {
    if (isListed) return [200, buildPage(server.records)];
    return server.records.length > 0 ? [200, storedRecord] : [404, { code: 'not_found' }];
  });
  return { ...(await EDITORS[resource].renderEditor()), server, storedRecord };
}
