import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import NewPasswordInput from '../../components/auth/NewPasswordInput';
import Button from '../../components/ui/Button';
import DiscardGuard from '../../components/ui/DiscardGuard';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useResumableRequest } from '../../hooks/auth/useResumableRequest';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getNextFieldProps } from '../../utils/forms';
import { showToast } from '../../utils/toast';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { changePassword, resumePasswordChange } = useSessionActions();
  const sendValues = useResumableRequest(changePassword, resumePasswordChange);
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  const { submitForm, isSubmitting, isSaved, saveStatus } = useFormSubmit(form, sendValues, {
    onSuccess: handleSuccess,
    fieldByErrorCode: { wrong_password: 'currentPassword' },
  });

  function handleSuccess() {
    showToast(t('settings.password.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.password.title')} />}
      footer={<Button label={t('auth.reset.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CurrentPasswordInput
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        autoFocus
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordInput
        control={form.control}
        label={t('auth.reset.newPassword')}
        hint={t('settings.password.hint')}
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} saveStatus={saveStatus} />
    </FormScreen>
  );
}
