import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStatusAndCode } from '../helpers/accounts.js';
import { createTestMeeting } from '../helpers/meetings.js';
import { createOtherProject, createTestMember, createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

function patchMember(admin, member, fields) {
  return admin.patch(`/members/${member.id}`).send(fields);
}

async function listNotifiedProjectIds(member) {
  return (await listItems(member, '/notifications')).map(({ projectId }) => projectId);
}

async function listMemberNames(member, query) {
  const members = await listItems(member, '/members', query);
  return members.map(({ user }) => user.name);
}

test('shows e-mail addresses to admins only', async () => {
  const { admin, team } = await createTestPanel();

  const [[ownerForAdmin], [ownerForTeam]] = await Promise.all(
    [admin, team].map((member) => listItems(member, '/members')),
  );

  assert.equal(ownerForAdmin.user.email, admin.email);
  assert.deepEqual(ownerForTeam, {
    user: { id: admin.id, name: 'Olga', avatarUrl: null },
    role: 'admin',
    projectIds: [],
  });
});

test("omits another project's client from a client's list", async () => {
  const { admin, client } = await createTestPanel();
  await createOtherProject(admin);

  assert.deepEqual(await listMemberNames(client), ['Olga', 'Marek', 'Anna']);
});

test('shows a client only the projects that they share with another client', async () => {
  const { admin, client, project } = await createTestPanel();
  const { otherClient, otherProject } = await createOtherProject(admin);
  await readBody(patchMember(admin, otherClient, { projectIds: [otherProject.id, project.id] }));

  const members = await listItems(client, '/members');

  assert.deepEqual(members.find(({ user }) => user.id === otherClient.id).projectIds, [project.id]);
});

test("lists staff and the project's clients for projectId", async () => {
  const { admin } = await createTestPanel();
  const { otherProject } = await createOtherProject(admin);

  assert.deepEqual(await listMemberNames(admin, { projectId: otherProject.id }), ['Olga', 'Marek', 'Tomasz']);
});

test('returns 404 when a client lists the members of another project', async () => {
  const { admin, client } = await createTestPanel();
  const { otherProject } = await createOtherProject(admin);

  assert.equal((await client.get('/members').query({ projectId: otherProject.id })).status, 404);
});

test("applies a client's new projects to their existing token", async () => {
  const { admin, client } = await createTestPanel();
  const { otherProject } = await createOtherProject(admin);

  await readBody(patchMember(admin, client, { projectIds: [otherProject.id] }));

  const projects = await listItems(client, '/projects');
  assert.deepEqual(
    projects.map(({ id }) => id),
    [otherProject.id],
  );
});

test('sends an open socket only the access change once its project is taken away', async () => {
  const { admin, client, project } = await createTestPanel();
  const socket = await connectTestSocket(client);

  await readBody(patchMember(admin, client, { projectIds: [] }));
  await createTestTicket(admin, project);

  const frames = await socket.readFrames();
  assert.deepEqual(
    frames.map(({ payload }) => payload.resource),
    ['access'],
  );
});

test('clears the projects of a client who joins the team', async () => {
  const { admin, client } = await createTestPanel();

  const { role, projectIds } = await readBody(patchMember(admin, client, { role: 'team' }));

  assert.deepEqual({ role, projectIds }, { role: 'team', projectIds: [] });
});

test('deletes the internal note notifications of a team member who becomes a client', async () => {
  const { admin, team, project } = await createTestPanel();
  await createTestComment(admin, await createTestTicket(team, project), { isInternal: true });

  await readBody(patchMember(admin, team, { role: 'client', projectIds: [project.id] }));

  assert.deepEqual(await listNotifications(team, 'comment'), []);
});

test('deletes the notifications without a project of a team member who becomes a client', async () => {
  const { admin, team, project } = await createTestPanel();
  await createTestMeeting(admin, { participantIds: [team.id] });

  await readBody(patchMember(admin, team, { role: 'client', projectIds: [project.id] }));

  assert.deepEqual(await listNotifications(team, 'meeting'), []);
});

test('deletes only the notifications of the project that a client loses, and only theirs', async () => {
  const { admin, client, project } = await createTestPanel();
  const { otherProject, otherClient } = await createOtherProject(admin);
  await readBody(patchMember(admin, client, { projectIds: [project.id, otherProject.id] }));
  await Promise.all([createTestTicket(admin, project), createTestTicket(admin, otherProject)]);

  await readBody(patchMember(admin, client, { projectIds: [project.id] }));

  assert.deepEqual(await listNotifiedProjectIds(client), [project.id]);
  assert.deepEqual(await listNotifiedProjectIds(otherClient), [otherProject.id]);
});

test('returns 409 when a client is added to an archived project', async () => {
  const { admin, client } = await createTestPanel();
  const { otherProject } = await createOtherProject(admin);
  await updateTestProject(admin, otherProject, { archived: true });

  const response = await patchMember(admin, client, { projectIds: [otherProject.id] });

  assert.deepEqual(getStatusAndCode(response), [409, 'project_archived']);
});

test('lets a client keep an archived project while another is added', async () => {
  const { admin, client, project } = await createTestPanel();
  const { otherProject } = await createOtherProject(admin);
  await updateTestProject(admin, project, { archived: true });
  const projectIds = [otherProject.id, project.id];

  const member = await readBody(patchMember(admin, client, { projectIds }));

  assert.deepEqual(member.projectIds, projectIds);
});

test('returns 403 when an admin demotes or removes the owner', async () => {
  const { admin: owner, panelId } = await createTestPanel();
  const admin = await createTestMember(panelId, 'admin');

  assert.deepEqual(getStatusAndCode(await patchMember(admin, owner, { role: 'team' })), [403, 'not_allowed']);
  assert.deepEqual(getStatusAndCode(await admin.delete(`/members/${owner.id}`)), [403, 'not_allowed']);
});

test('returns 403 when a team member changes their own role', async () => {
  const { team } = await createTestPanel();

  assert.equal((await patchMember(team, team, { role: 'admin' })).status, 403);
});

test('returns 403 when an assignee who became a client reopens their done ticket', async () => {
  const { admin, team, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { assigneeId: team.id });
  await updateTestTicket(team, ticket, { status: 'done' });
  await readBody(patchMember(admin, team, { role: 'client', projectIds: [project.id] }));

  const response = await team.patch(`/tickets/${ticket.id}`).send({ status: 'new' });

  assert.equal(response.status, 403);
});
