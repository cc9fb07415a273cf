import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import SearchInput from '../ui/SearchInput';

/**
 * Keeps `searchText` in its own state, because a prop passes through the sheet's portal one render late,
 * which makes a controlled input lag behind the keyboard.
 */
export default function AgendaSearchInput({ onSearch }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  useEffect(() => {
    onSearch(search);
  }, [onSearch, search]);

  return (
    <SearchInput value={searchText} placeholder={t('meetings.agenda.search')} onChangeText={setSearchText} />
  );
}
