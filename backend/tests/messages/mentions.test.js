import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket } from '../helpers/members.js';
import { listNotifications, listPushes } from '../helpers/notifications.js';
import { createTestComment, createTestMessage, readBody } from '../helpers/records.js';
import { createOutsiders } from '../helpers/scenario.js';

const THREADS = [
  {
    type: 'comment',
    template: 'mention',
    setting: 'comments',
    expectedText: 'Anna mentioned you on #1 in Website',
    getPath: ({ ticket }) => `/tickets/${ticket.id}/comments`,
  },
  {
    type: 'chat',
    template: 'chat_mention',
    setting: 'chat',
    expectedText: 'Anna mentioned you in the Website chat',
    getPath: ({ project }) => `/projects/${project.id}/messages`,
  },
];

function postMention(author, path, mentionedMember, fields) {
  return author
    .post(path)
    .send({ text: `@${mentionedMember.name}`, mentionedUserIds: [mentionedMember.id], ...fields });
}

async function listTemplates(member, type) {
  return (await listNotifications(member, type)).map(({ template }) => template);
}

for (const { type, template, setting, expectedText, getPath } of THREADS) {
  test(`sends one ${template} push in place of the ordinary one`, async () => {
    const panel = await createPanelWithTicket();

    await readBody(postMention(panel.client, getPath(panel), panel.admin));

    const pushTemplates = (await listPushes(panel.admin, type)).map(({ data }) => data.template);
    const texts = (await listNotifications(panel.admin, type)).map(({ text }) => text);
    assert.deepEqual([pushTemplates, texts], [[template], [expectedText]]);
  });

  test(`sends the ordinary ${type} notification to a reader who is not mentioned`, async () => {
    const panel = await createPanelWithTicket();

    await readBody(postMention(panel.client, getPath(panel), panel.team));

    assert.deepEqual(await listTemplates(panel.admin, type), [type]);
  });

  test(`returns the mentioned users of a ${type} record`, async () => {
    const panel = await createPanelWithTicket();

    const record = await readBody(postMention(panel.admin, getPath(panel), panel.client));

    assert.deepEqual(record.mentionedUsers, [{ id: panel.client.id, name: 'Anna' }]);
  });

  test(`sends no ${template} to a member who muted its type`, async () => {
    const panel = await createPanelWithTicket();
    await readBody(panel.team.patch('/me/notification-settings').send({ [setting]: false }));

    await readBody(postMention(panel.admin, getPath(panel), panel.team));

    assert.deepEqual(await listTemplates(panel.team, type), []);
  });

  test(`returns 400 for a ${template} of anyone who cannot read the project`, async () => {
    const panel = await createPanelWithTicket();

    for (const outsider of Object.values(await createOutsiders(panel))) {
      const { status, body } = await postMention(panel.admin, getPath(panel), outsider);

      assert.deepEqual([status, body.fields], [400, { mentionedUserIds: { code: 'unavailable' } }]);
    }
  });
}

test('returns 400 when an internal note mentions a client', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();

  const response = await postMention(admin, `/tickets/${ticket.id}/comments`, client, { isInternal: true });

  assert.deepEqual([response.status, response.body.reason], [400, 'mention']);
});

test('sets params.isInternal on a mention in an internal note', async () => {
  const { admin, team, ticket } = await createPanelWithTicket();

  const note = await createTestComment(admin, ticket, { isInternal: true, mentionedUserIds: [team.id] });

  const [{ template, params }] = await listNotifications(team, 'comment');
  assert.deepEqual([template, params], ['mention', { commentId: note.id, isInternal: true }]);
});

test('sends a mention to a client who is mentioned in a question', async () => {
  const { team, client, ticket } = await createPanelWithTicket();

  await createTestComment(team, ticket, { isQuestion: true, mentionedUserIds: [client.id] });

  const templates = (await listNotifications(client, 'comment')).map(({ template }) => template);
  assert.deepEqual(templates, ['mention']);
});

test("sends the ticket's later comments to a mentioned team member", async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket, { mentionedUserIds: [team.id] });

  await createTestComment(client, ticket);

  assert.deepEqual(await listTemplates(team, 'comment'), ['comment', 'mention']);
});

test('sends no later comment once the only mention is deleted', async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  const comment = await createTestComment(admin, ticket, { mentionedUserIds: [team.id] });
  await readBody(admin.delete(`/comments/${comment.id}`));

  await createTestComment(client, ticket);

  assert.deepEqual(await listTemplates(team, 'comment'), []);
});

test('keeps a chat mention when later messages arrive', async () => {
  const { admin, team, project } = await createPanelWithTicket();
  await createTestMessage(admin, project, { mentionedUserIds: [team.id] });

  await createTestMessage(admin, project);
  await createTestMessage(admin, project);

  assert.deepEqual(await listTemplates(team, 'chat'), ['chat', 'chat_mention']);
});

test('skips a mentioning message when the unread notification of a deleted one moves back', async () => {
  const { admin, team, project } = await createPanelWithTicket();
  await createTestMessage(admin, project, { text: 'First' });
  await createTestMessage(admin, project, { text: '@Marek', mentionedUserIds: [team.id] });
  const lastMessage = await createTestMessage(admin, project);

  await readBody(admin.delete(`/messages/${lastMessage.id}`));

  const previews = (await listNotifications(team, 'chat')).map(({ preview }) => preview);
  assert.deepEqual(previews, ['@Marek', 'First']);
});
