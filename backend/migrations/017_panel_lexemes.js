export async function up(knex) {
  await knex.raw(`
    -- Building the index afterwards is faster than updating it for each row.
    drop index tickets_search_vector_idx;
    update tickets set search_vector = array_to_tsvector(array(
      select left(panel_id::text, 4) || lexeme from unnest(tsvector_to_array(search_vector)) as lexeme
    ));
    create index on tickets using gin (search_vector) with (gin_pending_list_limit = 64);
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
