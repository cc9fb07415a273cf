import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { syncMeetings } from '../../services/sync/meetingSync.thunks';
import IconText from '../ui/IconText';
import Touchable from '../ui/Touchable';

const APPEARANCE_BY_STATUS = {
  synced: { icon: 'checkmark', color: 'success' },
  waiting: { icon: 'time-outline', color: 'textMuted' },
  failed: { icon: 'refresh', color: 'danger' },
  denied: { icon: 'open-outline', color: 'accent' },
  setupRequired: { icon: 'calendar-outline', color: 'accent' },
  calendarMissing: { icon: 'warning-outline', color: 'warning' },
};

/** The last line of the sync rows. For a status that needs the user, it is the button of the next step. */
export default function SyncStatusLine({ status, text, onChooseCalendar }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { systemActions } = useServices();
  const { icon, color } = APPEARANCE_BY_STATUS[status];

  const handlePress = {
    failed: () => dispatch(syncMeetings()),
    denied: () => systemActions.openSettings(),
    setupRequired: onChooseCalendar,
    calendarMissing: onChooseCalendar,
  }[status];
  const Container = handlePress ? Touchable : View;

  return (
    <Container
      onPress={handlePress}
      aria-live="polite"
      style={[styles.line, !handlePress && styles.staticLine]}
    >
      <IconText icon={icon} color={color}>
        {text ?? t(`sync.status.${status}`)}
      </IconText>
    </Container>
  );
}

const styles = StyleSheet.create({
  // Overlaps the padding of the row above, to sit directly under its label and still be a full touch target.
  line: {
    minHeight: theme.sizes.touchTarget,
    marginTop: -theme.spacing.lg,
    marginLeft: 48,
    marginRight: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.md,
  },
  staticLine: { pointerEvents: 'none' },
});
