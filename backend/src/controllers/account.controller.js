import * as accountService from '../services/account.service.js';
import * as accountDeletionService from '../services/accountDeletion.service.js';
import * as emailAddressService from '../services/emailAddress.service.js';
import * as passwordService from '../services/password.service.js';

export async function getAccount({ membership }, response) {
  response.json(await accountService.getAccount(membership));
}

export async function updateAccount({ membership, input }, response) {
  response.json(await accountService.updateAccount(membership, input));
}

export async function deleteAccount({ membership, input }, response) {
  await accountDeletionService.deleteAccount(membership, input);
  response.status(204).end();
}

export async function changePassword({ membership, input }, response) {
  await passwordService.changePassword(membership, input);
  response.status(204).end();
}

export async function requestConfirmation({ membership, input }, response) {
  await emailAddressService.requestConfirmation(membership, input);
  response.status(204).end();
}

export async function confirmEmail({ membership, input }, response) {
  response.json(await emailAddressService.confirmEmail(membership, input));
}

export async function getNotificationSettings({ membership }, response) {
  response.json(await accountService.getNotificationSettings(membership));
}

export async function updateNotificationSettings({ membership, input }, response) {
  response.json(await accountService.updateNotificationSettings(membership, input));
}
