import Avatar from '../ui/Avatar';
import IconHalo from '../ui/IconHalo';

const ICON_SIZE = 40;

// The colours are those of tickets, goals and meetings in the calendar.
const REMINDER_ICONS = {
  ticket_due: { icon: 'ticket', color: 'info' },
  goal_due: { icon: 'flag', color: 'violet' },
  meeting_reminder: { icon: 'alarm', color: 'accent' },
};

export default function NotificationIcon({ notification: { actor, template } }) {
  const reminderIcon = REMINDER_ICONS[template];

  if (actor && !reminderIcon) return <Avatar person={actor} size={ICON_SIZE} />;
  return <IconHalo icon="notifications" {...reminderIcon} size={ICON_SIZE} />;
}
