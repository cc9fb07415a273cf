function defineTemplate(type, setting, mailPolicy, target) {
  return { type, setting, mailPolicy, target };
}

/**
 * - `setting` is the user's switch for every template of that `type`.
 * - `mailPolicy` is `digest` (hourly), `priority` (after 2 minutes unread), `immediate` or `never`. A changed or
 *   cancelled meeting is mailed immediately, because a closed app may still hold an alarm for the old time.
 * - `target` is what a tap opens. It is `calendar` where the reader can no longer open the meeting, or
 *   where several records are concerned.
 */
export const NOTIFICATION_TEMPLATES = {
  ticket_new: defineTemplate('ticket_new', 'ticketNew', 'digest', 'ticket'),
  ticket_urgent: defineTemplate('ticket_new', 'ticketNew', 'priority', 'ticket'),
  comment: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  question: defineTemplate('comment', 'comments', 'priority', 'ticket'),
  internal_note: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  mention: defineTemplate('comment', 'comments', 'priority', 'ticket'),
  answer_reminder: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  approval_requested: defineTemplate('comment', 'comments', 'priority', 'ticket'),
  approval_approved: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  approval_declined: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  sign_off_accepted: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  sign_off_disputed: defineTemplate('comment', 'comments', 'digest', 'ticket'),
  assigned: defineTemplate('assigned', 'assigned', 'digest', 'ticket'),
  handover: defineTemplate('assigned', 'assigned', 'digest', 'calendar'),
  status: defineTemplate('status', 'statusChanges', 'digest', 'ticket'),
  status_question: defineTemplate('status', 'statusChanges', 'priority', 'ticket'),
  chat: defineTemplate('chat', 'chat', 'digest', 'chat'),
  chat_mention: defineTemplate('chat', 'chat', 'priority', 'chat'),
  ticket_due: defineTemplate('deadline', 'deadlines', 'digest', 'ticket'),
  due_changed: defineTemplate('deadline', 'deadlines', 'digest', 'ticket'),
  due_removed: defineTemplate('deadline', 'deadlines', 'digest', 'ticket'),
  goal_due: defineTemplate('deadline', 'deadlines', 'digest', 'goals'),
  meeting_invited: defineTemplate('meeting', 'meetings', 'priority', 'meeting'),
  meeting_booked: defineTemplate('meeting', 'meetings', 'priority', 'meeting'),
  meeting_moved: defineTemplate('meeting', 'meetings', 'immediate', 'meeting'),
  meeting_updated: defineTemplate('meeting', 'meetings', 'immediate', 'meeting'),
  meeting_removed: defineTemplate('meeting', 'meetings', 'digest', 'calendar'),
  meeting_cancelled: defineTemplate('meeting', 'meetings', 'immediate', 'calendar'),
  meeting_declined: defineTemplate('meeting', 'meetings', 'digest', 'meeting'),
  meeting_summary: defineTemplate('meeting', 'meetings', 'digest', 'meeting'),
  meeting_reminder: defineTemplate('meeting', 'meetings', 'never', 'meeting'),
  project_meetings_cancelled: defineTemplate('meeting', 'meetings', 'immediate', 'calendar'),
  project_meetings_restored: defineTemplate('meeting', 'meetings', 'immediate', 'calendar'),
  proposal_call: defineTemplate('meeting', 'meetings', 'priority', 'proposal'),
  proposal_move: defineTemplate('meeting', 'meetings', 'priority', 'proposal'),
  proposal_declined: defineTemplate('meeting', 'meetings', 'priority', 'proposal'),
  release: defineTemplate('release', 'releases', 'digest', 'releases'),
  release_updated: defineTemplate('release', 'releases', 'digest', 'releases'),
};

export const NOTIFICATION_SETTING_BY_TYPE = Object.fromEntries(
  Object.values(NOTIFICATION_TEMPLATES).map(({ type, setting }) => [type, setting]),
);
export const NOTIFICATION_SETTINGS = [...Object.values(NOTIFICATION_SETTING_BY_TYPE), 'emailDigest'];

/** The fields of a notification that a push carries in its `data`. */
export const PUSH_DATA_FIELDS = ['id', 'type', 'template', 'panelId', 'projectId', 'targetId', 'params'];
