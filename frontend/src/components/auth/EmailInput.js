import { validateEmail } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

export default function EmailInput(inputProps) {
  const { t } = useTranslation();

  // iOS offers and saves a password only next to a field whose content type is `username`.
  return (
    <ControlledInput
      name="email"
      type="email"
      textContentType="username"
      label={t('auth.email')}
      validate={validateEmail}
      {...inputProps}
    />
  );
}
