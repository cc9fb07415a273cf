// Builders of the records in docs/api-records.md. Their defaults refer to `panel-1`, `project-1` and `ticket-1`.
import { randomUUID } from 'node:crypto';

function getCurrentInstant() {
  return new Date().toISOString();
}

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildPerson(fields) {
  return { id: 'user-anna', name: 'Anna Kowalska', avatarUrl: null, ...fields };
}

export function buildAccount({
  role = 'admin',
  projectIds = role === 'client' ? ['project-1'] : [],
  hasTeam = true,
  hasClients = true,
  ...fields
} = {}) {
  const user = {
    id: 'user-1',
    email: 'olga@example.com',
    isEmailVerified: true,
    name: 'Olga Petrova',
    avatarUrl: null,
    language: 'en',
    chosenLanguage: null,
    timeZone: 'Europe/Warsaw',
    syncAllMeetings: false,
    createdAt: getCurrentInstant(),
    ...fields.user,
  };
  const ownerId = role === 'admin' ? user.id : 'user-owner';
  const panel = { id: 'panel-1', name: 'Northline Studio', ownerId, plan: 'free', ...fields.panel };

  return {
    user,
    panel,
    membership: { id: `${user.id}@${panel.id}`, panelId: panel.id, userId: user.id, role, projectIds },
    panels: fields.panels ?? [
      {
        id: panel.id,
        name: panel.name,
        role,
        isOwner: panel.ownerId === user.id,
        unreadCount: 0,
        hasTeam,
        hasClients,
      },
    ],
  };
}

export function buildProject(fields) {
  return {
    id: 'project-1',
    panelId: 'panel-1',
    workspaceId: 'workspace-1',
    name: 'Website',
    coverUrl: null,
    archived: false,
    openCount: 0,
    doneCount: 0,
    clientIds: [],
    clients: [],
    createdAt: getCurrentInstant(),
    ...fields,
  };
}

export function buildWorkspace(fields) {
  return { id: 'workspace-1', panelId: 'panel-1', name: 'Clients', order: 0, ...fields };
}

export function buildMember(fields) {
  return { user: buildPerson(), role: 'client', projectIds: ['project-1'], ...fields };
}

export function buildTicket({ author = buildPerson(), assignee = null, ...fields } = {}) {
  return {
    id: 'ticket-1',
    panelId: 'panel-1',
    projectId: 'project-1',
    projectName: 'Website',
    number: 1,
    title: 'The contact form sends nothing',
    description: '',
    status: 'new',
    priority: 'normal',
    category: 'bug',
    authorId: author.id,
    author,
    assigneeId: assignee?.id ?? null,
    assignee,
    dueAt: null,
    photoUrls: [],
    files: [],
    commentCount: 0,
    createdAt: getCurrentInstant(),
    updatedAt: getCurrentInstant(),
    ...fields,
  };
}

function buildThreadMessage({ author = buildPerson(), ...fields }) {
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    text: 'Hello',
    idempotencyKey: null,
    createdAt: getCurrentInstant(),
    ...fields,
  };
}

export function buildComment(fields) {
  return buildThreadMessage({
    ticketId: 'ticket-1',
    photoUrls: [],
    files: [],
    isInternal: false,
    editedAt: null,
    ...fields,
  });
}

export function buildChatMessage(fields) {
  return buildThreadMessage({ projectId: 'project-1', photoUrl: null, files: [], ...fields });
}

export function buildNotification({
  text = 'Anna commented on #1 in Website',
  actor = buildPerson(),
  ...fields
} = {}) {
  return {
    id: randomUUID(),
    type: 'comment',
    template: 'comment',
    panelId: 'panel-1',
    projectId: 'project-1',
    targetId: 'ticket-1',
    actorId: actor?.id ?? null,
    actor,
    text,
    textParts: [{ text, isHighlighted: false }],
    preview: null,
    params: {},
    read: false,
    createdAt: getCurrentInstant(),
    ...fields,
  };
}
