import { validatePasswordPresence } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

export default function CurrentPasswordInput(inputProps) {
  const { t } = useTranslation();

  return (
    <ControlledInput
      name="password"
      type="password"
      label={t('auth.password')}
      validate={validatePasswordPresence}
      returnKeyType="go"
      {...inputProps}
    />
  );
}
