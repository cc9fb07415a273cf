import { isAdmin } from '@kwitek/common';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMemberMutation } from '../../api/member.api';
import { theme } from '../../constants/theme';
import { useRecordForm } from '../forms/useRecordForm';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ScreenHeader from '../ui/ScreenHeader';
import AccessFields from './AccessFields';
import InviteExpiryWarning from './InviteExpiryWarning';
import RemoveMemberRow from './RemoveMemberRow';

export default function MemberForm({ member, onRemove }) {
  const { user, role, projectIds } = member;
  const { t } = useTranslation();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({ defaultValues: { role, projectIds } });
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    updateRecord: (body) => updateMember({ userId: user.id, ...body }).unwrap(),
    fieldByErrorCode: { staff_limit_reached: 'role' },
  });

  // This form is also the only view of a member's access, so it follows `member` until it is edited.
  const showStoredAccess = useEffectEvent((access) => {
    if (!form.formState.isDirty) form.reset(access);
  });
  useEffect(() => showStoredAccess({ role, projectIds }), [role, projectIds]);

  const saveButton = <HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />;

  return (
    <FormScreen header={<ScreenHeader title={t('members.editor.title')} action={saveButton} />}>
      <View style={styles.person}>
        <Avatar person={user} size={72} style={styles.avatar} />
        <AppText variant="title" style={styles.text}>
          {user.name}
        </AppText>
        <AppText color="textMuted" selectable style={styles.text}>
          {user.email}
        </AppText>
      </View>
      <AccessFields control={form.control} grantedProjectIds={projectIds} />
      {isAdmin(member) && selectedRole !== role && <InviteExpiryWarning />}
      <ListGroup>
        <RemoveMemberRow member={member} onRemove={onRemove} />
      </ListGroup>
      {overlays}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  person: { paddingVertical: theme.spacing.sm },
  avatar: { alignSelf: 'center', marginBottom: theme.spacing.md },
  text: { textAlign: 'center' },
});
