import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AuthScreen from '../../components/auth/AuthScreen';
import EmailInput from '../../components/auth/EmailInput';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import SubmitButton from '../../components/auth/SubmitButton';
import ControlledInput from '../../components/ui/ControlledInput';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSessionActions } from '../../hooks/useSessionActions';
import { getNextFieldProps } from '../../utils/forms';

const OPTIONAL_NAME_RULE = { ...TEXT_RULES.userName, isRequired: false };

export default function SignUpScreen({ route }) {
  const { t } = useTranslation();
  const { signUp } = useSessionActions();
  const form = useForm({ defaultValues: { name: '', email: route.params?.email ?? '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(
    form,
    (values) => signUp({ ...values, name: values.name.trim() || undefined }),
    { fieldByErrorCode: { email_taken: 'email' } },
  );

  return (
    <AuthScreen title={t('auth.signUp.title')} description={t('auth.signUp.description')}>
      <ControlledInput
        control={form.control}
        name="name"
        label={t('auth.name')}
        placeholder={t('auth.signUp.namePlaceholder')}
        textRule={OPTIONAL_NAME_RULE}
        autoCapitalize="words"
        autoComplete="name"
        {...getNextFieldProps(form, 'email')}
      />
      <EmailInput control={form.control} {...getNextFieldProps(form, 'password')} />
      <NewPasswordInput control={form.control} onSubmitEditing={submitForm} />
      <SubmitButton label={t('auth.signUp.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </AuthScreen>
  );
}
