import { splitTextByLinks } from './links';
import { findMentions } from './mentions';

const TICKET_REFERENCE_PATTERN = /(?<![\p{Ll}\p{Lu}\p{N}&#])#([1-9]\d{0,8})(?![\p{Ll}\p{Lu}\p{N}])/gu;

function findTicketRanges(text) {
  return Array.from(text.matchAll(TICKET_REFERENCE_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    ticketNumber: Number(match[1]),
  }));
}

/** Splits a plain `segment` at the `{start, end, ...fields}` that `findRanges(text)` returns. */
function splitSegment(segment, findRanges) {
  if (segment.url || segment.isMention) return [segment];

  const { text } = segment;
  const segments = [];
  let offset = 0;
  for (const { start, end, ...fields } of findRanges(text)) {
    // A name can itself contain a mention.
    if (start < offset) continue;
    segments.push({ text: text.slice(offset, start) }, { text: text.slice(start, end), ...fields });
    offset = end;
  }
  return [...segments, { text: text.slice(offset) }];
}

/** Splits a user's `text` into `{text}` segments, each with at most one of `url`, `isMention` and `ticketNumber`. */
export function splitUserText(text, mentionedUsers = []) {
  const findMentionRanges = (plainText) =>
    findMentions(plainText, mentionedUsers).map(({ start, end }) => ({ start, end, isMention: true }));

  return splitTextByLinks(text)
    .flatMap((segment) => splitSegment(segment, findMentionRanges))
    .flatMap((segment) => splitSegment(segment, findTicketRanges));
}
