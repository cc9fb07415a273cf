import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { sendRouteField } from '../helpers/routeRequests.js';
import { createScenario } from '../helpers/scenario.js';

const buildIds = (length) => range(length).map(() => randomUUID());
const buildIdFilter = (length) => buildIds(length).join(',');
const buildMediaUrls = (length) => buildIds(length).map((id) => `/media/${id}`);
const buildFiles = (length) => buildMediaUrls(length).map((url) => ({ url }));
const buildLinks = (length) => range(length).map((index) => `https://example.com/${index}`);
const buildText = (length) => 'x'.repeat(length);
const buildEmail = (length) => '@example.com'.padStart(length, 'x');
const buildLink = (length) => 'https://example.com/'.padEnd(length, 'x');

const scenario = await createScenario();

for (const [route, field, code, limit, buildValue] of [
  ['POST /auth/signup', 'password', 'too_long', 128, buildText],
  ['POST /auth/signup', 'email', 'too_long', 254, buildEmail],
  ['POST /invites', 'projectIds', 'too_many', 1000, buildIds],
  ['POST /projects', 'clientIds', 'too_many', 1000, buildIds],
  ['GET /tickets', 'search', 'too_long', 200, buildText],
  ['GET /tickets', 'projectId', 'too_many', 50, buildIdFilter],
  ['POST /tickets', 'photoUrls', 'too_many', 5, buildMediaUrls],
  ['POST /tickets/:ticketId/comments', 'photoUrls', 'too_many', 5, buildMediaUrls],
  ['POST /tickets', 'files', 'too_many', 5, buildFiles],
  ['POST /tickets/:ticketId/comments', 'files', 'too_many', 5, buildFiles],
  ['POST /projects/:projectId/messages', 'files', 'too_many', 5, buildFiles],
  ['POST /projects/:projectId/releases', 'files', 'too_many', 20, buildFiles],
  ['POST /projects/:projectId/releases', 'links', 'too_many', 20, buildLinks],
  ['POST /meetings', 'callUrl', 'too_long', 2000, buildLink],
  ['POST /meetings', 'participantIds', 'too_many', 100, buildIds],
  ['POST /meetings', 'ticketIds', 'too_many', 50, buildIds],
]) {
  test(`${route} rejects ${field} of length ${limit + 1}`, async () => {
    const location = route.startsWith('GET') ? 'query' : 'body';

    const { body } = await sendRouteField(scenario, route, { location, name: field }, buildValue(limit + 1));

    assert.deepEqual(body.fields, { [field]: { code, limit } });
  });
}
