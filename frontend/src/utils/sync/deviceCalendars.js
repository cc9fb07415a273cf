import { compact } from 'es-toolkit';

function getProviderName(calendar, t) {
  return calendar.isLocal ? t('sync.thisPhone') : calendar.providerName;
}

/** Returns a text such as "Work · Google". */
export function formatCalendarLabel(calendar, t) {
  return compact([calendar.title, getProviderName(calendar, t)]).join(' · ');
}

/** Returns a text such as "Google · name@example.com". */
export function formatAccountLabel(calendar, t) {
  return compact([getProviderName(calendar, t), calendar.accountName]).join(' · ');
}
