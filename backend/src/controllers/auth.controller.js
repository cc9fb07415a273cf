import * as accountDeletionService from '../services/accountDeletion.service.js';
import * as authService from '../services/auth.service.js';
import * as passwordService from '../services/password.service.js';

export async function signUp({ input }, response) {
  response.status(201).json(await authService.signUp(input));
}

export async function signIn({ input }, response) {
  response.json(await authService.signIn(input));
}

export async function acceptInvite({ input }, response) {
  response.status(201).json(await authService.acceptInvite(input));
}

export async function requestPasswordReset({ input }, response) {
  await passwordService.requestPasswordReset(input);
  response.status(204).end();
}

export async function confirmPasswordReset({ input }, response) {
  await passwordService.confirmPasswordReset(input);
  response.status(204).end();
}

export async function deleteAccountWithoutPanel({ input }, response) {
  await accountDeletionService.deleteAccountWithoutPanel(input);
  response.status(204).end();
}
