import i18n from '../../locales';

/** Returns a text such as "7 open · 24 done". */
export function formatProjectCounters({ openCount, doneCount }) {
  const openLabel = i18n.t('projects.open', { count: openCount });
  const doneLabel = i18n.t('projects.done', { count: doneCount });
  return `${openCount} ${openLabel} · ${doneCount} ${doneLabel}`;
}
