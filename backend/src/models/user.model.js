import { hasAnyField } from '../utils/changes.js';
import { selectPhotoUrl } from './media.model.js';
import { getDatabaseTime } from './query.js';

const PROFILE_COLUMNS = [
  'id',
  'email',
  'isEmailVerified',
  'name',
  selectPhotoUrl('users', 'avatarUrl'),
  'language',
  'chosenLanguage',
  'timeZone',
  'syncAllMeetings',
  'createdAt',
];
const CREDENTIAL_COLUMNS = ['id', 'email', 'passwordHash', 'resetIpHash'];
const UNIQUE_VIOLATION_CODE = '23505';

export function findUser(connection, userId) {
  return connection('users').where('id', userId).first(PROFILE_COLUMNS);
}

/** `conditions` is `{id}` or `{email}`. */
export function findCredentials(connection, conditions) {
  return connection('users').where(conditions).first(CREDENTIAL_COLUMNS);
}

export function findNotificationPreferences(connection, userId) {
  return connection('users').where('id', userId).first('mutedNotificationTypes', 'emailDigest');
}

/** Serializes writes to an account and returns its credentials. Take this lock before any panel's. */
export function lockUser(transaction, userId) {
  return findCredentials(transaction, { id: userId }).forNoKeyUpdate();
}

/** Returns undefined if the address is taken. */
export async function insertUser(transaction, fields) {
  const [user] = await transaction('users').insert(fields).onConflict('email').ignore().returning('id');
  return user;
}

export async function updateUser(transaction, userId, changes) {
  if (hasAnyField(changes)) await transaction('users').where('id', userId).update(changes);
}

/** Returns whether a row has changed. */
export async function markEmailVerified(transaction, { id, email }) {
  const rowCount = await transaction('users')
    .where({ id, email, isEmailVerified: false })
    .update({ isEmailVerified: true });
  return rowCount > 0;
}

/** Sets the confirmed address `newEmail`. Returns false if it is taken, which aborts `transaction`. */
export async function changeEmail(transaction, { id, email }, newEmail) {
  try {
    await updateUser(transaction, id, { email: newEmail, isEmailVerified: true });
  } catch (error) {
    if (error.code === UNIQUE_VIOLATION_CODE) return false;
    throw error;
  }
  // `anonymizeUser` finds the used invites by the current address.
  await transaction('invites').where({ email }).whereNotNull('usedAt').update({ email: newEmail });
  return true;
}

/** Erases the personal data. The row stays, because the user's tickets and comments reference it. */
export async function anonymizeUser(transaction, { id, email }) {
  await transaction('emailCodes').where({ email }).delete();
  await transaction('invites').where({ email }).whereNotNull('usedAt').delete();
  await transaction('idempotencyKeys').where('userId', id).delete();
  await updateUser(transaction, id, {
    email: null,
    passwordHash: null,
    resetIpHash: null,
    name: '',
    deletedAt: getDatabaseTime(),
  });
}
