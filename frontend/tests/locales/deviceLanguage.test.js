import { getLocales } from 'expo-localization';
import { getDeviceLanguage } from '../../src/locales';

test.each([
  ['pl', 'pl'],
  ['ru', 'ru'],
  ['de', 'en'],
  [null, 'en'],
])('maps the device language %s to %s', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValueOnce([{ languageCode }]);

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
