import { compact } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';
import Touchable from '../ui/Touchable';
import NotificationIcon from './NotificationIcon';

function renderTextPart({ text, isHighlighted }, index) {
  return (
    <Text key={index} style={isHighlighted && styles.highlight}>
      {text}
    </Text>
  );
}

/** `dayTitle` is set on the first row of each day. */
function NotificationRow({ notification, dayTitle = null, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { text, textParts, preview, read, createdAt } = notification;
  const time = formatTime(createdAt);
  const label = compact([!read && t('notifications.unread'), text, preview, time]).join('. ');

  return (
    <View>
      {dayTitle && <SectionTitle style={styles.dayTitle}>{dayTitle}</SectionTitle>}
      <Touchable aria-label={label} style={styles.row} onPress={() => onPress(notification)}>
        <NotificationIcon notification={notification} />
        <View style={styles.content}>
          <AppText color={read ? 'textMuted' : 'text'} style={styles.text}>
            {read ? text : textParts.map(renderTextPart)}
          </AppText>
          {Boolean(preview) && (
            <AppText variant="secondary" color="textMuted" numberOfLines={2}>
              {preview}
            </AppText>
          )}
        </View>
        <View style={styles.status}>
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
          {!read && <View style={styles.unreadDot} />}
        </View>
      </Touchable>
    </View>
  );
}

export default memo(NotificationRow);

const styles = StyleSheet.create({
  dayTitle: { marginTop: theme.spacing.sm, marginBottom: theme.spacing.xs },
  row: { flexDirection: 'row', gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  content: { flex: 1, justifyContent: 'center', gap: 2 },
  text: { fontSize: 15, lineHeight: 20 },
  highlight: { fontWeight: '700' },
  status: { alignItems: 'flex-end', gap: theme.spacing.sm, paddingTop: 2 },
  unreadDot: { width: 8, height: 8, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent },
});
