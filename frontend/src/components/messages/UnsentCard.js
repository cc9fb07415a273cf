import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useOverlay } from '../../hooks/useOverlay';
import { discardUnsentItem } from '../../store/unsent.thunks';
import { copyText } from '../../utils/clipboard';
import { getErrorText } from '../../utils/toast';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import ConfirmDialog from '../ui/ConfirmDialog';

const STATUS_COLORS = { pending: 'warning', failed: 'danger', draft: 'textMuted' };

/** Shows an `item` of `selectUnsentItems`, with Copy, Delete and, if `onOpen` is given, Open. */
export default function UnsentCard({ item, onOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { panel, panels } = useAccount();
  const dialog = useOverlay();

  function getReasonText() {
    if (item.error) return getErrorText(item.error);
    if (item.panelId === panel.id) return null;
    const itemPanel = panels.find(({ id }) => id === item.panelId);
    return itemPanel
      ? t('network.unsent.otherPanel', { panel: itemPanel.name })
      : t('network.unsent.formerPanel');
  }

  const reasonText = getReasonText();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textMuted" style={styles.type}>
          {t(`network.unsent.types.${item.type}`)}
        </AppText>
        <Chip label={t(`network.unsent.statuses.${item.status}`)} color={STATUS_COLORS[item.status]} />
      </View>
      <AppText numberOfLines={6}>{item.text || t('photos.title')}</AppText>
      {reasonText && (
        <AppText variant="secondary" color={item.error ? 'danger' : 'textMuted'}>
          {reasonText}
        </AppText>
      )}
      <View style={styles.actions}>
        {onOpen && (
          <Button label={t('network.unsent.open')} variant="link" isCompact onPress={() => onOpen(item)} />
        )}
        {Boolean(item.text) && (
          <Button label={t('common.copy')} variant="link" isCompact onPress={() => copyText(item.text)} />
        )}
        <Button label={t('common.delete')} variant="link" isCompact onPress={dialog.showOverlay} />
      </View>
      <ConfirmDialog
        title={t('network.unsent.deleteTitle')}
        message={t('network.unsent.deleteWarning')}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(discardUnsentItem(item))}
        {...dialog.props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  type: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.lg },
});
