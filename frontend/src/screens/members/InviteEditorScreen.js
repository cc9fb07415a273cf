import { normalizeEmail, validateEmail } from '@kwitek/common';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useCreateInviteMutation,
  useRevokeInviteMutation,
  useRevokeInviteProjectsMutation,
} from '../../api/invite.api';
import { useRecordForm } from '../../components/forms/useRecordForm';
import AccessFields from '../../components/members/AccessFields';
import InviteConfirmation from '../../components/members/InviteConfirmation';
import Button from '../../components/ui/Button';
import ControlledInput from '../../components/ui/ControlledInput';
import FormScreen from '../../components/ui/FormScreen';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function InviteEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [revokeInviteProjects] = useRevokeInviteProjectsMutation();
  const [invite, setInvite] = useState(null);
  const form = useForm({
    defaultValues: { email: '', role: 'client', projectIds: route.params?.projectIds ?? [] },
  });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    isNew: true,
    createRecord: (body) => createInvite(body).unwrap(),
    deleteRecord: undoInvite,
    onSuccess: (createdInvite) => setInvite(createdInvite),
    fieldByErrorCode: { already_member: 'email', staff_limit_reached: 'role' },
  });

  /**
   * Takes back what the earlier `attempts` offered. Only the code for a mistyped address is revoked: the server
   * may have merged an attempt into an older invite, and the invited person may already hold its code.
   */
  async function undoInvite(storedInvite, attempts) {
    const [projectIds, olderProjectIds] = partition(storedInvite.projectIds, (projectId) =>
      attempts.some((attempt) => attempt.projectIds.includes(projectId)),
    );
    const isSameAddress = storedInvite.email === normalizeEmail(form.getValues('email'));
    const inviteId = storedInvite.id;

    if (!isSameAddress && olderProjectIds.length === 0) await revokeInvite(inviteId).unwrap();
    else if (projectIds.length > 0) await revokeInviteProjects({ inviteId, projectIds }).unwrap();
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
