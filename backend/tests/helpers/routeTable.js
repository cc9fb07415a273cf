// One row per route: who may call it, and a valid request with every field that it accepts. `body` and `query`
// take the scenario. `isProjectWrite` marks the writes that an archived project refuses.
import { randomUUID } from 'node:crypto';
import { mapValues, omit } from 'es-toolkit';
import { APPROVAL } from './approvals.js';
import { createTestEmail } from './emails.js';
import { TEST_PASSWORD as password } from './members.js';
import { PROPOSAL, PROPOSED_TIMES } from './proposals.js';
import {
  ADMINS,
  MEMBERS,
  OK,
  PANEL_ADMIN,
  PROJECT_ADMIN,
  PROJECT_MEMBERS,
  PUBLIC,
  STAFF,
} from './routeAccess.js';
import {
  addIdempotencyKey,
  ATTENDANCE,
  COMMENT,
  getScopeQuery,
  GOAL,
  MEETING,
  MEETING_UPDATE,
  PAGE,
  PHOTO,
  PROFILE,
  PROJECT,
  RELEASE,
  SERIES_SCHEDULE,
  TICKET,
  TICKET_FILTERS,
  TICKET_VIEWS,
} from './sampleInput.js';

function describeProjectWrite(access, body, query) {
  return { access, body, query, isProjectWrite: true };
}
const buildCodeRequestBody = () => ({ email: createTestEmail(), password, keepsValidCode: false });

export const ROUTE_TABLE = {
  'GET /health': { access: PUBLIC },
  'GET /open': { access: PUBLIC },
  // No session replaces the token from a mail.
  'GET /unsubscribe': { access: mapValues(PUBLIC, () => 404) },
  'POST /unsubscribe': { access: mapValues(PUBLIC, () => 404) },
  'POST /auth/signup': {
    access: PUBLIC,
    body: () => ({ email: createTestEmail(), password, panelName: 'Agency', ...PROFILE }),
  },
  'POST /auth/login': { access: PUBLIC, body: ({ team }) => ({ email: team.email, password }) },
  'POST /auth/invite/accept': {
    access: PUBLIC,
    body: ({ invite }) => ({
      code: invite.code,
      emailToken: 'a1b2',
      email: invite.email,
      password,
      ...PROFILE,
    }),
  },
  'POST /auth/reset/request': { access: PUBLIC, body: () => ({ email: createTestEmail() }) },
  'POST /auth/reset/confirm': {
    access: mapValues(PUBLIC, () => 403),
    body: ({ team }) => ({ email: team.email, code: '123456', password }),
  },
  'POST /auth/account/delete': {
    access: mapValues(PUBLIC, () => 409),
    body: ({ team }) => ({ email: team.email, password }),
  },
  'POST /auth/switch-panel': {
    access: { ...MEMBERS, otherAdmin: 404 },
    body: ({ panelId }) => ({ panelId }),
  },
  'POST /auth/logout': { access: MEMBERS },

  'GET /me': { access: MEMBERS },
  'PATCH /me': {
    access: MEMBERS,
    body: () => ({ ...PROFILE, chosenLanguage: 'pl', avatarUrl: null, syncAllMeetings: true }),
  },
  'DELETE /me': { access: MEMBERS, body: () => ({ password, confirmName: 'Studio' }) },
  'PUT /me/password': { access: MEMBERS, body: () => ({ currentPassword: password, password }) },
  'POST /me/email/request': { access: MEMBERS, body: buildCodeRequestBody },
  'POST /me/email/confirm': {
    access: mapValues(MEMBERS, (status) => (status === OK ? 403 : status)),
    body: () => ({ code: '123456' }),
  },
  'PUT /me/push-token': { access: MEMBERS, body: () => ({ token: randomUUID() }) },
  'GET /me/notification-settings': { access: MEMBERS },
  'PATCH /me/notification-settings': { access: MEMBERS, body: () => ({ chat: false, emailDigest: false }) },
  'GET /me/meetings': { access: MEMBERS },

  'POST /panels': { access: { ...MEMBERS, admin: 409, otherAdmin: 409 }, body: () => ({ name: 'Agency' }) },
  'DELETE /me/membership': {
    access: { ...MEMBERS, admin: 403, otherAdmin: 403 },
    query: () => ({ panelId: undefined }),
  },
  'GET /panel': { access: MEMBERS },
  'PATCH /panel': { access: ADMINS, body: () => ({ name: 'Agency' }) },
  'GET /members': { access: MEMBERS, query: () => ({ projectId: undefined }) },
  'PATCH /members/:userId': { access: PROJECT_ADMIN, body: () => ({ role: 'client', projectIds: [] }) },
  'DELETE /members/:userId': { access: PROJECT_ADMIN },
  'GET /invites': { access: ADMINS },
  'POST /invites': {
    access: ADMINS,
    body: () => addIdempotencyKey({ email: createTestEmail(), role: 'client', projectIds: [] }),
  },
  'POST /invites/:inviteId/resend': { access: PANEL_ADMIN, body: () => addIdempotencyKey({}) },
  'DELETE /invites/:inviteId': { access: PANEL_ADMIN },

  'GET /workspaces': { access: MEMBERS },
  'POST /workspaces': { access: ADMINS, body: () => addIdempotencyKey({ name: 'Retainers', order: 0 }) },
  'PATCH /workspaces/:workspaceId': {
    access: { ...PROJECT_ADMIN, client: 404 },
    body: () => ({ name: 'Retainers', order: 0 }),
  },
  'DELETE /workspaces/:workspaceId': { access: { ...PROJECT_ADMIN, client: 404 } },
  'GET /projects': { access: MEMBERS, query: () => ({ workspaceId: undefined, archived: false }) },
  'POST /projects': { access: ADMINS, body: () => addIdempotencyKey(PROJECT) },
  'GET /projects/:projectId': { access: PROJECT_MEMBERS },
  'PATCH /projects/:projectId': describeProjectWrite(PROJECT_ADMIN, () => PROJECT),
  'PATCH /projects/:projectId/notification-settings': {
    access: PROJECT_MEMBERS,
    body: () => ({ isMuted: true }),
  },
  'DELETE /projects/:projectId': { access: PROJECT_ADMIN, query: () => ({ confirmName: 'Website' }) },

  'GET /tickets': { access: MEMBERS, query: () => ({ ...TICKET_FILTERS, ...TICKET_VIEWS, ...PAGE }) },
  'POST /tickets': describeProjectWrite(PROJECT_MEMBERS, ({ project }) =>
    addIdempotencyKey({
      ...TICKET,
      projectId: project.id,
      meetingId: null,
      requesterId: undefined,
      messageId: undefined,
    }),
  ),
  'GET /tickets/counts': { access: MEMBERS },
  'GET /tickets/:ticketId': { access: PROJECT_MEMBERS },
  'PATCH /tickets/:ticketId': describeProjectWrite(PROJECT_ADMIN, ({ project }) => ({
    ...TICKET,
    projectId: project.id,
    status: 'done',
    awaitingParty: null,
  })),
  'DELETE /tickets/:ticketId': describeProjectWrite(PROJECT_ADMIN),
  'GET /tickets/:ticketId/status-changes': { access: PROJECT_MEMBERS },
  'GET /tickets/:ticketId/field-changes': { access: PROJECT_MEMBERS },
  'GET /tickets/:ticketId/move-preview': {
    access: PROJECT_ADMIN,
    query: ({ project }) => ({ projectId: project.id }),
  },
  'GET /tickets/:ticketId/meetings': { access: PROJECT_MEMBERS, query: () => ({ includeEnded: true }) },
  'GET /tickets/:ticketId/comments': { access: PROJECT_MEMBERS, query: () => PAGE },
  'POST /tickets/:ticketId/comments': describeProjectWrite(PROJECT_MEMBERS, () =>
    addIdempotencyKey({ ...COMMENT, isInternal: false, isQuestion: false, mentionedUserIds: [] }),
  ),
  'PATCH /comments/:commentId': describeProjectWrite(PROJECT_ADMIN, () => COMMENT),
  'DELETE /comments/:commentId': describeProjectWrite(PROJECT_ADMIN),
  'GET /tickets/:ticketId/approvals': { access: PROJECT_MEMBERS },
  'POST /tickets/:ticketId/approvals': describeProjectWrite(PROJECT_ADMIN, () => addIdempotencyKey(APPROVAL)),
  // The admin calls after the team member has withdrawn the approval.
  'POST /approvals/:approvalId/decision': describeProjectWrite(
    { ...PROJECT_MEMBERS, client: 403, admin: 409 },
    () => ({ status: 'withdrawn', reason: 'Outdated' }),
  ),

  'GET /projects/:projectId/messages': { access: PROJECT_MEMBERS, query: () => PAGE },
  'POST /projects/:projectId/messages': describeProjectWrite(PROJECT_MEMBERS, () =>
    addIdempotencyKey({ text: 'Hi', photoUrl: null, files: [], mentionedUserIds: [] }),
  ),
  'DELETE /messages/:messageId': describeProjectWrite(PROJECT_ADMIN),
  'POST /idempotency-keys/revoke': { access: MEMBERS, body: () => addIdempotencyKey({}) },

  'GET /projects/:projectId/goals': { access: PROJECT_MEMBERS },
  'POST /projects/:projectId/goals': describeProjectWrite(PROJECT_ADMIN, () => addIdempotencyKey(GOAL)),
  'PATCH /goals/:goalId': describeProjectWrite(PROJECT_ADMIN, () => GOAL),
  'DELETE /goals/:goalId': describeProjectWrite(PROJECT_ADMIN),

  'GET /projects/:projectId/releases': { access: PROJECT_MEMBERS, query: () => PAGE },
  'POST /projects/:projectId/releases': describeProjectWrite(PROJECT_ADMIN, () => addIdempotencyKey(RELEASE)),
  'GET /releases/:releaseId': { access: PROJECT_MEMBERS },
  'PATCH /releases/:releaseId': describeProjectWrite(PROJECT_ADMIN, () => RELEASE),
  'DELETE /releases/:releaseId': describeProjectWrite(PROJECT_ADMIN),
  'GET /releases/:releaseId/files/:fileName': { access: PROJECT_MEMBERS },
  'GET /releases/:releaseId/downloads': { access: PROJECT_ADMIN, query: () => PAGE },

  'GET /calendar': {
    access: MEMBERS,
    query: () => ({ from: '2090-01-01T00:00:00Z', to: '2090-02-01T00:00:00Z', projectId: undefined }),
  },
  'GET /meetings/conflicts': {
    access: STAFF,
    query: ({ team }) => ({
      ...SERIES_SCHEDULE,
      participantIds: team.id,
      excludeId: undefined,
      scope: undefined,
    }),
  },
  'POST /meetings': describeProjectWrite({ ...PROJECT_MEMBERS, client: 403 }, ({ project }) =>
    addIdempotencyKey({ ...MEETING, projectId: project.id, syncToDevice: true, recurrence: null }),
  ),
  'GET /meetings/:meetingId': { access: PROJECT_MEMBERS },
  'PATCH /meetings/:meetingId': describeProjectWrite(PROJECT_ADMIN, () => MEETING_UPDATE, getScopeQuery),
  'DELETE /meetings/:meetingId': describeProjectWrite(PROJECT_ADMIN, undefined, getScopeQuery),
  'PATCH /meetings/:meetingId/attendance': describeProjectWrite(
    PROJECT_MEMBERS,
    () => ATTENDANCE,
    getScopeQuery,
  ),

  'GET /meeting-proposals': { access: MEMBERS },
  'POST /meeting-proposals': {
    access: { ...PROJECT_MEMBERS, team: 403, admin: 403 },
    body: ({ params: { projectId, ticketId } }) =>
      addIdempotencyKey({ ...PROPOSAL, projectId, ticketId, meetingId: null }),
  },
  'GET /meeting-proposals/:proposalId': { access: PROJECT_MEMBERS },
  'DELETE /meeting-proposals/:proposalId': { access: PROJECT_MEMBERS },
  // The team member calls after the admin has accepted.
  'POST /meeting-proposals/:proposalId/accept': {
    access: { ...omit(PROJECT_ADMIN, ['team']), team: 409 },
    body: () => ({ startAt: PROPOSED_TIMES[0] }),
  },

  'GET /notifications': { access: MEMBERS, query: () => PAGE },
  'GET /notifications/alerts': { access: MEMBERS },
  'GET /notifications/unread-targets': { access: MEMBERS },
  'POST /notifications/read-all': {
    access: MEMBERS,
    body: () => ({ targetId: null, projectId: null, template: null }),
  },
  'PATCH /notifications/:notificationId': {
    access: { ...PROJECT_MEMBERS, client: 404, team: 404 },
    body: () => ({ read: true }),
  },
  'POST /media': { access: MEMBERS, query: () => ({ mediaType: 'file' }), file: PHOTO },
  'GET /media/:mediaId': { access: PROJECT_MEMBERS, query: () => ({ variant: 'thumbnail' }) },
  'DELETE /media/:uploadId': { access: { ...PROJECT_MEMBERS, client: 404, team: 404 } },
};
