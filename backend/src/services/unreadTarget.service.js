import { NOTIFICATION_TEMPLATES } from '@kwitek/common';
import { uniqBy } from 'es-toolkit';
import { db } from '../config/database.js';
import * as unreadTargetModel from '../models/unreadTarget.model.js';
import { toSinglePage } from '../utils/pagination.js';

const PROJECT_TARGETS = ['ticket', 'goals', 'releases', 'chat'];
const PROJECT_TEMPLATES = Object.keys(NOTIFICATION_TEMPLATES).filter((template) =>
  PROJECT_TARGETS.includes(NOTIFICATION_TEMPLATES[template].target),
);

/** Lists the records inside projects about which the member has an unread notification. */
export async function listUnreadTargets(membership) {
  const rows = await unreadTargetModel.listUnreadTargets(db, membership, PROJECT_TEMPLATES);
  const items = rows.map(({ template, ...row }) => {
    const { type, target } = NOTIFICATION_TEMPLATES[template];
    return { type, target, ...row };
  });
  return toSinglePage(uniqBy(items, ({ type, targetId }) => `${type} ${targetId}`));
}
