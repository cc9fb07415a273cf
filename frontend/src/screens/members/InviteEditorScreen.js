import { validateEmail } from '@kwitek/common';
import { isSubset } from 'es-toolkit';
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
import IconText from '../../components/ui/IconText';
import ScreenHeader from '../../components/ui/ScreenHeader';

export default function InviteEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [createInvite] = useCreateInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [invite, setInvite] = useState(null);
  const [warningText, setWarningText] = useState(null);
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

  /** Revokes the invite of the earlier `attempts`, unless it is used or another request has a part in it. */
  async function undoInvite({ id, email, projectIds, usedAt, isMerged }, attempts) {
    const attemptedProjectIds = attempts.flatMap((attempt) => attempt.projectIds);
    const isShared = isMerged || !isSubset(attemptedProjectIds, projectIds);

    if (usedAt) setWarningText(t('members.invite.earlierAccepted', { email }));
    else if (isShared) setWarningText(t('members.invite.earlierMerged', { email }));
    else await revokeInvite(id).unwrap();
  }

  const warning = warningText && (
    <IconText icon="alert-circle-outline" color="warning">
      {warningText}
    </IconText>
  );

  if (invite)
    return <InviteConfirmation invite={invite} warning={warning} onDone={() => navigation.goBack()} />;

  return (
    <FormScreen
      header={<ScreenHeader title={t('members.invite.title')} hasCloseButton />}
      footer={<Button label={t('members.invite.submit')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {warning}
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
