import { normalizeEmail, normalizeText } from '@kwitek/common';

/** Returns the rows of `table` whose address holds an invisible character, with the clean address. */
async function listCleanedRows(knex, table) {
  const rows = await knex(table).whereRaw("email ~ '[^ -~]'").orderBy('createdAt', 'desc');
  return rows
    .filter(({ email }) => normalizeEmail(email) !== email)
    .map((row) => ({ ...row, email: normalizeEmail(row.email) }));
}

async function listIdsWithInvisibleName(knex, table) {
  const rows = await knex(table).whereRaw("name ~ '^[^!-~]+$'").select('id', 'name');
  return rows.filter(({ name }) => normalizeText(name, {}) === '').map(({ id }) => id);
}

export async function up(knex) {
  for (const user of await listCleanedRows(knex, 'users')) {
    await knex.raw(
      'update users set email = :email where id = :id and not exists (select from users where email = :email)',
      user,
    );
  }

  for (const invite of await listCleanedRows(knex, 'invites')) {
    await knex.raw(
      `update invites set email = :email
      where id = :id and (used_at is not null or :email not in (
        select email from invites where panel_id = :panelId and used_at is null
        union all
        select email from users join memberships on user_id = users.id where panel_id = :panelId
      ))`,
      invite,
    );
  }

  // An invisible name gets the default that sign-up gives to a blank one.
  await knex.raw(
    "update users set name = left(split_part(email, '@', 1), 60) where id = any(?) and email is not null",
    [await listIdsWithInvisibleName(knex, 'users')],
  );
  await knex.raw('update panels set name = (select name from users where id = owner_id) where id = any(?)', [
    await listIdsWithInvisibleName(knex, 'panels'),
  ]);
}

export { rejectRollback as down } from '../src/config/database.js';
