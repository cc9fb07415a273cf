import { canManagePanel } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import { PLAN_LIMITS } from '../config/plans.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as usageModel from '../models/usage.model.js';
import * as userModel from '../models/user.model.js';
import * as workspaceModel from '../models/workspace.model.js';
import { hasAnyField } from '../utils/changes.js';
import { assertAllowed, requireRecord } from '../utils/errors.js';
import { publishChange } from './event.service.js';
import { lockPanel } from './lock.service.js';

const FIRST_WORKSPACE_NAMES = { en: 'General', pl: 'Ogólne', ru: 'Основное' };

async function savePanelChanges(transaction, panelId, changes) {
  await panelModel.updatePanel(transaction, panelId, changes);
  await publishChange(transaction, 'panel', { id: panelId, panelId });
}

/** Creates a panel with one workspace and returns its id. `panelName` defaults to the owner's name. */
export async function createPanel(transaction, ownerId, panelName) {
  const { name, language } = await userModel.findUser(transaction, ownerId);
  const { id: panelId } = await panelModel.insertPanel(transaction, { ownerId, name: panelName ?? name });
  await memberModel.insertMembership(transaction, { panelId, userId: ownerId, role: 'admin' });
  await workspaceModel.insertWorkspace(transaction, { panelId, name: FIRST_WORKSPACE_NAMES[language] });
  return panelId;
}

export async function getPanel(membership) {
  const panel = requireRecord(await panelModel.findPanel(db, membership.panelId));
  if (!canManagePanel(membership)) return panel;
  return {
    ...panel,
    limits: PLAN_LIMITS[panel.plan],
    proLimits: PLAN_LIMITS.pro,
    usage: await usageModel.getPanelUsage(db, panel.id),
  };
}

export async function updatePanel(membership, changes) {
  await runTransaction(async (transaction) => {
    await lockPanel(transaction, membership);
    assertAllowed(canManagePanel(membership));
    if (hasAnyField(changes)) await savePanelChanges(transaction, membership.panelId, changes);
  });
  return getPanel(membership);
}

/** Returns the panel's name. */
export async function setOwnerPlan(ownerEmail, plan) {
  const owner = await userModel.findCredentials(db, { email: ownerEmail });
  const panel = owner && (await panelModel.findPanelByOwner(db, owner.id));
  if (!panel) throw new Error(`No panel is owned by "${ownerEmail}"`);

  await runTransaction((transaction) => savePanelChanges(transaction, panel.id, { plan }));
  return panel.name;
}
