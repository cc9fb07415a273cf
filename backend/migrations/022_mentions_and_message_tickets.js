export async function up(knex) {
  await knex.raw(`
    alter table comments add mentioned_user_ids uuid[] not null default '{}';
    -- Everyone whom one of the ticket's comments mentions, internal notes included.
    alter table tickets add mentioned_user_ids uuid[] not null default '{}';
    alter table messages
      add mentioned_user_ids uuid[] not null default '{}',
      -- The ticket that was made from the message.
      add ticket_id uuid references tickets on delete set null;
    create index on messages (ticket_id) where ticket_id is not null;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
