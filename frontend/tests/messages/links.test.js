import { splitTextByLinks } from '../../src/utils/messages/links';

test.each([
  ['See https://example.com/a?b=1, please', ['https://example.com/a?b=1']],
  ['(www.example.pl)', ['https://www.example.pl']],
  ['Http://example.com', ['http://example.com']],
  ['Сайт пример.рф/корзина', ['https://пример.рф/корзина']],
  ['Unpack report.zip, then read README.md.', []],
  ['Intro.MOV logo.ai setup.py docs/deploy.sh', []],
  ['logo.new.png offer.pl.pdf example.com.zip', []],
  [
    'https://report.zip www.example.md example.ai/pricing',
    ['https://report.zip', 'https://www.example.md', 'https://example.ai/pricing'],
  ],
  ['It is on example.pl. Or example.com', ['https://example.pl', 'https://example.com']],
  ['javascript:alert(1) ftp://example.com file:///photo.jpg anna@example.com', []],
])('finds the http and https links in "%s"', (text, expectedUrls) => {
  const urls = splitTextByLinks(text).flatMap(({ url }) => url ?? []);

  expect(urls).toEqual(expectedUrls);
});

test('keeps every character of the text', () => {
  const text = 'Zażółć  İSTANBUL 👩‍💻\r\n\nExample.com/Cart\t<b>{{name}}</b>';

  const segmentTexts = splitTextByLinks(text).map((segment) => segment.text);

  expect(segmentTexts.join('')).toBe(text);
});
