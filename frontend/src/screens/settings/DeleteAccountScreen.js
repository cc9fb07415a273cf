import { isSameName } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import ControlledInput from '../../components/ui/ControlledInput';
import FormScreen from '../../components/ui/FormScreen';
import IconCircle from '../../components/ui/IconCircle';
import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getNextFieldProps } from '../../utils/forms';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { panels } = useAccount();
  const { deleteAccount } = useSessionActions();
  const ownedPanel = panels.find(({ isOwner }) => isOwner);
  const form = useForm({ defaultValues: { confirmName: '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, deleteAccount, {
    fieldByErrorCode: { wrong_password: 'password' },
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={
        <Button
          label={t('settings.deletion.submit')}
          variant="danger"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <IconCircle icon="warning-outline" color="danger" style={styles.iconCircle} />
      <AppText variant="title" style={styles.heading}>
        {t('settings.deletion.heading')}
      </AppText>
      <ListGroup>
        {ownedPanel && (
          <ListRow
            icon="albums-outline"
            iconColor="danger"
            label={t('settings.deletion.panel', { panel: ownedPanel.name })}
          />
        )}
        <ListRow icon="person-outline" iconColor="danger" label={t('settings.deletion.profile')} />
        <ListRow icon="chatbubble-outline" label={t('settings.deletion.content')} />
      </ListGroup>
      {ownedPanel && (
        <ControlledInput
          control={form.control}
          name="confirmName"
          label={t('settings.deletion.nameLabel', { panel: ownedPanel.name })}
          validate={(name) => (isSameName(name, ownedPanel.name) ? null : { code: 'name_mismatch' })}
          autoCapitalize="none"
          autoCorrect={false}
          {...getNextFieldProps(form, 'password')}
        />
      )}
      <CurrentPasswordInput control={form.control} returnKeyType="done" />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  iconCircle: { alignSelf: 'center' },
  heading: { textAlign: 'center' },
});
