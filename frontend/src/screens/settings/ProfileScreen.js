import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateAccountMutation } from '../../api/account.api';
import NameInput from '../../components/auth/NameInput';
import SinglePhotoField from '../../components/photos/SinglePhotoField';
import Avatar from '../../components/ui/Avatar';
import DiscardGuard from '../../components/ui/DiscardGuard';
import FormScreen from '../../components/ui/FormScreen';
import HeaderButton from '../../components/ui/HeaderButton';
import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getChangedFields } from '../../utils/forms';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({ defaultValues: { name: user.name, avatarUrl: user.avatarUrl, pendingFiles: [] } });
  const { submitForm, isSubmitting, isSaved, saveStatus } = useFormSubmit(form, saveChanges, {
    onSuccess: () => navigation.goBack(),
  });

  function saveChanges(values) {
    return updateAccount(getChangedFields(values, form.formState.defaultValues)).unwrap();
  }

  const saveButton = <HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />;

  return (
    <FormScreen header={<ScreenHeader title={t('settings.profile.title')} action={saveButton} />}>
      <SinglePhotoField
        form={form}
        name="avatarUrl"
        pickerKey="avatar"
        label={t('settings.profile.changePhoto')}
        renderPreview={(avatarUrl) => <Avatar person={{ ...user, avatarUrl }} size={104} />}
        style={styles.avatar}
      />
      <NameInput control={form.control} returnKeyType="done" onSubmitEditing={submitForm} />
      <ListGroup title={t('settings.profile.account')}>
        <ListRow
          icon="mail-outline"
          label={t('settings.email.changeTitle')}
          description={user.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="key-outline"
          label={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="trash-outline"
          color="danger"
          label={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} saveStatus={saveStatus} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center', marginTop: theme.spacing.sm },
});
