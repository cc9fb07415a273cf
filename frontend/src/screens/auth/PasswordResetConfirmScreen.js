import { RESET_CODE_LIFETIME_MINUTES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmPasswordResetMutation, useRequestPasswordResetMutation } from '../../api/auth.api';
import AuthScreen from '../../components/auth/AuthScreen';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import ResetCodeInput from '../../components/auth/ResetCodeInput';
import SubmitButton from '../../components/auth/SubmitButton';
import Button from '../../components/ui/Button';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { runAction } from '../../utils/runAction';
import { showToast } from '../../utils/toast';

export default function PasswordResetConfirmScreen({ navigation, route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const [requestPasswordReset, { isLoading: isResending }] = useRequestPasswordResetMutation();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    (values) => confirmPasswordReset({ email, ...values }).unwrap(),
    {
      onSuccess: returnToSignIn,
      fieldByErrorCode: { reset_code_invalid: 'code' },
    },
  );

  function returnToSignIn() {
    showToast(t('auth.reset.succeeded'));
    navigation.reset({ routes: [{ name: 'SignIn', params: { email } }] });
  }

  async function resendCode() {
    const isSent = await runAction(() => requestPasswordReset({ email }).unwrap(), {
      successText: t('auth.reset.codeResent'),
    });
    if (isSent) form.resetField('code');
  }

  return (
    <AuthScreen
      title={t('auth.reset.confirmTitle')}
      description={t('auth.reset.confirmDescription', { email, minutes: RESET_CODE_LIFETIME_MINUTES })}
    >
      <ResetCodeInput control={form.control} onComplete={() => form.setFocus('password')} />
      <NewPasswordInput
        control={form.control}
        label={t('auth.reset.newPassword')}
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={t('auth.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label={t('auth.reset.resendCode')}
        variant="link"
        isCompact
        isLoading={isResending}
        onPress={resendCode}
      />
    </AuthScreen>
  );
}
