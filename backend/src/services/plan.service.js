import { GIGABYTE, PLAN_LIMITS } from '../config/plans.js';
import * as usageModel from '../models/usage.model.js';
import { ApiError } from '../utils/errors.js';

const ERROR_FACTORIES = {
  activeProjects: (limit) => new ApiError('project_limit_reached', { limit }),
  staff: (limit) => new ApiError('staff_limit_reached', { limit }),
  storageBytes: (limit) => new ApiError('storage_limit_reached', { limit: limit / GIGABYTE }),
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
