import { validatePasswordPresence } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AuthScreen from '../../components/auth/AuthScreen';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import InviteCodeInput from '../../components/auth/InviteCodeInput';
import NameInput from '../../components/auth/NameInput';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import PrivacyPolicyLink from '../../components/auth/PrivacyPolicyLink';
import SubmitButton from '../../components/auth/SubmitButton';
import Button from '../../components/ui/Button';
import { useLinkedCode } from '../../hooks/auth/useLinkedCode';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { formatInviteCode } from '../../utils/auth/inviteCode';
import { getNextFieldProps } from '../../utils/forms';

export default function AcceptInviteScreen({ navigation, route }) {
  const { code, emailToken, hasAccount } = route.params ?? {};
  const { t } = useTranslation();
  const { acceptInvite } = useSessionActions();
  const form = useForm({ defaultValues: { code: '', name: '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, sendValues, {
    fieldByErrorCode: { invite_invalid: 'code', account_password_required: 'password' },
  });
  useLinkedCode(form, code && formatInviteCode(code));

  async function sendValues({ name, ...values }) {
    const credentials = { ...values, emailToken };
    try {
      await acceptInvite(hasAccount ? credentials : { ...credentials, name });
    } catch (error) {
      if (error.code === 'account_password_required') navigation.setParams({ hasAccount: true });
      if (error.fields?.name) navigation.setParams({ hasAccount: false });
      throw error;
    }
  }

  return (
    <AuthScreen
      title={t('auth.invite.title')}
      description={t(code ? 'auth.invite.linkDescription' : 'auth.invite.description')}
    >
      <InviteCodeInput
        form={form}
        autoFocus={!code}
        {...getNextFieldProps(form, hasAccount ? 'password' : 'name')}
      />
      {hasAccount ? (
        <CurrentPasswordInput control={form.control} autoFocus={Boolean(code)} onSubmitEditing={submitForm} />
      ) : (
        <>
          <NameInput
            control={form.control}
            autoFocus={Boolean(code)}
            {...getNextFieldProps(form, 'password')}
          />
          {/* Only the server knows whether the password is a new one, so it checks the length. */}
          <NewPasswordInput
            control={form.control}
            validate={validatePasswordPresence}
            hint={t('auth.invite.passwordHint')}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      <SubmitButton label={t('auth.invite.submit')} isLoading={isSubmitting} onPress={submitForm} />
      {hasAccount && (
        <Button
          label={t('auth.forgotPassword')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate('PasswordResetRequest')}
        />
      )}
      <PrivacyPolicyLink />
    </AuthScreen>
  );
}
