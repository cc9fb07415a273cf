import { fireEvent, screen } from '@testing-library/react-native';
import ProjectTabs from '../../src/screens/projects/ProjectTabs';
import TicketDetailScreen from '../../src/screens/tickets/TicketDetailScreen';
import TicketEditorScreen from '../../src/screens/tickets/TicketEditorScreen';
import { advanceTime, runAndSettle } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildMember, buildPage, buildPerson, buildProject, buildTicket } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';

export const CURRENT_USER = buildPerson({ id: 'user-1', name: 'Olga Petrova' });
export const CLIENT = buildPerson();
export const TEAM_MEMBER = buildPerson({ id: 'user-marek', name: 'Marek Nowak' });
export const PROJECT_URL = '/projects/project-1';
export const TICKET_URL = '/tickets/ticket-1';
export const COMMENTS_URL = `${TICKET_URL}/comments`;
export const OPEN_STATUSES = 'new,in_progress,unclear,on_hold,deferred';

export function mockMembers() {
  const members = [buildMember({ user: TEAM_MEMBER, role: 'team', projectIds: [] }), buildMember()];
  mockApi.onGet('/members').reply(200, buildPage(members));
}

export function getLastListParameters() {
  return listRequests('GET', '/tickets').at(-1).params;
}

export function renderTicketsTab({ project, ...options } = {}) {
  mockMembers();
  const tabs = <ProjectTabs project={buildProject({ doneCount: 3, ...project })} selectedTab="tickets" />;
  return renderComponent(tabs, options);
}

export async function renderTicketDetail({ ticket, project, comments, statusChanges = [], ...options } = {}) {
  mockMembers();
  mockApi.onGet(TICKET_URL).reply(200, buildTicket(ticket));
  mockApi.onGet(PROJECT_URL).reply(200, buildProject(project));
  mockApi.onGet(`${TICKET_URL}/status-changes`).reply(200, buildPage(statusChanges));
  if (comments) mockApi.onGet(COMMENTS_URL).reply(200, buildPage(comments));

  const runtime = await renderScreen(TicketDetailScreen, { params: { ticketId: 'ticket-1' }, ...options });
  // The thread and the project are requested once the ticket has arrived.
  await advanceTime();
  return runtime;
}

export function renderNewTicket({ project, ...options } = {}) {
  mockMembers();
  mockApi.onGet(PROJECT_URL).reply(200, buildProject(project));
  mockApi.onPost('/tickets').reply(201, buildTicket({ number: 7 }));
  return renderScreen(TicketEditorScreen, { params: { projectId: 'project-1' }, ...options });
}

export async function longPressTicketRow() {
  await runAndSettle(() => fireEvent(screen.getByRole('button', { name: /^#1 / }), 'longPress'));
  await advanceTime();
}

export async function addGalleryPhoto() {
  await pressButton('Attach a photo or file');
  await pressButton('Choose from gallery');
}
