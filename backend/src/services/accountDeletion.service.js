import { isSameName } from '@kwitek/common';
import { toMediaId } from '../media/urls.js';
import * as mediaModel from '../models/media.model.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as removalModel from '../models/removal.model.js';
import * as userModel from '../models/user.model.js';
import { ApiError, assertValidField } from '../utils/errors.js';
import { runWithConfirmedPassword, runWithVerifiedUser, verifyCredentials } from './credentials.service.js';
import { publishUserChange } from './event.service.js';
import { cancelPanelGuests } from './guestMail.service.js';
import { lockPanelAndProjects } from './lock.service.js';
import { mailInaccessibleMeetings } from './meetingAccess.service.js';
import { removeMembership } from './member.service.js';

async function deletePanel(transaction, panelId, ownerId) {
  await lockPanelAndProjects(transaction, panelId);
  const members = await memberModel.listPanelMemberships(transaction, panelId);
  await cancelPanelGuests(transaction, panelId);
  for (const member of members.filter(({ userId }) => userId !== ownerId)) {
    await memberModel.deleteMembership(transaction, member);
    await mailInaccessibleMeetings(transaction, member);
  }
  await panelModel.deletePanel(transaction, panelId);

  // A member who is signed in to another panel still lists this one and holds its meetings.
  for (const { userId } of members) await publishUserChange(transaction, 'account', userId);
}

async function erasePersonalData(transaction, userId) {
  const user = await userModel.findUser(transaction, userId);
  if (user.avatarUrl) await mediaModel.deleteMedia(transaction, [toMediaId(user.avatarUrl)]);
  await removalModel.deleteRemoval(transaction, userId);
  await userModel.anonymizeUser(transaction, user);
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
      if (panelId === ownedPanel?.id) await deletePanel(transaction, panelId, userId);
      else await removeMembership(transaction, { panelId, userId });
    }

    await erasePersonalData(transaction, userId);
  });
}

/** Such an account cannot sign in, so it has no token for `deleteAccount`. */
export async function deleteAccountWithoutPanel({ email, password }, requester) {
  const credentials = await verifyCredentials({ email }, password, requester);

  await runWithVerifiedUser(credentials, new ApiError('invalid_credentials'), async (transaction, userId) => {
    if (await memberModel.findLastUsedMembership(transaction, userId))
      throw new ApiError('account_has_panel');
    await erasePersonalData(transaction, userId);
  });
}
