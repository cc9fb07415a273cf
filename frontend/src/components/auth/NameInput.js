import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

export default function NameInput({ isRequired = true, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <ControlledInput
      name="name"
      label={t('auth.name')}
      placeholder={isRequired ? undefined : t('auth.optional')}
      textRule={{ ...TEXT_RULES.userName, isRequired }}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
