import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import { createTestGoal } from '../helpers/goals.js';
import { buildInterval, createProjectMeeting, shiftInstant, updateTestMeeting } from '../helpers/meetings.js';
import { createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import {
  createTestTicket,
  readBody,
  updateTestTicket,
  uploadTestFile,
  uploadTestPhoto,
} from '../helpers/records.js';
import { createTestRelease } from '../helpers/releases.js';
import { createScenario } from '../helpers/scenario.js';

const TEXTS = ['Loaded', 'Saved first', 'Saved second'];
const EDITS = [
  { resource: 'tickets', idName: 'ticketId', field: 'description', values: TEXTS },
  { resource: 'comments', idName: 'commentId', field: 'text', values: TEXTS },
  { resource: 'projects', idName: 'projectId', field: 'name', values: TEXTS },
  { resource: 'goals', idName: 'goalId', field: 'title', values: TEXTS },
  { resource: 'releases', idName: 'releaseId', field: 'note', values: TEXTS },
  { resource: 'meetings', idName: 'meetingId', field: 'notes', values: TEXTS },
  { resource: 'members', idName: 'userId', field: 'role', values: ['client', 'team', 'admin'] },
];

for (const { resource, idName, field, values } of EDITS) {
  const [loadedValue, firstValue, secondValue] = values;

  async function saveFirstEdit() {
    const { admin, params } = await createScenario();
    const patchRecord = (body) => admin.patch(`/${resource}/${params[idName]}`).send(body);
    const saveEdit = (value) => patchRecord({ [field]: value, expectedValues: { [field]: loadedValue } });
    await readBody(patchRecord({ [field]: loadedValue }));
    await readBody(saveEdit(firstValue));
    return { patchRecord, saveEdit };
  }

  test(`PATCH /${resource} returns 409 and writes nothing when ${field} is stale`, async () => {
    const { patchRecord, saveEdit } = await saveFirstEdit();

    const { status, body } = await saveEdit(secondValue);

    assert.deepEqual([status, body.code], [409, 'edit_conflict']);
    assert.deepEqual(body.fields, { [field]: { code: 'edit_conflict' } });
    assert.deepEqual(body.currentValues, { [field]: firstValue });
    assert.equal((await readBody(patchRecord({})))[field], firstValue);
  });

  test(`PATCH /${resource} accepts a repeat of a stored edit`, async () => {
    const { saveEdit } = await saveFirstEdit();

    assert.equal((await saveEdit(firstValue)).status, 200);
  });
}

test('keeps the photo of another edit, and the other fields, when photoUrls is stale', async () => {
  const { admin, ticket } = await createPanelWithTicket();
  const [firstPhoto, secondPhoto] = [await uploadTestPhoto(admin), await uploadTestPhoto(admin)];
  const storedTicket = await updateTestTicket(admin, ticket, { photoUrls: [firstPhoto.url] });

  const response = await admin.patch(`/tickets/${ticket.id}`).send({
    title: 'Renamed',
    photoUrls: [secondPhoto.url],
    expectedValues: pick(ticket, ['title', 'photoUrls']),
  });

  assert.deepEqual(Object.keys(response.body.fields), ['photoUrls']);
  assert.deepEqual(await readBody(admin.get(`/tickets/${ticket.id}`)), storedTicket);
  assert.equal((await admin.get(firstPhoto.url)).status, 200);
});

test('stores exactly one of several simultaneous edits', async () => {
  const { admin, ticket } = await createPanelWithTicket();
  const expectedValues = { title: ticket.title };

  const responses = await Promise.all(
    TEXTS.map((title) => admin.patch(`/tickets/${ticket.id}`).send({ title, expectedValues })),
  );

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409]);
});

test('returns 409 for a new endAt of a meeting that was moved', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  await updateTestMeeting(panel.admin, meeting, buildInterval(shiftInstant(meeting.startAt, -48 * 60)));

  const response = await panel.admin
    .patch(`/meetings/${meeting.id}`)
    .send({ ...buildInterval(meeting.startAt, 90), expectedValues: pick(meeting, ['startAt', 'endAt']) });

  assert.deepEqual(Object.keys(response.body.fields), ['startAt', 'endAt']);
});

test('compares an instant in any offset, and a blank text with null', async () => {
  const { admin, project } = await createTestPanel();
  const goal = await createTestGoal(admin, project, { deadline: '2090-01-10T12:00:00Z' });
  const expectedValues = { deadline: '2090-01-10T13:00+01:00', description: '' };

  const response = await admin.patch(`/goals/${goal.id}`).send({ description: 'Added', expectedValues });

  assert.equal(response.status, 200);
});

test('compares a list in any order, and files by url', async () => {
  const { admin, project } = await createTestPanel();
  const files = [await uploadTestFile(admin), await uploadTestFile(admin)].map(({ url }) => ({ url }));
  const release = await createTestRelease(admin, project, { files });

  const response = await admin
    .patch(`/releases/${release.id}`)
    .send({ files: [files[0]], expectedValues: { files: files.toReversed() } });

  assert.equal(response.status, 200);
});

test('returns 403, not 409, for a stale edit that the role may not make', async () => {
  const { admin, client, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project);

  const response = await client
    .patch(`/tickets/${ticket.id}`)
    .send({ title: 'Renamed', expectedValues: { title: 'Stale' } });

  assert.equal(response.status, 403);
});

for (const expectedValues of ['title', ['title'], { title: 42 }, { dueAt: 'tomorrow' }]) {
  test(`returns 400 for expectedValues ${JSON.stringify(expectedValues)}`, async () => {
    const { admin, ticket } = await createPanelWithTicket();

    const response = await admin.patch(`/tickets/${ticket.id}`).send({ title: 'Renamed', expectedValues });

    assert.deepEqual(response.body.fields, { expectedValues: { code: 'invalid' } });
  });
}
