import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatAmount, parseAmount } from '../src/money.js';

for (const [text, currency, language, expectedMinorUnits] of [
  ['2400', 'PLN', 'en', 240000],
  ['2 400,50', 'PLN', 'en', 240050],
  ['2,400.50', 'PLN', 'pl', 240050],
  ['2.400,5', 'EUR', 'en', 240050],
  [' 2\u202F400,50 ', 'PLN', 'ru', 240050],
  ["2'400.50", 'CHF', 'en', 240050],
  ['1,20,000', 'INR', 'en', 12000000],
  ['2,400', 'PLN', 'pl', 240000],
  ['2400,', 'PLN', 'pl', 240000],
  [',5', 'PLN', 'pl', 50],
  ['19.99', 'USD', 'en', 1999],
  ['２４００', 'JPY', 'en', 2400],
  ['2,400.00', 'JPY', 'en', 2400],
  ['2.400', 'KWD', 'en', 2400],
  ['2,400', 'KWD', 'en', 2400000],
  ['2,400', 'KWD', 'pl', 2400],
  ['2400.5', 'JPY', 'en', null],
  ['2400.505', 'PLN', 'en', null],
  ['0.505', 'PLN', 'en', null],
  ['2 400 50', 'PLN', 'en', null],
  ['2,400,50', 'PLN', 'en', null],
  ['-5', 'PLN', 'en', null],
  ['1e3', 'PLN', 'en', null],
  [',', 'PLN', 'en', null],
  ['1000000000000', 'PLN', 'en', null],
]) {
  test(`parses "${text}" ${currency} in ${language} as ${expectedMinorUnits}`, () => {
    assert.equal(parseAmount(text, currency, language), expectedMinorUnits);
  });
}

for (const [amountMinorUnits, currency, language, expectedText] of [
  [240050, 'PLN', 'en', 'PLN 2,400.50'],
  [240050, 'PLN', 'pl', '2 400,50 PLN'],
  [123456700, 'RUB', 'ru', '1 234 567,00 RUB'],
  [5, 'EUR', 'en', 'EUR 0.05'],
  [240050, 'JPY', 'en', 'JPY 240,050'],
  [240050, 'KWD', 'en', 'KWD 240.050'],
]) {
  test(`formats ${amountMinorUnits} ${currency} in ${language} as ${expectedText}`, () => {
    const text = formatAmount({ amountMinorUnits, currency }, language);

    assert.equal(text, expectedText.replaceAll(' ', '\u00A0'));
  });
}
