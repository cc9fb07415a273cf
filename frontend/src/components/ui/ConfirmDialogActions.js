import { isSameName } from '@kwitek/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { triggerHaptic } from '../../utils/haptics';
import { showErrorToast } from '../../utils/toast';
import Button from './Button';
import FormInput from './FormInput';

/** Closes the dialog when `onConfirm(typedName)` resolves. A rejection is toasted and keeps it open. */
export default function ConfirmDialogActions({
  confirmLabel,
  cancelLabel,
  expectedName,
  nameLabel,
  isDestructive,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [isPending, setIsPending] = useState(false);
  const isNameRequired = Boolean(expectedName);

  async function handleConfirm() {
    setIsPending(true);
    try {
      await onConfirm(typedName);
      triggerHaptic();
      onClose();
    } catch (error) {
      showErrorToast(error);
    }
    setIsPending(false);
  }

  return (
    <View style={styles.actions}>
      {isNameRequired && (
        <FormInput
          label={nameLabel}
          value={typedName}
          onChangeText={setTypedName}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          style={styles.nameInput}
        />
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        isDisabled={isNameRequired && !isSameName(typedName, expectedName)}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: theme.spacing.sm },
  nameInput: { marginBottom: theme.spacing.sm },
});
