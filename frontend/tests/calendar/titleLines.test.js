import { splitTitleLines } from '../../src/utils/calendar/titleLines';

test.each([
  ['Subscription model', 4, ['Subscription', 'model']],
  ['Q and A review', 4, ['Q and', 'A', 'review']],
  ['Weekly design review', 2, ['Weekly', 'design review']],
  ['Weekly design review', 1, ['Weekly design review']],
])('wraps "%s" into at most %i lines', (title, maxLineCount, expectedLines) => {
  expect(splitTitleLines(title, maxLineCount)).toEqual(expectedLines);
});
