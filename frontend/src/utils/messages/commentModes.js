/**
 * The modes in which staff write a comment. `flag` is the boolean field of the comment that a mode sets.
 * The first mode sets none, and is the default. After a comment in a mode with `isSingleUse`, the default returns.
 */
export const COMMENT_MODES = [
  { value: 'reply' },
  { value: 'question', flag: 'isQuestion', isSingleUse: true, needsClient: true },
  { value: 'note', flag: 'isInternal', icon: 'lock-closed' },
];

const FLAGGED_MODES = COMMENT_MODES.filter(({ flag }) => flag);

export function getCommentMode(content) {
  return (FLAGGED_MODES.find(({ flag }) => content[flag]) ?? COMMENT_MODES[0]).value;
}

export function getModeAfterSend(mode) {
  return COMMENT_MODES.find(({ value }) => value === mode).isSingleUse ? COMMENT_MODES[0].value : mode;
}

/** Returns the value of every flag for `mode`. */
export function getModeFlags(mode) {
  return Object.fromEntries(FLAGGED_MODES.map(({ flag, value }) => [flag, value === mode]));
}
