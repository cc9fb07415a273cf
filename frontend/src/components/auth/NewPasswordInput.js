import { MIN_PASSWORD_LENGTH, validatePassword } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

export default function NewPasswordInput(inputProps) {
  const { t } = useTranslation();

  return (
    <ControlledInput
      name="password"
      type="newPassword"
      label={t('auth.password')}
      placeholder={t('auth.passwordPlaceholder', { limit: MIN_PASSWORD_LENGTH })}
      validate={validatePassword}
      returnKeyType="go"
      {...inputProps}
    />
  );
}
