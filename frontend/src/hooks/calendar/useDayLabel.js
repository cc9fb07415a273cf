import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../useDateFormat';

// A month grid needs up to 126 plural texts, of which few are distinct.
const formatItemCount = weakMapMemoize((t, type, count) => t(`calendar.counts.${type}`, { count }));

/** Returns `formatLabel(dayKey, summaries)`, a day's accessible name. `summaries` are of `summarizeEntries`. */
export function useDayLabel() {
  const { t } = useTranslation();
  const { formatLongDay } = useDateFormat();

  return useCallback(
    (dayKey, summaries) => {
      const countTexts = summaries.map(({ type, items }) => formatItemCount(t, type, items.length));
      return [formatLongDay(dayKey), ...countTexts].join(', ');
    },
    [t, formatLongDay],
  );
}
