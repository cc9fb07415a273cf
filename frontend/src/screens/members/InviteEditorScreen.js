import { validateEmail } from '@kwitek/common';
import { difference } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateInviteMutation, useRevokeInviteMutation } from '../../api/invite.api';
import { useRecordForm } from '../../components/forms/useRecordForm';
import AccessFields from '../../components/members/AccessFields';
import InviteConfirmation from '../../components/members/InviteConfirmation';
import Button from '../../components/ui/Button';
import ControlledInput from '../../components/ui/ControlledInput';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function InviteEditorScreen({ navigation, route }) {
  const { projectIds = [] } = route.params ?? {};
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [invite, setInvite] = useState(null);
  const form = useForm({ defaultValues: { email: '', role: 'client', projectIds } });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: true,
    createRecord: (body) => createInvite(body).unwrap(),
    // An invite cannot be edited, and the code that went to a mistyped address must stop working.
    deleteRecord: undoInvite,
    onSuccess: (createdInvite) => setInvite(createdInvite),
    fieldByErrorCode: { already_member: 'email', staff_limit_reached: 'role' },
  });

  /** The server may have merged an attempt into an older invite, whose projects must stay offered. */
  async function undoInvite({ id, email, role, projectIds: storedIds }, attempts) {
    const olderIds = difference(
      storedIds,
      attempts.flatMap((attempt) => attempt.projectIds),
    );
    await revokeInvite(id).unwrap();
    if (olderIds.length > 0) await createInvite({ email, role, projectIds: olderIds }).unwrap();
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
      {overlays}
    </FormScreen>
  );
}
