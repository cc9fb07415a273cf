import assert from 'node:assert/strict';
import sharp from 'sharp';

/** Awaits a supertest request that must succeed, and returns its body. */
export async function readBody(request) {
  const response = await request;
  assert.ok(response.ok, `${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  return response.body;
}

export async function listItems(member, path, query = {}) {
  const { items } = await readBody(member.get(path).query(query));
  return items;
}

export function createTestWorkspace(admin, name) {
  return readBody(admin.post('/workspaces').send({ name }));
}

export function createTestProject(admin, fields) {
  return readBody(admin.post('/projects').send({ name: 'Mobile app', ...fields }));
}

export function updateTestProject(admin, project, fields) {
  return readBody(admin.patch(`/projects/${project.id}`).send(fields));
}

export function deleteTestProject(admin, project) {
  return readBody(admin.delete(`/projects/${project.id}`).query({ confirmName: project.name }));
}

export function postTicket(member, project, fields) {
  return member
    .post('/tickets')
    .send({ projectId: project.id, title: 'Checkout fails', category: 'bug', ...fields });
}

export function createTestTicket(member, project, fields) {
  return readBody(postTicket(member, project, fields));
}

export function updateTestTicket(member, ticket, fields) {
  return readBody(member.patch(`/tickets/${ticket.id}`).send(fields));
}

export function createTestComment(member, ticket, fields) {
  return readBody(member.post(`/tickets/${ticket.id}/comments`).send({ text: 'Any news?', ...fields }));
}

export function createTestMessage(member, project, fields) {
  return readBody(member.post(`/projects/${project.id}/messages`).send({ text: 'Hello', ...fields }));
}

export function createTestImage({ width = 40, height = 30 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export async function uploadTestPhoto(member, image = createTestImage().jpeg()) {
  const content = await image.toBuffer();
  return readBody(member.post('/media').attach('file', content, 'photo.jpg'));
}

export function uploadTestFile(member, { name = 'Handbook.pdf', content = Buffer.from('handbook') } = {}) {
  return readBody(member.post('/media?mediaType=file').field('name', name).attach('file', content, 'upload'));
}
