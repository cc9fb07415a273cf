import { normalizeEmail } from '@kwitek/common';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestEmailCodeMutation } from '../../api/account.api';
import { createClientError } from '../../api/apiError';
import AuthScreen from '../../components/auth/AuthScreen';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import EmailInput from '../../components/auth/EmailInput';
import SubmitButton from '../../components/auth/SubmitButton';
import ConfirmEmailForm from '../../components/settings/ConfirmEmailForm';
import DiscardGuard from '../../components/ui/DiscardGuard';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getNextFieldProps } from '../../utils/forms';

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  const [sentValues, setSentValues] = useState(null);
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, requestCode, {
    onSuccess: (_result, values) => setSentValues(values),
    fieldByErrorCode: { email_unchanged: 'email', wrong_password: 'password' },
  });

  async function requestCode(values) {
    if (normalizeEmail(values.email) === user.email) throw createClientError('email_unchanged');
    await requestEmailCode(values).unwrap();
  }

  if (sentValues) {
    return (
      <ConfirmEmailForm
        email={normalizeEmail(sentValues.email)}
        requestCode={() => requestCode(sentValues)}
      />
    );
  }

  return (
    <AuthScreen
      title={t('settings.email.changeTitle')}
      description={t('settings.email.changeDescription', { email: user.email })}
    >
      <EmailInput
        control={form.control}
        label={t('settings.email.newAddress')}
        autoFocus
        {...getNextFieldProps(form, 'password')}
      />
      <CurrentPasswordInput
        control={form.control}
        label={t('settings.password.current')}
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={t('auth.reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </AuthScreen>
  );
}
