import { canManagePanel } from '@kwitek/common';
import { GIGABYTE, PLAN_LIMITS } from '../config/plans.js';
import * as usageModel from '../models/usage.model.js';
import { ApiError } from '../utils/errors.js';

const ERROR_FACTORIES = {
  activeProjects: (limit) => new ApiError('project_limit_reached', { limit }),
  staff: (limit) => new ApiError('staff_limit_reached', { limit }),
};

/**
 * Call it after a write that raises the usage of `limitName`, while holding the lock that serializes such
 * writes. Throwing rolls the write back.
 */
export async function assertWithinPlan(transaction, panelId, limitName) {
  const limit = PLAN_LIMITS[await usageModel.getPanelPlan(transaction, panelId)][limitName];
  if (limit === null) return;

  const usage = await usageModel.getPanelUsage(transaction, panelId);
  if (usage[limitName] > limit) throw ERROR_FACTORIES[limitName](limit);
}

/** Does the same for storage. `addedBytes` are bytes that the panel's usage does not include yet. */
export async function assertStorageWithinPlan(connection, membership, addedBytes = 0) {
  const limit = PLAN_LIMITS[await usageModel.getPanelPlan(connection, membership.panelId)].storageBytes;
  const { storageBytes } = await usageModel.getPanelUsage(connection, membership.panelId);
  if (storageBytes + addedBytes <= limit) return;

  const reason = canManagePanel(membership) ? undefined : 'non_admin';
  throw new ApiError('storage_limit_reached', { limit: limit / GIGABYTE, reason });
}
