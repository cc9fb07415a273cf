import { EMAIL_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { runAction } from '../../utils/runAction';
import Button from '../ui/Button';
import AuthScreen from './AuthScreen';
import BackupCodeInput from './BackupCodeInput';
import EmailCodeInput from './EmailCodeInput';

/**
 * The layout of a screen that takes a code mailed to `email`, in the field `code` of `form`. `children` are the
 * other fields and the submit button. `requestCode()`, if given, mails a new code.
 */
export default function EmailCodeScreen({ form, email, requestCode, onCodeComplete, children }) {
  const { t } = useTranslation();
  const [isResending, setIsResending] = useState(false);
  const [isBackupCode, setIsBackupCode] = useState(false);
  const { errors } = useFormState({ control: form.control });

  function clearCode(options) {
    form.resetField('code');
    setIsBackupCode(options.isBackupCode);
  }

  async function resendCode() {
    setIsResending(true);
    const isSent = await runAction(requestCode, { successText: t('auth.emailCode.resent') });
    setIsResending(false);
    if (isSent) clearCode({ isBackupCode: false });
  }

  return (
    <AuthScreen
      title={t('auth.emailCode.title')}
      description={t(isBackupCode ? 'auth.backupCode.description' : 'auth.emailCode.description', {
        email,
        minutes: EMAIL_CODE_LIFETIME_MINUTES,
      })}
    >
      {isBackupCode ? (
        <BackupCodeInput control={form.control} onSubmitEditing={onCodeComplete} />
      ) : (
        <EmailCodeInput control={form.control} onComplete={onCodeComplete} />
      )}
      {!isBackupCode && errors.code?.type === 'server' && (
        <Button
          label={t('auth.backupCode.action')}
          variant="link"
          isCompact
          onPress={() => clearCode({ isBackupCode: true })}
        />
      )}
      {children}
      {requestCode && (
        <Button
          label={t('auth.emailCode.resend')}
          variant="link"
          isCompact
          isLoading={isResending}
          onPress={resendCode}
        />
      )}
    </AuthScreen>
  );
}
