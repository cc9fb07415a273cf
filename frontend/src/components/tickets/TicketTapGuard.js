import { View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from '../../constants/gestures';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/**
 * Ignores touches for a moment after a change of `ticket` that adds or removes controls among `children`. The
 * second tap of a double tap would otherwise hit the control that has moved beneath it.
 */
export default function TicketTapGuard({ ticket: { status, assigneeId, awaitingParty }, style, children }) {
  const layoutKey = `${status}:${assigneeId}:${awaitingParty}`;
  const isLayoutStable = useDebouncedValue(layoutKey, DOUBLE_TAP_INTERVAL_MS) === layoutKey;

  return (
    <View collapsable={false} pointerEvents={isLayoutStable ? 'auto' : 'box-only'} style={style}>
      {children}
    </View>
  );
}
