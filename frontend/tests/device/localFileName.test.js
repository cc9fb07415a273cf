import { getLocalFileName } from '../../src/utils/localFileName';

test.each([
  ['Zażółć Отчёт #1.pdf', 'Zażółć Отчёт #1.pdf'],
  ['logo [final] a|b.svg', 'logo _final_ a_b.svg'],
  ['../reports\\2027.csv', '.._reports_2027.csv'],
  ['..', '_'],
])('maps %s to %s', (fileName, expected) => {
  expect(getLocalFileName(fileName)).toBe(expected);
});

test('shortens a name to 255 bytes and keeps its extension', () => {
  expect(getLocalFileName(`${'я'.repeat(190)}.pdf`)).toBe(`${'я'.repeat(125)}.pdf`);
});
