import * as commentService from '../services/comment.service.js';

export async function listComments({ membership, input }, response) {
  const { ticketId, ...page } = input;
  response.json(await commentService.listComments(membership, ticketId, page));
}

export async function createComment({ membership, input }, response) {
  const { ticketId, ...fields } = input;
  response.status(201).json(await commentService.createComment(membership, ticketId, fields));
}

export async function updateComment({ membership, input }, response) {
  const { commentId, ...fields } = input;
  response.json(await commentService.updateComment(membership, commentId, fields));
}

export async function deleteComment({ membership, input }, response) {
  await commentService.deleteComment(membership, input.commentId);
  response.status(204).end();
}
