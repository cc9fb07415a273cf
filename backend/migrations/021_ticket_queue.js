export async function up(knex) {
  await knex.raw(`
    -- Serves the assigned view, which has closed tickets that await a reply, and the unassigned view.
    drop index tickets_assignee_id_project_id_idx;
    create index on tickets (assignee_id, panel_id, project_id)
      where status not in ('done', 'rejected') or awaiting_party = 'staff';
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
