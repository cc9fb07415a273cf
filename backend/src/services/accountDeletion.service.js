import { isSameName } from '@kwitek/common';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as userModel from '../models/user.model.js';
import { assertValidField } from '../utils/errors.js';
import { replaceAvatar } from './attachment.service.js';
import { runWithConfirmedPassword } from './credentials.service.js';
import { publishUserChange } from './event.service.js';
import { lockPanelAndProjects } from './lock.service.js';
import { removeMembership } from './member.service.js';

async function deletePanel(transaction, panelId) {
  await lockPanelAndProjects(transaction, panelId);
  const members = await memberModel.listPanelMemberships(transaction, panelId);
  await panelModel.deletePanel(transaction, panelId);

  // A member who is signed in to another panel still lists this one and holds its meetings.
  for (const { userId } of members) await publishUserChange(transaction, 'account', userId);
}

/** Also deletes the panel that the user owns, whichever panel they are signed in to. */
export function deleteAccount(membership, { password, confirmName }) {
  return runWithConfirmedPassword(membership, password, async (transaction, userId) => {
    const ownedPanel = await panelModel.findPanelByOwner(transaction, userId);
    assertValidField(
      !ownedPanel || isSameName(confirmName ?? '', ownedPanel.name),
      'confirmName',
      'name_mismatch',
    );

    for (const { panelId } of await memberModel.listUserMemberships(transaction, userId)) {
      if (panelId === ownedPanel?.id) await deletePanel(transaction, panelId);
      else await removeMembership(transaction, { panelId, userId });
    }

    const user = await userModel.findUser(transaction, userId);
    await replaceAvatar(transaction, membership, { avatarUrl: null, previousAvatarUrl: user.avatarUrl });
    await userModel.anonymizeUser(transaction, user);
  });
}
