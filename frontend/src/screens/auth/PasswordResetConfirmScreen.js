import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useConfirmPasswordResetMutation, useRequestPasswordResetMutation } from '../../api/auth.api';
import EmailCodeScreen from '../../components/auth/EmailCodeScreen';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import SubmitButton from '../../components/auth/SubmitButton';
import { useLinkedCode } from '../../hooks/auth/useLinkedCode';
import { useResumableRequest } from '../../hooks/auth/useResumableRequest';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { selectIsSignedIn } from '../../store/auth/session.slice';
import { showToast } from '../../utils/toast';

export default function PasswordResetConfirmScreen({ navigation, route }) {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const { resumePasswordReset } = useSessionActions();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const sendReset = useResumableRequest(
    (fields) => confirmPasswordReset(fields).unwrap(),
    resumePasswordReset,
  );
  const { submitForm, isSubmitting } = useFormSubmit(form, (values) => sendReset({ email, ...values }), {
    onSuccess: handleSuccess,
    fieldByErrorCode: { reset_code_invalid: 'code' },
  });
  useLinkedCode(form, code);

  function handleSuccess() {
    showToast(t('auth.reset.succeeded'));
    // The mail's link can open this screen in a signed-in app.
    if (isSignedIn) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'SignIn', params: { email } }] });
  }

  return (
    <EmailCodeScreen
      form={form}
      email={email}
      requestCode={() => requestPasswordReset({ email }).unwrap()}
      onCodeComplete={() => form.setFocus('password')}
    >
      <NewPasswordInput
        control={form.control}
        label={t('auth.reset.newPassword')}
        onSubmitEditing={submitForm}
      />
      <SubmitButton label={t('auth.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </EmailCodeScreen>
  );
}
