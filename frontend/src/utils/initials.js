const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

/** Returns the first letters of the first two words, or the first character of a name without letters. */
export function getInitials(name) {
  const words = name.normalize('NFC').match(WORD_PATTERN) ?? [name];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
