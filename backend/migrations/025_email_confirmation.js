export async function up(knex) {
  await knex.raw(`
    -- Existing accounts count as confirmed.
    alter table users add is_email_verified boolean not null default true;
    alter table users alter is_email_verified set default false;

    -- Differs from email if the code confirms a new address for that account.
    alter table email_codes add recipient_email text;
    update email_codes set recipient_email = email;
    alter table email_codes alter recipient_email set not null;
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
