import { normalizeLink } from '@kwitek/common';
import { tokenize } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//;
const URL_SYNTAX_PATTERN = /^www\.|[/:]/i;
// These top-level domains are also the extensions of files that agencies and their clients exchange.
const FILE_NAME_PATTERN = /\.(ai|java|map|md|mov|ps|py|sh|zip)$/i;
const EXTENSION_PATTERN = /^\.[a-z\d]{2,5}(?![\p{L}\d])/u;

/** In `logo.new.png`, the tokenizer takes `logo.new` for a domain and leaves the extension to `nextText`. */
function isFileName(text, nextText = '') {
  if (URL_SYNTAX_PATTERN.test(text)) return false;
  return FILE_NAME_PATTERN.test(text) || EXTENSION_PATTERN.test(nextText);
}

/** Splits `text` into `{text, url}` segments; `url` is null unless the segment is an http or https link. */
export function splitTextByLinks(text) {
  return tokenize(text).map((token, index, tokens) => {
    const isLink = token.isLink && !isFileName(token.toString(), tokens[index + 1]?.toString());
    const url = isLink ? normalizeLink(token.toHref('https')) : '';
    return { text: token.toString(), url: WEB_URL_PATTERN.test(url) ? url : null };
  });
}
