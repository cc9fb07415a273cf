import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AuthScreen from '../../components/auth/AuthScreen';
import EmailInput from '../../components/auth/EmailInput';
import NameInput from '../../components/auth/NameInput';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import PrivacyPolicyLink from '../../components/auth/PrivacyPolicyLink';
import SubmitButton from '../../components/auth/SubmitButton';
import Button from '../../components/ui/Button';
import ControlledInput from '../../components/ui/ControlledInput';
import { useResumableRequest } from '../../hooks/auth/useResumableRequest';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getNextFieldProps } from '../../utils/forms';

const PANEL_NAME_RULE = { ...TEXT_RULES.panelName, isRequired: false };

export default function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { signUp, resumeSignUp } = useSessionActions();
  const sendSignUp = useResumableRequest(signUp, resumeSignUp);
  const form = useForm({
    defaultValues: { name: '', panelName: '', email: route.params?.email ?? '', password: '' },
  });
  const { submitForm, isSubmitting } = useFormSubmit(form, sendValues, {
    fieldByErrorCode: { email_taken: 'email' },
  });

  function sendValues({ name, panelName, ...credentials }) {
    return sendSignUp({
      ...credentials,
      name: name.trim() || undefined,
      panelName: panelName.trim() || undefined,
    });
  }

  return (
    <AuthScreen title={t('auth.signUp.title')} description={t('auth.signUp.description')}>
      <NameInput control={form.control} isRequired={false} {...getNextFieldProps(form, 'panelName')} />
      <ControlledInput
        control={form.control}
        name="panelName"
        label={t('auth.signUp.panelName')}
        placeholder={t('auth.optional')}
        hint={t('auth.signUp.panelNameHint')}
        textRule={PANEL_NAME_RULE}
        autoCapitalize="words"
        textContentType="organizationName"
        autoCorrect={false}
        {...getNextFieldProps(form, 'email')}
      />
      <EmailInput control={form.control} {...getNextFieldProps(form, 'password')} />
      <NewPasswordInput control={form.control} onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.signUp.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label={t('auth.signIn.useInvite')}
        variant="link"
        isCompact
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <PrivacyPolicyLink />
    </AuthScreen>
  );
}
