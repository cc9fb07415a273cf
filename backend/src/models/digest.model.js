// Claims the notifications that are due for a mail. A claim returns one `{userId, notificationIds, messageIds}`
// per mail.
import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { pickBy } from 'es-toolkit';

const IS_RECIPIENT_SQL = 'email_digest and is_email_verified and deleted_at is null';

function buildPolicySql(...mailPolicies) {
  const templates = pickBy(NOTIFICATION_TEMPLATES, ({ mailPolicy }) => mailPolicies.includes(mailPolicy));
  return `template = any('{${Object.keys(templates)}}')`;
}

const FROM_UNMAILED_SQL = `
  from notifications join users as readers on readers.id = user_id
  where not read and not is_mailed and notifications.created_at >= :createdFrom
    and type <> all(readers.muted_notification_types)`;

// A chat is due by its oldest unmailed message. Otherwise each new message would postpone the mail.
function buildFromDueSql(mailPolicy) {
  return `${FROM_UNMAILED_SQL} and ${buildPolicySql(mailPolicy)}
    and coalesce(unmailed_since, notifications.created_at) <= :createdTo`;
}

/** Marks the notifications of `fromSql` as mailed. One mail has those of a user that share `groupKeySql`. */
function buildClaimSql(fromSql, groupKeySql) {
  return `
    with claimed as (
      update notifications set is_mailed = true
      where id = any(array(
        select notifications.id ${fromSql} and user_id = any(:userIds)
        for no key update of notifications skip locked
      ))
      returning *
    )
    select user_id, array_agg(distinct claimed.id) as notification_ids,
      array_remove(array_agg(chat_messages.id), null) as message_ids
    from claimed
    left join lateral (
      select messages.id from messages as newest join messages using (project_id)
      where template = 'chat' and newest.id = claimed.message_id
        and messages.created_at between coalesce(unmailed_since, newest.created_at) and newest.created_at
        and messages.created_at >= :createdFrom
        and messages.author_id <> user_id and user_id <> all(messages.mentioned_user_ids)
    ) as chat_messages on true
    group by user_id, ${groupKeySql}`;
}

/** Returns the ids of the users with a due `priority` notification. Each is locked by one caller. */
export async function lockPriorityRecipients(transaction, { createdFrom, createdTo }) {
  const users = await transaction.raw(
    `select id from users
    where ${IS_RECIPIENT_SQL} and id = any(array(select distinct user_id ${buildFromDueSql('priority')}))
    for no key update skip locked`,
    { createdFrom, createdTo },
  );
  return users.map(({ id }) => id);
}

/** Claims one mail per target of a due `priority` notification, with all that is unread about that target. */
export function claimPriorityNotifications(transaction, { userIds, createdFrom, createdTo }) {
  const fromSql = `${FROM_UNMAILED_SQL} and ${buildPolicySql('priority', 'digest')}
    and (user_id, target_id) in (select user_id, target_id ${buildFromDueSql('priority')})`;
  return transaction.raw(buildClaimSql(fromSql, 'target_id'), { userIds, createdFrom, createdTo });
}

/** Sets `last_digest_at` of the users whose digest is due and returns their ids. Each is claimed by one caller. */
export async function claimDigestRecipients(transaction, { now, lastDigestTo, createdFrom, createdTo }) {
  const users = await transaction.raw(
    `update users set last_digest_at = :now
    where id = any(array(
      select id from users
      where ${IS_RECIPIENT_SQL} and (last_digest_at is null or last_digest_at <= :lastDigestTo)
        and id = any(array(select distinct user_id ${buildFromDueSql('digest')}))
      for no key update skip locked
    ))
    returning id`,
    { now, lastDigestTo, createdFrom, createdTo },
  );
  return users.map(({ id }) => id);
}

/** Claims one mail per user and panel. */
export function claimDigestNotifications(transaction, { userIds, createdFrom, createdTo }) {
  return transaction.raw(buildClaimSql(buildFromDueSql('digest'), 'panel_id'), {
    userIds,
    createdFrom,
    createdTo,
  });
}

/** Returns undefined if the user is unconfirmed or deleted, or has turned notification mail off. */
export function findMailRecipient(connection, userId) {
  return connection('users').where('id', userId).whereRaw(IS_RECIPIENT_SQL).first('id', 'email', 'language');
}
