// `example.com:8080` has a port, not a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
// U+2800 is the Braille pattern without dots.
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;
const NAMED_ADDRESS_PATTERN = /^([^<>]*)<([^<>]+)>[,;]?$/;
const MAILTO_PATTERN = /^mailto:([^?]*)/;
const ENCODED_ASCII_PATTERN = /%[2-7][\da-f]/g;
// In a sentence, a link holds parentheses only in pairs, and the punctuation after it is not part of it.
const EMBEDDED_LINK_PATTERN =
  /https?:\/\/(?:\([^\s()]*\)|[^\s()<>"])*(?:\([^\s()]*\)|[^\s()<>"'.,;:!?…»”“\]])/gi;

/**
 * Trims `text`, and empties one that has no visible character. With `isSingleLine`, also replaces each run of
 * whitespace, line breaks included, with a space.
 */
export function normalizeText(text, { isSingleLine = false }) {
  if (!VISIBLE_CHARACTER_PATTERN.test(text)) return '';
  return (isSingleLine ? text.replace(/\s+/g, ' ') : text).trim();
}

/** Returns the address of `Name <address>`. A text that also holds another address is unchanged. */
function removeDisplayName(text) {
  const [, name, address] = text.match(NAMED_ADDRESS_PATTERN) ?? [];
  if (!address) return text;
  const hasOtherAddress = name.replaceAll(removeMailtoScheme(address.trim()), '').includes('@');
  return hasOtherAddress ? text : address.trim();
}

function removeMailtoScheme(text) {
  const address = text.match(MAILTO_PATTERN)?.[1];
  return address
    ? address.replace(ENCODED_ASCII_PATTERN, (escape) => decodeURIComponent(escape)).trim()
    : text;
}

/** Also takes an address as mail apps and web pages copy it: with a name, `mailto:` or invisible characters. */
export function normalizeEmail(email) {
  const text = email.replace(INVISIBLE_CHARACTER_PATTERN, '').trim().normalize('NFC').toLowerCase();
  return removeMailtoScheme(removeDisplayName(text));
}

/** Removes whitespace, dashes and invisible format characters from a pasted invite or reset code. */
export function normalizeCode(code) {
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Returns the one link of a sentence. A single word, or a text with no link or several, is unchanged. */
function extractLink(text) {
  const links = [...new Set(text.match(EMBEDDED_LINK_PATTERN))];
  return /\s/.test(text) && links.length === 1 ? links[0] : text;
}

/**
 * Takes a link out of the sentence that was pasted with it, prepends `https://` to a link without a scheme,
 * and lowercases a scheme that a keyboard capitalized.
 */
export function normalizeLink(link) {
  const trimmedLink = extractLink(link.trim());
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
