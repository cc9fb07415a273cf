export async function up(knex) {
  await knex.raw(`
    -- Serves the assigned view, which has closed tickets that await a reply, and the unassigned view.
    -- The included columns let the queue's counts read only this index.
    drop index tickets_assignee_id_project_id_idx;
    create index on tickets (panel_id, assignee_id, project_id) include (status, awaiting_party, due_at)
      where status not in ('done', 'rejected') or awaiting_party = 'staff';
  `);
}

export { rejectRollback as down } from '../src/config/database.js';
