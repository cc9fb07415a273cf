import { STAFF_ROLES } from '@kwitek/common';
import { db } from '../config/database.js';

export async function getPanelUsage(connection, panelId) {
  const [usage] = await connection.raw(
    `select
      (select count(*) from projects where panel_id = :panelId and not archived)::integer as active_projects,
      (
        (select count(*) from memberships where panel_id = :panelId and role = any(:roles)) +
        (
          select count(*) from invites
          where panel_id = :panelId and role = any(:roles) and used_at is null and expires_at > now()
        )
      )::integer as staff,
      coalesce((select used_bytes from panel_storage where panel_id = :panelId), 0)::float8 as storage_bytes`,
    { panelId, roles: STAFF_ROLES },
  );
  return usage;
}

export async function getPanelPlan(connection, panelId) {
  const panel = await connection('panels').where('id', panelId).first('plan');
  return panel.plan;
}

/** Covers the user's uploads in every panel. */
export async function getUnattachedBytes(connection, uploaderId) {
  const { sum } = await connection('media').where({ uploaderId, ownerId: null }).sum('size').first();
  return Number(sum);
}

/** Holds the panel's storage row lock until commit. A trigger on `media` subtracts deleted attachments. */
export async function addStorageUsage(transaction, panelId, byteCount) {
  await transaction('panelStorage')
    .insert({ panelId, usedBytes: byteCount })
    .onConflict('panelId')
    .merge({ usedBytes: db.raw('panel_storage.used_bytes + excluded.used_bytes') });
}
