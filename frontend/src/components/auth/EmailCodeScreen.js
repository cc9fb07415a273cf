import { EMAIL_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runAction } from '../../utils/runAction';
import Button from '../ui/Button';
import AuthScreen from './AuthScreen';
import EmailCodeInput from './EmailCodeInput';

/**
 * The layout of a screen that takes a code mailed to `email`, in the field `code` of `form`. `children` are the
 * other fields and the submit button. `requestCode()` mails a new code.
 */
export default function EmailCodeScreen({ form, email, requestCode, onCodeComplete, children }) {
  const { t } = useTranslation();
  const [isResending, setIsResending] = useState(false);

  async function resendCode() {
    setIsResending(true);
    const isSent = await runAction(requestCode, { successText: t('auth.emailCode.resent') });
    setIsResending(false);
    if (isSent) form.resetField('code');
  }

  return (
    <AuthScreen
      title={t('auth.emailCode.title')}
      description={t('auth.emailCode.description', { email, minutes: EMAIL_CODE_LIFETIME_MINUTES })}
    >
      <EmailCodeInput control={form.control} onComplete={onCodeComplete} />
      {children}
      <Button
        label={t('auth.emailCode.resend')}
        variant="link"
        isCompact
        isLoading={isResending}
        onPress={resendCode}
      />
    </AuthScreen>
  );
}
