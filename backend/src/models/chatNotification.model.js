// A reader has at most one unread notification per chat. It quotes the newest unread message, and also stands
// for the messages from its `unread_since` on. Of those, the ones from `unmailed_since` on were in no earlier mail.
// A mention is a separate notification, which is never merged.

/** Replaces the earlier unread chat notifications of `userIds` with their notification of `message`. */
export async function mergeUnreadNotifications(transaction, { id, panelId, projectId }, userIds) {
  await transaction.raw(
    `with replaced as (
      delete from notifications
      where user_id = any(:userIds) and not read and panel_id = :panelId and target_id = :projectId
        and template = 'chat' and message_id <> :id
      returning *, (select created_at from messages where id = message_id) as quoted_at
    ), merged as (
      select user_id, min(coalesce(unread_since, quoted_at)) as unread_since,
        min(coalesce(unmailed_since, quoted_at)) filter (where not is_mailed) as unmailed_since
      from replaced
      group by user_id
    )
    update notifications set unread_since = merged.unread_since, unmailed_since = merged.unmailed_since
    from merged
    where message_id = :id and notifications.user_id = merged.user_id`,
    { id, panelId, projectId, userIds },
  );
}

/** Makes each unread notification of `message` quote its reader's previous unread message, if there is one. */
export async function moveUnreadNotifications(transaction, { id, projectId, createdAt }) {
  await transaction.raw(
    `update notifications
    set message_id = previous.id, actor_id = previous.author_id, created_at = previous.created_at,
      is_mailed = unread.is_mailed or (previous.created_at >= unread.unmailed_since) is not true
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
