// `example.com:8080` has a port, not a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;

/** Trims `text`. With `isSingleLine`, also replaces each run of whitespace, line breaks included, with a space. */
export function normalizeText(text, { isSingleLine = false }) {
  return (isSingleLine ? text.replace(/\s+/g, ' ') : text).trim();
}

export function normalizeEmail(email) {
  return email.trim().normalize('NFC').toLowerCase();
}

/** Removes whitespace, dashes and invisible format characters from a pasted invite or reset code. */
export function normalizeCode(code) {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Prepends `https://` to a link without a scheme, and lowercases a scheme that a keyboard capitalized. */
export function normalizeLink(link) {
  const trimmedLink = link.trim();
  if (trimmedLink === '') return '';
  if (!SCHEME_PATTERN.test(trimmedLink)) return `https://${trimmedLink}`;
  return trimmedLink.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase());
}

function normalizeName(name) {
  const foldedName = name.normalize('NFKC').toLowerCase();
  const words = foldedName.match(/[\p{L}\p{N}]+/gu);
  return words ? words.join(' ') : foldedName.trim();
}

/**
 * Compares the name typed to confirm a deletion by its words, ignoring case and Unicode form. Keyboards
 * substitute quotes and dashes, so punctuation and emoji count only in a name that has no word.
 */
export function isSameName(typedName, expectedName) {
  return normalizeName(typedName) === normalizeName(expectedName);
}
