import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { theme } from '../../constants/theme';
import { useQueueLink } from '../../hooks/tickets/useQueueLink';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

// On a narrower screen each counter's width follows its label, so that four fit in every language.
const MIN_EQUAL_COLUMNS_WIDTH = 384;
const COLORS_BY_VIEW = { awaitingReply: 'accent', unassigned: 'accent', overdue: 'danger' };
const TEXT_PROPS = {
  maxFontSizeMultiplier: theme.compactFontScale,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

/** `ticketCount` is undefined until it is loaded. */
export default function QueueCounter({ view, ticketCount }) {
  const { t } = useTranslation();
  const openView = useQueueLink(view, ticketCount);
  const { width, fontScale } = useWindowDimensions();
  const label = t(`queue.views.${view}`);
  const color = ticketCount > 0 ? (COLORS_BY_VIEW[view] ?? 'text') : 'textMuted';

  return (
    <Touchable
      aria-label={ticketCount === undefined ? label : `${label}: ${ticketCount}`}
      onPress={openView}
      style={[styles.counter, width / fontScale >= MIN_EQUAL_COLUMNS_WIDTH && styles.equalColumn]}
    >
      <AppText variant="title" color={color} {...TEXT_PROPS}>
        {ticketCount ?? '–'}
      </AppText>
      <AppText variant="caption" color="textMuted" {...TEXT_PROPS}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: theme.sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 10,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  equalColumn: { flexBasis: 0 },
});
