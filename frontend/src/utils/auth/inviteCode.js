import { INVITE_CODE_LENGTH } from '@kwitek/common';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const TRAILING_CODE_PATTERN = new RegExp(`\\s([A-Z\\d]{${GROUP_LENGTH}}-[A-Z\\d]{${GROUP_LENGTH}})\\s*$`);

export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** A messenger copies a shared invite as a whole, and its text ends with the code. Other text is unchanged. */
export function extractInviteCode(text) {
  return text.toUpperCase().match(TRAILING_CODE_PATTERN)?.[1] ?? text;
}
