import { useTranslation } from 'react-i18next';
import ControlledInput from '../ui/ControlledInput';

export default function BackupCodeInput(inputProps) {
  const { t } = useTranslation();

  return (
    <ControlledInput
      name="code"
      label={t('auth.backupCode.label')}
      textRule={{ isRequired: true }}
      keyboardType="ascii-capable"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      {...inputProps}
    />
  );
}
