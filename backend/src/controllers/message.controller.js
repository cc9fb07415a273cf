import * as messageService from '../services/message.service.js';

export async function listMessages({ membership, input }, response) {
  const { projectId, ...page } = input;
  response.json(await messageService.listMessages(membership, projectId, page));
}

export async function createMessage({ membership, input }, response) {
  const { projectId, ...fields } = input;
  response.status(201).json(await messageService.createMessage(membership, projectId, fields));
}

export async function deleteMessage({ membership, input }, response) {
  await messageService.deleteMessage(membership, input.messageId);
  response.status(204).end();
}
