import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import SearchInput from '../ui/SearchInput';

/** Holds the text inside the sheet's portal, where a value from outside would lag behind the keyboard. */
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
