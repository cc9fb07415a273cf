import { SHARED_TRANSLATIONS } from '@kwitek/common';
import { createInstance } from 'i18next';
import enAccountMail from './en/accountMail.js';
import enGuestMail from './en/guestMail.js';
import enMail from './en/mail.js';
import enNotifications from './en/notifications.js';
import enPages from './en/pages.js';
import plAccountMail from './pl/accountMail.js';
import plGuestMail from './pl/guestMail.js';
import plMail from './pl/mail.js';
import plNotifications from './pl/notifications.js';
import plPages from './pl/pages.js';
import ruAccountMail from './ru/accountMail.js';
import ruGuestMail from './ru/guestMail.js';
import ruMail from './ru/mail.js';
import ruNotifications from './ru/notifications.js';
import ruPages from './ru/pages.js';

const PLACEHOLDER_PATTERN = /{{(\w+)}}/;

const i18n = createInstance();
await i18n.init({
  resources: {
    en: {
      translation: {
        ...SHARED_TRANSLATIONS.en,
        accountMail: enAccountMail,
        guestMail: enGuestMail,
        mail: enMail,
        notifications: enNotifications,
        pages: enPages,
      },
    },
    pl: {
      translation: {
        ...SHARED_TRANSLATIONS.pl,
        accountMail: plAccountMail,
        guestMail: plGuestMail,
        mail: plMail,
        notifications: plNotifications,
        pages: plPages,
      },
    },
    ru: {
      translation: {
        ...SHARED_TRANSLATIONS.ru,
        accountMail: ruAccountMail,
        guestMail: ruGuestMail,
        mail: ruMail,
        notifications: ruNotifications,
        pages: ruPages,
      },
    },
  },
});

/**
 * Returns the translation as `{text, placeholder?}` parts. The template is split before `values` are
 * inserted, so a value that looks like a placeholder stays text.
 */
export function translateToParts(language, key, values = {}) {
  return i18n
    .t(key, { lng: language, count: values.count, skipInterpolation: true })
    .split(PLACEHOLDER_PATTERN)
    .map((token, index) =>
      index % 2 === 0 ? { text: token } : { text: String(values[token]), placeholder: token },
    )
    .filter((part) => part.text !== '');
}

export function translateText(language, key, values) {
  return translateToParts(language, key, values)
    .map((part) => part.text)
    .join('');
}

/** Returns `translateKey(key, values)` for the keys under `keyPrefix`. */
export function createTranslator(language, keyPrefix) {
  return (key, values) => translateText(language, `${keyPrefix}.${key}`, values);
}
