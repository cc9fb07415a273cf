import { LANGUAGES } from '@kwitek/common';
import { flattenObject, groupBy, mapValues, uniq, without } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18n from '../../src/locales';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
// The field error code `too_many` is not a plural form.
const PLURAL_SUFFIX_PATTERN = /(?<!\.too)_(one|few|many|other)$/;
const LITERAL_KEY_PATTERN = /\bt\(\s*'([^']+)'/g;
const KEY_PREFIX_PATTERN = /\bt\(\s*`([\w.]+)\$\{/g;
const PLACEHOLDER_PATTERN = /\{\{\s*(\w+)/g;

function getTexts(language) {
  return flattenObject(i18n.getResourceBundle(language, 'translation'));
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

function listCaptures(text, pattern) {
  return uniq([...text.matchAll(pattern)].map(([, capture]) => capture));
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .join('\n');
}

/** Joins the plural forms of a key and ignores `count`, because a form may spell a number as a word. */
function getPlaceholdersByKey(texts) {
  const formKeysByKey = groupBy(Object.keys(texts), removePluralSuffix);
  return mapValues(formKeysByKey, (formKeys) => {
    const joinedText = formKeys.map((formKey) => texts[formKey]).join();
    return without(listCaptures(joinedText, PLACEHOLDER_PATTERN), 'count').sort();
  });
}

const allKeys = uniq(LANGUAGES.flatMap((language) => Object.keys(getTexts(language))));

describe.each(LANGUAGES)('language %s', (language) => {
  const texts = getTexts(language);

  test('has a text for every key', () => {
    const missingKeys = allKeys.filter((key) => !PLURAL_SUFFIX_PATTERN.test(key) && !texts[key]);

    expect(missingKeys).toEqual([]);
  });

  test('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = uniq(allKeys.filter((key) => PLURAL_SUFFIX_PATTERN.test(key)).map(removePluralSuffix));
    const expectedKeys = pluralKeys.flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(expectedKeys.filter((key) => !texts[key])).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    expect(getPlaceholdersByKey(texts)).toEqual(getPlaceholdersByKey(getTexts('en')));
  });
});

test('has a text for every literal key in the source code', () => {
  const definedKeys = new Set(allKeys.map(removePluralSuffix));
  const usedKeys = listCaptures(readSourceCode(), LITERAL_KEY_PATTERN);

  expect(usedKeys).toContain('common.retry');
  expect(usedKeys.filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('has texts under the prefix of every computed key in the source code', () => {
  const usedPrefixes = listCaptures(readSourceCode(), KEY_PREFIX_PATTERN);

  expect(usedPrefixes).toContain('projects.tabs.');
  expect(usedPrefixes.filter((prefix) => !allKeys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test('does not interpret template syntax or markup in an interpolated value', () => {
  const name = '$t(common.save) {{name}} <b> & $&';

  expect(i18n.t('projects.delete.title', { name })).toBe(`Delete ${name}?`);
});
