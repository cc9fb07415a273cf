export async function up(knex) {
  await knex.raw(`
    -- The creation time of the oldest message whose unread notification this chat notification replaced.
    alter table notifications add unread_since timestamptz(3);

    -- 1.0.0 deleted the replaced notifications, but kept the read ones. A message therefore counts as unread
    -- if it is newer than both the reader's membership and their last read message.
    update notifications as unread set unread_since = (
      select min(created_at) from messages
      where project_id = unread.project_id and created_at > greatest(
        (select created_at from memberships where panel_id = unread.panel_id and user_id = unread.user_id),
        (
          select max(read_messages.created_at)
          from notifications join messages as read_messages on read_messages.id = message_id
          where notifications.project_id = unread.project_id and user_id = unread.user_id and read
        )
      )
    )
    where template = 'chat' and not read;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
