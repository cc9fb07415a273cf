import { CURRENCIES } from '@kwitek/common';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../ui/AppText';
import OptionSheet from '../ui/OptionSheet';
import SearchInput from '../ui/SearchInput';

const MAX_MATCH_COUNT = 20;

/** Lists `value` and the common currencies, which have translated names. A search finds any ISO 4217 currency. */
export default function CurrencySheet({ value, ...sheetProps }) {
  const { t, i18n } = useTranslation();
  const [search, setSearch] = useState('');
  const query = search.trim().toUpperCase();
  const isCommon = (option) => i18n.exists(`approvals.currency.names.${option.value}`);

  const allOptions = CURRENCIES.map(({ code, name }) => ({
    value: code,
    label: `${code} · ${t(`approvals.currency.names.${code}`, { defaultValue: name })}`,
  }));
  const matches = allOptions.filter((option) =>
    query ? option.label.toUpperCase().includes(query) : option.value === value || isCommon(option),
  );
  const options = sortBy(matches, [(option) => !isCommon(option)]).slice(0, MAX_MATCH_COUNT);

  return (
    <OptionSheet
      title={t('approvals.currency.label')}
      header={
        <SearchInput value={search} placeholder={t('approvals.currency.search')} onChangeText={setSearch} />
      }
      options={options}
      value={value}
      {...sheetProps}
    >
      {options.length === 0 && <AppText color="textMuted">{t('approvals.currency.noMatch')}</AppText>}
    </OptionSheet>
  );
}
