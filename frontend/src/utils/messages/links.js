import { normalizeLink } from '@kwitek/common';
import { tokenize } from 'linkifyjs';

const WEB_URL_PATTERN = /^https?:\/\//;

/** Splits `text` into `{text, url}` segments; `url` is null unless the segment is an http or https link. */
export function splitTextByLinks(text) {
  return tokenize(text).map((token) => {
    const url = token.isLink ? normalizeLink(token.toHref('https')) : '';
    return { text: token.toString(), url: WEB_URL_PATTERN.test(url) ? url : null };
  });
}
