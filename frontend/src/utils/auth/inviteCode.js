import { INVITE_CODE_LENGTH } from '@kwitek/common';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;
const TRAILING_CODE_PATTERN = new RegExp(`\\s([A-Z\\d]{${GROUP_LENGTH}}-[A-Z\\d]{${GROUP_LENGTH}})\\s*$`);
const LINKED_CODE_PATTERN = new RegExp(`[?&]CODE=([A-Z\\d]{${INVITE_CODE_LENGTH}})`);

export function formatInviteCode(code) {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Takes the code out of a pasted link, or a shared invite's whole text. Other text is unchanged. */
export function extractInviteCode(text) {
  const upperCaseText = text.toUpperCase();
  const match = upperCaseText.match(TRAILING_CODE_PATTERN) ?? upperCaseText.match(LINKED_CODE_PATTERN);
  return match?.[1] ?? text;
}
