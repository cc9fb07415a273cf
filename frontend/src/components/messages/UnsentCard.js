import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findListedProject } from '../../api/project.api';
import { findListedTicket } from '../../api/ticket.api';
import { DELIVERY_APPEARANCE } from '../../constants/deliveryAppearance';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useOverlay } from '../../hooks/useOverlay';
import { discardUnsentItem } from '../../services/messages/unsent.thunks';
import { formatTicketName } from '../../utils/ticketName';
import { getErrorText } from '../../utils/toast';
import FileRow from '../files/FileRow';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import ConfirmDialog from '../ui/ConfirmDialog';
import Pill from '../ui/Pill';
import UnsentActions from './UnsentActions';

/** Returns undefined unless a cached list has the ticket or project with `targetId`. */
function findTargetName(state, targetId) {
  const ticket = findListedTicket(state, targetId);
  return ticket ? formatTicketName(ticket) : findListedProject(state, targetId)?.name;
}

/** Shows an `item` of `selectUnsentItems`, with Copy, Delete and, if `onOpen` is given, Open. */
export default function UnsentCard({ item, onOpen }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const account = useAccount();
  const targetName = useSelector((state) => item.targetName ?? findTargetName(state, item.targetId));
  const deleteDialog = useOverlay();

  function getReasonText() {
    if (item.error) return getErrorText(item.error);
    if (item.panelId === account?.panel.id) return null;
    const itemPanel = account?.panels.find(({ id }) => id === item.panelId);
    return itemPanel
      ? t('network.unsent.otherPanel', { panel: itemPanel.name })
      : t('network.unsent.formerPanel');
  }

  function getFallbackText() {
    if (item.signOff) return t(`approvals.signOff.${item.signOff}`);
    return item.files.length === 0 && t('photos.title');
  }

  const reasonText = getReasonText();
  const text = item.text || getFallbackText();

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textMuted">
          {t(`network.unsent.types.${item.isInternal ? 'note' : item.type}`)}
        </AppText>
        <Chip label={t(`messages.deliveryStatus.${item.status}`)} {...DELIVERY_APPEARANCE[item.status]} />
      </View>
      {targetName && (
        <AppText variant="label" color="textMuted" numberOfLines={1}>
          {targetName}
        </AppText>
      )}
      {Boolean(text) && <AppText numberOfLines={6}>{text}</AppText>}
      {item.files.map((file) => (
        <FileRow key={file.url} file={file} />
      ))}
      {reasonText && (
        <AppText variant="secondary" color={item.error ? 'danger' : 'textMuted'}>
          {reasonText}
        </AppText>
      )}
      <UnsentActions text={item.text} onDelete={deleteDialog.showOverlay} style={styles.actions}>
        <View style={styles.mainAction}>
          {onOpen && (
            <Pill label={t('network.unsent.open')} color="accent" isRaised onPress={() => onOpen(item)} />
          )}
        </View>
      </UnsentActions>
      <ConfirmDialog
        title={t('network.unsent.deleteTitle')}
        message={t(
          item.status === 'pending' ? 'messages.deleteWarning.pending' : 'network.unsent.deleteWarning',
        )}
        confirmLabel={t('common.delete')}
        onConfirm={() => dispatch(discardUnsentItem(item))}
        {...deleteDialog.props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.xs,
    paddingTop: theme.spacing.md,
    paddingBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
  },
  actions: { marginRight: -theme.spacing.md },
  mainAction: { flexGrow: 1, alignItems: 'flex-start' },
});
