import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns `getPersonName(person)`, which translates the name of a deleted account. */
export function usePersonName() {
  const { t } = useTranslation();
  return useCallback((person) => (person.isDeleted ? t('common.deletedUser') : person.name), [t]);
}
