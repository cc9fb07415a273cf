/** Rules for `validateText`, shared by forms and request validation. Lengths count Unicode code points. */
export const TEXT_RULES = {
  userName: { isRequired: true, isSingleLine: true, maxLength: 60 },
  panelName: { isRequired: true, isSingleLine: true, maxLength: 60 },
  workspaceName: { isRequired: true, isSingleLine: true, maxLength: 40 },
  projectName: { isRequired: true, isSingleLine: true, maxLength: 60 },
  title: { isRequired: true, isSingleLine: true, maxLength: 120 },
  description: { maxLength: 5000 },
  message: { maxLength: 3000 },
  approval: { isRequired: true, maxLength: 3000 },
  location: { isSingleLine: true, maxLength: 200 },
  fileName: { isRequired: true, maxLength: 200 },
  search: { maxLength: 200 },
};

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_LINK_LENGTH = 2000;
export const INVITE_CODE_LENGTH = 8;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

export const MAX_MENTION_COUNT = 100;
export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MAX_FILE_COUNT = 5;
export const MAX_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_RELEASE_FILE_COUNT = 20;
export const MAX_RELEASE_LINK_COUNT = 20;

export const MAX_MEETING_DAYS = 7;
export const MAX_PARTICIPANT_COUNT = 100;
export const MAX_GUEST_COUNT = 10;
export const MAX_AGENDA_TICKET_COUNT = 50;
export const MIN_OCCURRENCE_COUNT = 2;
export const MAX_OCCURRENCE_COUNT = 104;
export const MAX_PROPOSED_TIME_COUNT = 3;
