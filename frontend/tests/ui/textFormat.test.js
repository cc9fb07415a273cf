import i18n from '../../src/locales';
import { formatFileSize } from '../../src/utils/fileSize';
import { getInitials } from '../../src/utils/initials';

test.each([
  [0, 'en', '0 B'],
  [1536, 'en', '1.5 KB'],
  [2.4 * 1024 ** 2, 'pl', '2,4 MB'],
  [48.2 * 1024 ** 2, 'ru', '48 МБ'],
  [999 * 1024 ** 2, 'en', '999 MB'],
  [1020 * 1024 ** 2, 'en', '1 GB'],
  [1024 ** 3, 'en', '1 GB'],
])('formats %d bytes in %s as "%s"', async (byteCount, language, expectedText) => {
  await i18n.changeLanguage(language);

  expect(formatFileSize(byteCount)).toBe(expectedText);
});

test.each([
  ['Anna Maria Kowalska', 'AM'],
  ['  łukasz   żak ', 'ŁŻ'],
  ['ёлка', 'Ё'],
  ['Anna (Bakery)', 'AB'],
  ['🦊', '🦊'],
])('abbreviates the name "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
