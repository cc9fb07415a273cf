// A reader has at most one unread notification per chat. It quotes the newest unread message, and also stands
// for the messages from its `unread_since` on. A mention is a separate notification, which is never merged.

/** Replaces the earlier unread chat notifications of `userIds` with their notification of `message`. */
export async function mergeUnreadNotifications(transaction, { id, panelId, projectId }, userIds) {
  await transaction.raw(
    `with replaced as (
      delete from notifications
      where user_id = any(:userIds) and not read and panel_id = :panelId and target_id = :projectId
        and template = 'chat' and message_id <> :id
      returning user_id, coalesce(unread_since, (select created_at from messages where id = message_id)) as since
    )
    update notifications set unread_since = replaced.since
    from replaced
    where message_id = :id and notifications.user_id = replaced.user_id`,
    { id, panelId, projectId, userIds },
  );
}

/** Makes each unread notification of `message` quote its reader's previous unread message, if there is one. */
export async function moveUnreadNotifications(transaction, { id, projectId, createdAt }) {
  await transaction.raw(
    `update notifications
    set message_id = previous.id, actor_id = previous.author_id, created_at = previous.created_at
    from notifications as unread
    cross join lateral (
      select id, author_id, created_at from messages
      where project_id = :projectId and id <> :id and author_id <> unread.user_id
        and unread.user_id <> all(mentioned_user_ids)
        and created_at between unread.unread_since and :createdAt
      order by created_at desc, id desc
      limit 1
    ) as previous
    where notifications.id = unread.id and unread.message_id = :id and not unread.read`,
    { id, projectId, createdAt },
  );
}
