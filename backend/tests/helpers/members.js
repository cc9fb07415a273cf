import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { db } from '../../src/config/database.js';
import { createSession } from '../../src/services/session.service.js';
import { createTestEmail } from './emails.js';
import { createHttpClient } from './httpClient.js';
import { createTestProject, createTestTicket } from './records.js';
import { serverUrl } from './testServer.js';

export const TEST_PASSWORD = 'correct horse battery';

const DEFAULT_NAMES = { admin: 'Olga', team: 'Marek', client: 'Anna' };

// Members are inserted directly and share one cheap hash, so that a test does not pay for password hashing.
const passwordHash = await argon2.hash(TEST_PASSWORD, { memoryCost: 1024, timeCost: 2, parallelism: 1 });

export function createApiClient(token) {
  return createHttpClient(serverUrl, token);
}

async function insertUser(fields) {
  const [user] = await db('users')
    .insert({ email: createTestEmail(), isEmailVerified: true, passwordHash, ...fields })
    .returning(['id', 'email', 'name']);
  return user;
}

/** Returns an API client that also has the member's `id`, `email`, `name`, `panelId`, `token` and `pushToken`. */
export async function signInTestMember({ id, email, name, panelId }) {
  const token = await createSession(db, { panelId, userId: id });
  const pushToken = randomUUID();
  await db('sessions').where({ userId: id, pushToken: null }).update({ pushToken });
  return { id, email, name, panelId, token, pushToken, ...createApiClient(token) };
}

/** Adds `user` to a panel and signs them in to it. */
export async function addTestMembership(user, { panelId, role, projectIds = [] }) {
  await db('memberships').insert({ panelId, userId: user.id, role });
  for (const projectId of projectIds)
    await db('projectClients').insert({ panelId, projectId, userId: user.id });
  return signInTestMember({ ...user, panelId });
}

/** `userFields` are columns of `users`, such as `name`, `language` and `timeZone`. */
export async function createTestMember(panelId, role, { projectIds, ...userFields } = {}) {
  const user = await insertUser({ name: DEFAULT_NAMES[role], ...userFields });
  return addTestMembership(user, { panelId, role, projectIds });
}

/** Creates a panel with one workspace and no project, and returns its owner. */
export async function createTestOwner({ plan = 'free' } = {}) {
  const owner = await insertUser({ name: DEFAULT_NAMES.admin });
  const [{ id: panelId }] = await db('panels')
    .insert({ ownerId: owner.id, name: 'Studio', plan })
    .returning('id');
  await db('workspaces').insert({ panelId, name: 'Clients' });
  return addTestMembership(owner, { panelId, role: 'admin' });
}

/** Creates a panel with the project "Website", its owner Olga, the team member Marek and the client Anna. */
export async function createTestPanel(options) {
  const admin = await createTestOwner(options);
  const { panelId } = admin;
  const project = await createTestProject(admin, { name: 'Website' });
  const team = await createTestMember(panelId, 'team');
  const client = await createTestMember(panelId, 'client', { projectIds: [project.id] });
  return { panelId, admin, team, client, project };
}

/** Adds the project "Online shop" and its own client Tomasz to the panel of `admin`. */
export async function createOtherProject(admin) {
  const otherProject = await createTestProject(admin, { name: 'Online shop' });
  const otherClient = await createTestMember(admin.panelId, 'client', {
    name: 'Tomasz',
    projectIds: [otherProject.id],
  });
  return { otherProject, otherClient };
}

/** Creates a test panel with one ticket, written by its client. */
export async function createPanelWithTicket() {
  const panel = await createTestPanel();
  return { ...panel, ticket: await createTestTicket(panel.client, panel.project) };
}
