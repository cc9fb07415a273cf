// A closed app keeps the alarms of meetings that its user may no longer read. A notification cannot report
// that, because it is deleted with the access, so the mail's job carries the titles and times itself.
import { db } from '../config/database.js';
import { isUpcoming } from '../domain/meetingEdits.js';
import { buildMeetingListParams } from '../domain/meetingNotifications.js';
import { composeMeetingAccessMail } from '../mail/notificationMail.js';
import * as digestModel from '../models/digest.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as meetingAccessModel from '../models/meetingAccess.model.js';
import * as panelModel from '../models/panel.model.js';
import * as userModel from '../models/user.model.js';

/** Call it after the user's membership or grants have changed, and before their participations are deleted. */
export async function mailInaccessibleMeetings(transaction, { panelId, userId }) {
  const meetings = await meetingAccessModel.listInaccessibleMeetings(transaction, { panelId, userId });
  if (meetings.length === 0) return;

  const { mutedNotificationTypes } = await userModel.findNotificationPreferences(transaction, userId);
  if (mutedNotificationTypes.includes('meeting')) return;

  const { name: panelName } = await panelModel.findPanel(transaction, panelId);
  await enqueueJobs(transaction, 'sendMeetingAccessMail', [{ userId, panelName, meetings }]);
}

/** Leaves out the meetings that ended, or that the user rejoined, while the job was queued. */
export async function prepareMeetingAccessMail({ userId, panelName, meetings: queuedMeetings }) {
  const queuedIds = queuedMeetings.map(({ id }) => id);
  const rejoinedIds = await meetingAccessModel.listParticipatingMeetingIds(db, userId, queuedIds);
  const meetings = queuedMeetings.filter(
    (meeting) => isUpcoming(meeting) && !rejoinedIds.includes(meeting.id),
  );
  const recipient = await digestModel.findMailRecipient(db, userId);
  if (!recipient || meetings.length === 0) return null;

  const reader = await userModel.findUser(db, userId);
  return composeMeetingAccessMail(recipient, { panelName, reader, params: buildMeetingListParams(meetings) });
}
