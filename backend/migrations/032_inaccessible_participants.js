export async function up(knex) {
  // 1.0.0 kept a participant without access when their past meeting was moved to the future.
  await knex.raw(`
    delete from meeting_participants using meetings
    where meetings.id = meeting_id and end_at > now() and not exists (
      select from memberships
      where (memberships.panel_id, memberships.user_id) = (meetings.panel_id, meeting_participants.user_id)
        and (role <> 'client' or exists (
          select from project_clients where (project_id, user_id) = (meetings.project_id, memberships.user_id)
        ))
    )`);
}

export { rejectRollback as down } from '../src/config/database.js';
