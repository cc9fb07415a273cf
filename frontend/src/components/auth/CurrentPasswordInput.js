import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

// `validateText` trims, so it would reject a password that consists of spaces.
function validateCurrentPassword(password) {
  return password === '' ? { code: 'required' } : null;
}

export default function CurrentPasswordInput(inputProps) {
  const { t } = useTranslation();

  return (
    <ControlledInput
      name="password"
      type="password"
      label={t('auth.password')}
      validate={validateCurrentPassword}
      returnKeyType="go"
      {...inputProps}
    />
  );
}
