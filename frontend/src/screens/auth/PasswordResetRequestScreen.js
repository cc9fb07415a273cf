import { normalizeEmail } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordResetMutation } from '../../api/auth.api';
import AuthScreen from '../../components/auth/AuthScreen';
import EmailInput from '../../components/auth/EmailInput';
import SubmitButton from '../../components/auth/SubmitButton';
import Button from '../../components/ui/Button';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function PasswordResetRequestScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    (values) => requestPasswordReset(values).unwrap(),
    {
      onSuccess: (_result, values) => openCodeScreen(values),
      fieldByErrorCode: { rate_limited: 'email' },
    },
  );

  function openCodeScreen({ email }) {
    navigation.navigate('PasswordResetConfirm', { email: normalizeEmail(email) });
  }

  return (
    <AuthScreen title={t('auth.reset.requestTitle')} description={t('auth.reset.requestDescription')}>
      <EmailInput control={form.control} autoFocus returnKeyType="send" onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.reset.sendCode')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label={t('auth.reset.enterCode')}
        variant="link"
        isCompact
        onPress={form.handleSubmit(openCodeScreen)}
      />
    </AuthScreen>
  );
}
