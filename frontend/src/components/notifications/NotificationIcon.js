import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import IconCircle from '../ui/IconCircle';

const ICON_SIZE = 40;
const BADGE_SIZE = 22;

// The colours are those of tickets, goals and meetings in the calendar.
const REMINDER_ICONS_BY_TEMPLATE = {
  ticket_due: { icon: 'ticket', color: 'info' },
  goal_due: { icon: 'flag', color: 'violet' },
  meeting_reminder: { icon: 'alarm', color: 'accent' },
};

const BADGE_ICONS_BY_TEMPLATE = { mention: 'at', chat_mention: 'at' };

const BADGE_ICONS_BY_TYPE = {
  ticket_new: 'ticket',
  comment: 'chatbubble',
  assigned: 'person',
  status: 'swap-horizontal',
  chat: 'chatbubbles',
  deadline: 'flag',
  release: 'cube',
  meeting: 'calendar-clear',
};

/** Shows the icon of a reminder, or else the actor's avatar with a badge for the type. */
export default function NotificationIcon({ notification: { actor, type, template } }) {
  const reminderIcon = REMINDER_ICONS_BY_TEMPLATE[template];

  if (reminderIcon) return <IconCircle {...reminderIcon} size={ICON_SIZE} />;
  if (!actor) return <IconCircle icon="notifications" size={ICON_SIZE} />;

  return (
    <View style={styles.container}>
      <Avatar person={actor} size={ICON_SIZE} />
      <View style={styles.badge}>
        <Icon name={BADGE_ICONS_BY_TEMPLATE[template] ?? BADGE_ICONS_BY_TYPE[type]} size={11} color="text" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start' },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.colors.background,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.border,
  },
});
