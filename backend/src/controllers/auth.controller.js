import * as accountDeletionService from '../services/accountDeletion.service.js';
import * as authService from '../services/auth.service.js';
import * as passwordService from '../services/password.service.js';

export async function signUp({ input, requester }, response) {
  response.status(201).json(await authService.signUp(input, requester));
}

export async function signIn({ input, requester }, response) {
  response.json(await authService.signIn(input, requester));
}

export async function acceptInvite({ input, requester }, response) {
  response.status(201).json(await authService.acceptInvite(input, requester));
}

export async function requestPasswordReset({ input }, response) {
  await passwordService.requestPasswordReset(input);
  response.status(204).end();
}

export async function confirmPasswordReset({ input, requester }, response) {
  await passwordService.confirmPasswordReset(input, requester);
  response.status(204).end();
}

export async function deleteAccountWithoutPanel({ input, requester }, response) {
  await accountDeletionService.deleteAccountWithoutPanel(input, requester);
  response.status(204).end();
}
