import { isAdmin } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMemberMutation } from '../../api/member.api';
import { theme } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOverlay } from '../../hooks/useOverlay';
import { getChangedFields } from '../../utils/forms';
import { mergeIds } from '../../utils/mergeIds';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import ConfirmDialog from '../ui/ConfirmDialog';
import DiscardGuard from '../ui/DiscardGuard';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ScreenHeader from '../ui/ScreenHeader';
import AccessFields from './AccessFields';
import InviteExpiryWarning from './InviteExpiryWarning';

export default function MemberForm({ member, onRemove }) {
  const { user, role, projectIds } = member;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateMember] = useUpdateMemberMutation();
  const removalDialog = useOverlay();
  const form = useForm({ defaultValues: { role, projectIds } });
  const selectedRole = useWatch({ control: form.control, name: 'role' });
  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, saveChanges, {
    onSuccess: () => navigation.goBack(),
    fieldByErrorCode: { staff_limit_reached: 'role' },
  });

  function saveChanges(values) {
    const initialValues = form.formState.defaultValues;
    const changes = getChangedFields(values, initialValues);
    if (changes.projectIds) {
      changes.projectIds = mergeIds({
        initialIds: initialValues.projectIds,
        editedIds: values.projectIds,
        currentIds: projectIds,
      });
    }
    return updateMember({ userId: user.id, ...changes }).unwrap();
  }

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
        <ListRow
          icon="person-remove-outline"
          color="danger"
          label={t('members.removal.label')}
          hasChevron={false}
          onPress={removalDialog.showOverlay}
        />
      </ListGroup>
      <ConfirmDialog
        icon="person-remove-outline"
        title={t('members.removal.title')}
        message={t('members.removal.message', { name: user.name })}
        confirmLabel={t('members.removal.confirm')}
        onConfirm={onRemove}
        {...removalDialog.props}
      >
        {isAdmin(member) && <InviteExpiryWarning />}
      </ConfirmDialog>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  person: { paddingVertical: theme.spacing.sm },
  avatar: { alignSelf: 'center', marginBottom: theme.spacing.md },
  text: { textAlign: 'center' },
});
