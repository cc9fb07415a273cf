import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { pickBy } from 'es-toolkit';

const DIGEST_TEMPLATES = Object.keys(
  pickBy(NOTIFICATION_TEMPLATES, ({ mailPolicy }) => mailPolicy === 'digest'),
);

const FROM_DUE_NOTIFICATIONS_SQL = `
  from notifications join users as readers on readers.id = user_id
  where not read and not is_mailed
    and template = any('{${DIGEST_TEMPLATES}}')
    and notifications.created_at between :createdFrom and :createdTo
    and type <> all(readers.muted_notification_types)`;

/** Sets `last_digest_at` of the users whose digest is due and returns their ids. Each is claimed by one caller. */
export async function claimDueRecipients(transaction, { now, lastDigestTo, createdFrom, createdTo }) {
  const users = await transaction.raw(
    `update users set last_digest_at = :now
    where id = any(array(
      select id from users
      where email_digest and is_email_verified and (last_digest_at is null or last_digest_at <= :lastDigestTo)
        and id = any(array(select distinct user_id ${FROM_DUE_NOTIFICATIONS_SQL}))
      for no key update skip locked
    ))
    returning id`,
    { now, lastDigestTo, createdFrom, createdTo },
  );
  return users.map(({ id }) => id);
}

/** Marks the due notifications of `userIds` as mailed, and returns one `{userId, notificationIds}` per user. */
export function claimDueNotifications(transaction, { userIds, createdFrom, createdTo }) {
  return transaction.raw(
    `with claimed as (
      update notifications set is_mailed = true
      where id = any(array(
        select notifications.id ${FROM_DUE_NOTIFICATIONS_SQL} and user_id = any(:userIds)
        for no key update of notifications skip locked
      ))
      returning id, user_id
    )
    select user_id, array_agg(id) as notification_ids from claimed group by user_id`,
    { userIds, createdFrom, createdTo },
  );
}

/** Returns undefined if the user is unconfirmed or deleted, or has turned notification mail off. */
export function findMailRecipient(connection, userId) {
  return connection('users')
    .where({ id: userId, emailDigest: true, isEmailVerified: true, deletedAt: null })
    .first('email', 'language');
}
