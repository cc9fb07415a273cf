import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEXT_RULES } from '@kwitek/common';
import fc from 'fast-check';
import { sendRouteField } from '../helpers/routeRequests.js';
import { createScenario } from '../helpers/scenario.js';

const { title, description, message, location } = TEXT_RULES;

const TEXT_FIELDS = [
  [['PATCH /me'], { name: TEXT_RULES.userName }],
  [['PATCH /panel'], { name: TEXT_RULES.panelName }],
  [['POST /workspaces', 'PATCH /workspaces/:workspaceId'], { name: TEXT_RULES.workspaceName }],
  [['POST /projects', 'PATCH /projects/:projectId'], { name: TEXT_RULES.projectName }],
  [['POST /tickets', 'PATCH /tickets/:ticketId'], { title, description }],
  [['POST /tickets/:ticketId/comments', 'PATCH /comments/:commentId'], { text: message }],
  [['POST /projects/:projectId/messages'], { text: message }],
  [['POST /projects/:projectId/goals', 'PATCH /goals/:goalId'], { title, description }],
  [['POST /projects/:projectId/releases', 'PATCH /releases/:releaseId'], { title, note: description }],
  [['POST /meetings', 'PATCH /meetings/:meetingId'], { title, location, notes: description }],
].flatMap(([routes, rules]) =>
  routes.flatMap((route) => Object.entries(rules).map(([field, rule]) => ({ route, field, rule }))),
);

const SYNTAX_TEXT = `'"? \\? $1 :a {{b}} <i> %`;
const SPACED_TEXT = 'Price  list\r\n\t2027';
const textsWithoutWhitespace = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 40 })
  .filter((text) => !/[\s\0]/.test(text));

const scenario = await createScenario({ plan: 'pro' });

function sendText(route, field, text) {
  return sendRouteField(scenario, route, { location: 'body', name: field }, text);
}

for (const { route, field, rule } of TEXT_FIELDS) {
  test(`${route} returns ${field} unchanged, up to ${rule.maxLength} characters`, async () => {
    const property = fc.asyncProperty(textsWithoutWhitespace, async (text) => {
      const { body } = await sendText(route, field, text);
      assert.equal((body.user ?? body)[field], text);
    });

    await fc.assert(property, {
      seed: 31,
      numRuns: 8,
      examples: [[SYNTAX_TEXT], ['😀'.repeat(rule.maxLength)]],
    });
  });

  test(`${route} normalizes the whitespace of ${field}`, async () => {
    const { body } = await sendText(route, field, ` ${SPACED_TEXT}\n`);

    const isSingleLine = ['name', 'title', 'location'].includes(field);
    assert.equal((body.user ?? body)[field], isSingleLine ? 'Price list 2027' : SPACED_TEXT);
  });

  test(`${route} rejects ${field} of ${rule.maxLength + 1} characters`, async () => {
    const { body } = await sendText(route, field, '😀'.repeat(rule.maxLength + 1));

    assert.deepEqual(body.fields, { [field]: { code: 'too_long', limit: rule.maxLength } });
  });
}
