import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';
import Touchable from '../ui/Touchable';
import UnreadDot from '../ui/UnreadDot';
import NotificationIcon from './NotificationIcon';
import NotificationText from './NotificationText';

/** `dayTitle` is set on the first row of each day. */
function NotificationRow({ notification, dayTitle = null, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { text, preview, read, createdAt } = notification;
  const time = formatTime(createdAt);
  const label = compact([!read && t('notifications.unread'), text, preview, time]).join('. ');

  return (
    <View>
      {dayTitle && <SectionTitle style={styles.dayTitle}>{dayTitle}</SectionTitle>}
      <Touchable aria-label={label} style={styles.row} onPress={() => onPress(notification)}>
        <NotificationIcon notification={notification} />
        <View style={styles.content}>
          <View style={styles.headline}>
            <NotificationText notification={notification} style={styles.text} />
            <AppText variant="caption" color="textMuted">
              {time}
            </AppText>
          </View>
          {Boolean(preview) && (
            <AppText variant="secondary" color="textMuted" numberOfLines={2} style={styles.preview}>
              {preview}
            </AppText>
          )}
          {!read && <UnreadDot style={styles.unreadDot} />}
        </View>
      </Touchable>
    </View>
  );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
  dayTitle: { marginTop: theme.spacing.sm, marginBottom: theme.spacing.xs },
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  content: { flex: 1, gap: 2 },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: theme.spacing.sm },
  text: { flex: 1 },
  // The margin keeps the preview clear of the dot.
  preview: { marginRight: theme.spacing.md },
  unreadDot: { position: 'absolute', top: 28, right: 0 },
});
