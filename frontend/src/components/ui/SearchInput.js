import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import FormInput from './FormInput';
import IconButton from './IconButton';

export default function SearchInput({ value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      iconSize={18}
      color="textMuted"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <FormInput
      role="searchbox"
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={TEXT_RULES.search.maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}
