import { isSameName } from '@kwitek/common';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/gestures';
import { theme } from '../../constants/theme';
import { runAction } from '../../utils/runAction';
import Button from './Button';
import FormInput from './FormInput';

/**
 * Scrolls `children` and the name input above fixed buttons. Closes the dialog when `onConfirm(typedName)`
 * resolves. If it rejects, the dialog stays open and a toast shows the error.
 */
export default function ConfirmDialogForm({
  confirmLabel,
  cancelLabel,
  expectedName,
  nameLabel,
  isDestructive,
  isDisabled = false,
  extraAction,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');
  const [isPending, setIsPending] = useState(false);
  const [isOpening, setIsOpening] = useState(true);
  const scrollViewRef = useRef(null);
  const isNameRequired = Boolean(expectedName);

  // The confirm button can appear above the control that opened the dialog, where a double tap would press it.
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  // The keyboard shrinks the dialog, whose input is at the end of its content. On Android, React Native's
  // own `keyboardDidShow` does not wait for the end of the animation.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  function revealNameInput() {
    if (isNameRequired) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  async function handleConfirm() {
    setIsPending(true);
    if (await runAction(() => onConfirm(typedName))) onClose();
    setIsPending(false);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealNameInput}
        contentContainerStyle={styles.content}
      >
        {children}
        {isNameRequired && (
          <FormInput
            label={nameLabel}
            value={typedName}
            onChangeText={setTypedName}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
        )}
      </ScrollView>
      <View style={styles.actions}>
        {extraAction}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isPending}
          isDisabled={isDisabled || isOpening || (isNameRequired && !isSameName(typedName, expectedName))}
          onPress={handleConfirm}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg, padding: theme.spacing.xl, paddingBottom: 0 },
  actions: { gap: theme.spacing.sm, padding: theme.spacing.xl, paddingTop: theme.spacing.lg },
});
