import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

/**
 * While `hasChanges`, asks before the screen is closed by a button, a swipe or Android back. `saveStatus` is
 * that of `useFormSubmit`. With `canKeepDraft`, the screen can also be closed without `onDiscard`.
 */
export default function DiscardGuard({
  hasChanges,
  saveStatus = 'unsaved',
  canKeepDraft = false,
  onDiscard,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function closeScreen() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  function discardChanges() {
    onDiscard?.();
    closeScreen();
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      icon="create-outline"
      title={t(`common.discard.${saveStatus}.title`)}
      message={t(`common.discard.${saveStatus}.message`)}
      confirmLabel={t(`common.discard.${saveStatus}.confirm`)}
      cancelLabel={t('common.discard.cancel')}
      extraAction={canKeepDraft && <Button label={t('common.discard.keepDraft')} onPress={closeScreen} />}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
