import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTransaction } from '../../src/config/database.js';
import { findVisibleComment } from '../../src/models/comment.model.js';
import { createOtherProject, createPanelWithTicket } from '../helpers/members.js';
import {
  createTestComment,
  createTestMessage,
  createTestProject,
  createTestTicket,
  listItems,
  readBody,
  uploadTestFile,
  uploadTestPhoto,
} from '../helpers/records.js';
import { isMediaStored } from '../helpers/testServer.js';

const RECORD_CREATORS = {
  ticket: ({ client, project }, fields) => createTestTicket(client, project, fields),
  comment: ({ client, ticket }, fields) => createTestComment(client, ticket, { text: '', ...fields }),
  message: ({ client, project }, fields) => createTestMessage(client, project, { text: null, ...fields }),
};

/** A client creates the record, with the file as its only content. */
async function createRecordWithFile(recordType, upload) {
  const panel = await createPanelWithTicket();
  const file = await uploadTestFile(panel.client, { name: 'Brief.pdf', ...upload });
  const record = await RECORD_CREATORS[recordType](panel, { files: [{ url: file.url }] });
  return { ...panel, file, record, recordPath: `/${recordType}s/${record.id}` };
}

async function getLatestPreview(member) {
  const [{ preview }] = await listItems(member, '/notifications');
  return preview;
}

for (const recordType of Object.keys(RECORD_CREATORS)) {
  test(`returns the name, URL and size of a ${recordType}'s file`, async () => {
    const { record, file } = await createRecordWithFile(recordType, { content: Buffer.from('brief') });

    assert.deepEqual(record.files, [{ name: 'Brief.pdf', url: file.url, size: 5 }]);
  });

  test(`serves a ${recordType}'s HTML file unchanged, as a download under its name`, async () => {
    const content = Buffer.from('<h1>Zażółć</h1>');
    const { team, file } = await createRecordWithFile(recordType, { name: 'Отчёт.html', content });

    const { body, headers } = await team.get(file.url);

    assert.deepEqual([body, headers['content-type']], [content, 'application/octet-stream']);
    assert.match(
      headers['content-disposition'],
      new RegExp(`^attachment;.*${encodeURIComponent('Отчёт.html')}$`),
    );
  });

  test(`returns 404 for a ${recordType}'s file to a client of another project`, async () => {
    const { admin, file } = await createRecordWithFile(recordType);
    const { otherClient } = await createOtherProject(admin);

    assert.equal((await otherClient.get(file.url)).status, 404);
  });

  test(`counts a ${recordType}'s file in the plan until both are deleted`, async () => {
    const { admin, file, recordPath } = await createRecordWithFile(recordType);
    const getUsedBytes = async () => (await readBody(admin.get('/panel'))).usage.storageBytes;
    assert.equal(await getUsedBytes(), file.size);

    await readBody(admin.delete(recordPath));

    assert.deepEqual([await getUsedBytes(), await isMediaStored(file.url)], [0, false]);
  });
}

for (const recordType of ['ticket', 'comment']) {
  test(`keeps a ${recordType}'s files when a photo is added`, async () => {
    const { client, file, recordPath } = await createRecordWithFile(recordType);
    const { url } = await uploadTestPhoto(client);

    const { photoUrls, files } = await readBody(client.patch(recordPath).send({ photoUrls: [url] }));

    assert.deepEqual([photoUrls, files], [[url], [file]]);
  });

  test(`returns a ${recordType}'s photos and files in the order of its last edit`, async () => {
    const { client, file, recordPath } = await createRecordWithFile(recordType);
    const photos = [await uploadTestPhoto(client), await uploadTestPhoto(client)];
    const expectedFiles = [await uploadTestFile(client), file];
    const expectedUrls = [photos[1].url, photos[0].url];

    const { photoUrls, files } = await readBody(
      client.patch(recordPath).send({ photoUrls: expectedUrls, files: expectedFiles }),
    );

    assert.deepEqual([photoUrls, files], [expectedUrls, expectedFiles]);
  });

  test(`deletes the file that an edit of a ${recordType} replaces`, async () => {
    const { client, file, recordPath } = await createRecordWithFile(recordType);
    const newFile = await uploadTestFile(client, { name: 'Brief.pdf' });

    const { files } = await readBody(
      client.patch(recordPath).send({ files: [newFile], expectedValues: { files: [file] } }),
    );

    assert.deepEqual([files, await isMediaStored(file.url)], [[newFile], false]);
  });

  test(`does not mark a ${recordType} as changed when its own files are sent again`, async () => {
    const { client, record, recordPath } = await createRecordWithFile(recordType);

    assert.deepEqual(await readBody(client.patch(recordPath).send({ files: record.files })), record);
  });

  test(`returns 409 with a ${recordType}'s current files if other files were expected`, async () => {
    const { client, file, recordPath } = await createRecordWithFile(recordType);

    const { status, body } = await client
      .patch(recordPath)
      .send({ files: [await uploadTestFile(client)], expectedValues: { files: [] } });

    assert.deepEqual([status, body.currentValues], [409, { files: [file] }]);
  });
}

for (const recordType of ['comment', 'message']) {
  test(`names a ${recordType}'s file in its notification`, async () => {
    const { admin } = await createRecordWithFile(recordType);

    assert.equal(await getLatestPreview(admin), 'Brief.pdf');
  });
}

test('lists each comment of a thread with its own author and attachments', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const photoUrls = [(await uploadTestPhoto(admin)).url];
  const files = [await uploadTestFile(client)];
  await createTestComment(admin, ticket, { photoUrls });
  await createTestComment(client, ticket, { files });
  await createTestComment(admin, ticket);

  const comments = await listItems(client, `/tickets/${ticket.id}/comments`);

  assert.deepEqual(
    comments.map((comment) => [comment.author.id, comment.photoUrls, comment.files]),
    [
      [admin.id, [], []],
      [client.id, [], files],
      [admin.id, photoUrls, []],
    ],
  );
});

test("orders a comment's attachments by position when no index supplies that order", async () => {
  const { admin, panelId, ticket } = await createPanelWithTicket();
  const photoUrls = [(await uploadTestPhoto(admin)).url, (await uploadTestPhoto(admin)).url];
  const files = [await uploadTestFile(admin), await uploadTestFile(admin, { name: 'Offer.pdf' })];
  const { id } = await createTestComment(admin, ticket, { photoUrls, files });

  const comment = await runTransaction(async (transaction) => {
    // An update stores the first attachments behind the others, where a sequential scan reads them last.
    await transaction('media').where({ commentId: id, position: 1 }).update({ position: 0 });
    await transaction.raw('set local enable_indexscan = off; set local enable_bitmapscan = off');
    return findVisibleComment(transaction, { panelId, role: 'admin' }, id).options({ isPrepared: false });
  });

  assert.deepEqual([comment.photoUrls, comment.files], [photoUrls, files]);
});

test('previews the text and then every file name', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  const files = [
    await uploadTestFile(admin, { name: 'Offer.pdf' }),
    await uploadTestFile(admin, { name: 'Offer.pdf' }),
  ];

  await createTestComment(admin, ticket, { text: 'Two variants', files });

  assert.equal(await getLatestPreview(client), 'Two variants · Offer.pdf, Offer (2).pdf');
});

test("names the files of the queue's last comment", async () => {
  const { admin } = await createRecordWithFile('comment');

  const [{ lastComment }] = await listItems(admin, '/tickets', { sort: 'urgency' });

  assert.equal(lastComment.fileNames, 'Brief.pdf');
});

test('lists the files of a ticket that is found by its number', async () => {
  const { admin, file, record } = await createRecordWithFile('ticket');

  const [{ files }] = await listItems(admin, '/tickets', { search: `#${record.number}` });

  assert.deepEqual(files, [file]);
});

test("refuses to remove a comment's only content", async () => {
  const { client, recordPath } = await createRecordWithFile('comment');

  const { body } = await client.patch(recordPath).send({ files: [] });

  assert.deepEqual(body.fields, { text: { code: 'required' } });
});

test("returns 403 when a team member changes the files of a client's ticket", async () => {
  const { team, recordPath } = await createRecordWithFile('ticket');

  assert.equal((await team.patch(recordPath).send({ files: [] })).status, 403);
});

test("serves an internal note's file to staff and not to a client", async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  const file = await uploadTestFile(team);
  await createTestComment(team, ticket, { files: [file], isInternal: true });

  const responses = await Promise.all([admin.get(file.url), client.get(file.url)]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 404],
  );
});

test('returns 404 to a client for the files of a ticket that was moved to another project', async () => {
  const { admin, client, project } = await createPanelWithTicket();
  const files = [await uploadTestFile(admin), await uploadTestFile(admin)];
  const ticket = await createTestTicket(admin, project, { files: [files[0]] });
  await createTestComment(admin, ticket, { files: [files[1]] });
  const { id: projectId } = await createTestProject(admin);

  await readBody(admin.patch(`/tickets/${ticket.id}`).send({ projectId }));

  const responses = await Promise.all(files.map(({ url }) => client.get(url)));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [404, 404],
  );
});

test('does not let a client attach a release file, which would bypass its download record', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  const files = [await uploadTestFile(admin)];
  await readBody(admin.post(`/projects/${project.id}/releases`).send({ title: 'Beta', files }));

  const { body } = await client.post(`/tickets/${ticket.id}/comments`).send({ files });

  assert.deepEqual(body.fields, { files: { code: 'unavailable' } });
});
