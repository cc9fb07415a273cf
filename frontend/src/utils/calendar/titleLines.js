// The number of characters that fit a day column of the week grid at 320 pt.
const MAX_LINE_LENGTH = 6;

/** Wraps `title` between words into at most `maxLineCount` lines. The last line holds all remaining words. */
export function splitTitleLines(title, maxLineCount) {
  const [firstWord, ...otherWords] = title.split(/\s+/);
  const lines = [firstWord];

  for (const word of otherWords) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (extendedLine.length > MAX_LINE_LENGTH && lines.length < maxLineCount) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}
