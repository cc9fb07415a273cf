import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRouteInput, sendRouteInput } from '../helpers/routeRequests.js';
import { createScenario } from '../helpers/scenario.js';

const OPTIONAL_FIELDS_BY_ROUTE = {
  'POST /auth/signup': ['name', 'panelName', 'language', 'timeZone'],
  'POST /auth/invite/accept': ['email', 'language', 'timeZone'],
  'POST /invites': ['projectIds'],
  'POST /workspaces': ['order'],
  'POST /projects': ['workspaceId', 'coverUrl', 'clientIds'],
  'POST /tickets': ['description', 'priority', 'photoUrls', 'assigneeId', 'dueAt', 'idempotencyKey'],
  'POST /tickets/:ticketId/comments': ['photoUrls', 'isInternal'],
  'POST /projects/:projectId/messages': ['photoUrl'],
  'POST /projects/:projectId/goals': ['description', 'done'],
  'POST /projects/:projectId/releases': ['note', 'files'],
  'POST /meetings': ['projectId', 'syncToDevice', 'location', 'callUrl', 'notes', 'ticketIds', 'recurrence'],
};

const scenario = await createScenario();

for (const [route, fieldNames] of Object.entries(OPTIONAL_FIELDS_BY_ROUTE)) {
  test(`${route} accepts null for ${fieldNames.join(', ')}`, async () => {
    const input = buildRouteInput(route, scenario);
    const body = { ...input.body, ...Object.fromEntries(fieldNames.map((name) => [name, null])) };

    const response = await sendRouteInput(scenario.admin, route, { ...input, body });

    assert.equal(response.status, 201, response.text);
  });
}
