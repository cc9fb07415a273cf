import { db, runTransaction } from '../config/database.js';
import { isUnsubscribeTokenValid, parseUnsubscribeUserId } from '../domain/unsubscribeToken.js';
import * as userModel from '../models/user.model.js';
import { publishUserChange } from './event.service.js';

/** Returns the user that `token` was mailed to, or null if it is invalid or their address has changed since. */
export async function findSubscriber(token, connection = db) {
  const userId = parseUnsubscribeUserId(token);
  const user = userId && (await userModel.findUser(connection, userId));
  return user && isUnsubscribeTokenValid(token, user) ? user : null;
}

/** Turns all notification mail off, and returns the same as `findSubscriber`. */
export function unsubscribeUser(token) {
  return runTransaction(async (transaction) => {
    const user = await findSubscriber(token, transaction);
    if (!user) return null;

    await userModel.updateUser(transaction, user.id, { emailDigest: false });
    await publishUserChange(transaction, 'account', user.id);
    return user;
  });
}
