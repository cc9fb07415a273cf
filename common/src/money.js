// Amounts are integers in a currency's minor unit. Intl is not used: its digits per currency differ from
// ISO 4217 and between platforms, and both sides of an approval must read the same figure.
import currencyCodes from 'currency-codes';

export const MAX_AMOUNT_MINOR_UNITS = 10 ** 14 - 1;
export const CURRENCIES = currencyCodes.data.map(({ code, currency }) => ({ code, name: currency }));

const NO_BREAK_SPACE = '\u00A0';
const AMOUNT_FORMATS = {
  en: { groupSeparator: ',', decimalSeparator: '.', isCurrencyFirst: true },
  pl: { groupSeparator: NO_BREAK_SPACE, decimalSeparator: ',' },
  ru: { groupSeparator: NO_BREAK_SPACE, decimalSeparator: ',' },
};

const UNGROUPED_PATTERN = /^(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;
// Inner groups may have two digits, as in the Indian `1,20,000`.
const GROUPED_PATTERN =
  /^(?<integer>[1-9]\d{0,2}([ '’.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](?<fraction>\d*))?$/;

function getFractionLength(currency) {
  return currencyCodes.code(currency).digits;
}

/** Returns `PLN 2,400.50` in English, and `2 400,50 PLN` in Polish and Russian. */
export function formatAmount({ amountMinorUnits, currency }, language) {
  const { groupSeparator, decimalSeparator, isCurrencyFirst } = AMOUNT_FORMATS[language];
  const fractionLength = getFractionLength(currency);
  const digits = String(amountMinorUnits).padStart(fractionLength + 1, '0');
  const integerLength = digits.length - fractionLength;

  const integer = digits.slice(0, integerLength).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  const number = fractionLength > 0 ? `${integer}${decimalSeparator}${digits.slice(integerLength)}` : integer;
  return (isCurrencyFirst ? [currency, number] : [number, currency]).join(NO_BREAK_SPACE);
}

/**
 * Returns the minor units of a typed amount, or null if it is malformed, too large or would need rounding.
 * `2,400` and `2.400` are thousands, unless `currency` has three decimals and `language` writes them so.
 */
export function parseAmount(text, currency, language) {
  const amount = text.normalize('NFKC').trim().replace(/\s+/g, ' ');
  const fractionLength = getFractionLength(currency);
  const prefersFraction = fractionLength >= 3 && amount.includes(AMOUNT_FORMATS[language].decimalSeparator);
  const groupedMatch = GROUPED_PATTERN.exec(amount);
  const ungroupedMatch = UNGROUPED_PATTERN.exec(amount);
  const match = prefersFraction ? (ungroupedMatch ?? groupedMatch) : (groupedMatch ?? ungroupedMatch);
  if (!match || !/\d/.test(amount)) return null;

  const { integer, fraction = '' } = match.groups;
  if (/[1-9]/.test(fraction.slice(fractionLength))) return null;
  const minorDigits = fraction.slice(0, fractionLength).padEnd(fractionLength, '0');
  const minorUnits = Number(integer.replace(/\D/g, '') + minorDigits);
  return minorUnits <= MAX_AMOUNT_MINOR_UNITS ? minorUnits : null;
}
