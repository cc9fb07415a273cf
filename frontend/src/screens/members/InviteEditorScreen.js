import { validateEmail } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateInviteMutation } from '../../api/invite.api';
import AccessFields from '../../components/members/AccessFields';
import InviteConfirmation from '../../components/members/InviteConfirmation';
import Button from '../../components/ui/Button';
import ControlledInput from '../../components/ui/ControlledInput';
import DiscardGuard from '../../components/ui/DiscardGuard';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';

export default function InviteEditorScreen({ navigation, route }) {
  const { projectIds = [] } = route.params ?? {};
  const { t } = useTranslation();
  const [createInvite, { data: invite }] = useCreateInviteMutation();
  const form = useForm({ defaultValues: { email: '', role: 'client', projectIds } });
  const { submitForm, isSubmitting } = useFormSubmit(form, sendInvite, {
    fieldByErrorCode: { already_member: 'email', staff_limit_reached: 'role' },
  });

  function sendInvite(values, { idempotencyKey }) {
    return createInvite({ ...values, idempotencyKey }).unwrap();
  }

  if (invite) return <InviteConfirmation invite={invite} onDone={() => navigation.goBack()} />;

  return (
    <FormScreen
      header={<ScreenHeader title={t('members.invite.title')} hasCloseButton />}
      footer={<Button label={t('members.invite.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ControlledInput
        control={form.control}
        name="email"
        type="email"
        label={t('auth.email')}
        validate={validateEmail}
        autoComplete="off"
        autoFocus
        returnKeyType="done"
      />
      <AccessFields control={form.control} />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </FormScreen>
  );
}
