import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import InviteCodeInput from '../../components/auth/InviteCodeInput';
import Button from '../../components/ui/Button';
import DiscardGuard from '../../components/ui/DiscardGuard';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useLinkedCode } from '../../hooks/auth/useLinkedCode';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { formatInviteCode } from '../../utils/auth/inviteCode';
import { getNextFieldProps } from '../../utils/forms';

export default function JoinPanelScreen({ route }) {
  const { code, emailToken } = route.params ?? {};
  const { t } = useTranslation();
  const { email } = useAccount().user;
  const { acceptInvite } = useSessionActions();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { submitForm, isSubmitting, saveStatus } = useFormSubmit(
    form,
    (values) => acceptInvite({ ...values, email, emailToken }),
    {
      fieldByErrorCode: { invite_invalid: 'code', invite_expired: 'code', wrong_password: 'password' },
    },
  );
  useLinkedCode(form, code && formatInviteCode(code));

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.panels.joinTitle')} />}
      footer={<Button label={t('auth.invite.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <InviteCodeInput
        form={form}
        hint={t('settings.panels.codeHint', { email })}
        autoFocus={!code}
        {...getNextFieldProps(form, 'password')}
      />
      <CurrentPasswordInput
        control={form.control}
        label={t('settings.password.current')}
        autoFocus={Boolean(code)}
        onSubmitEditing={submitForm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} saveStatus={saveStatus} />
    </FormScreen>
  );
}
