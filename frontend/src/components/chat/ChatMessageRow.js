import { Pressable, StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import { getPersonColor } from '../../utils/palette';
import DownloadList from '../files/DownloadList';
import DeliveryFailure from '../messages/DeliveryFailure';
import LinkedText from '../messages/LinkedText';
import MessageStatus from '../messages/MessageStatus';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import DaySeparator from './DaySeparator';
import MessageTicketLink from './MessageTicketLink';

const AVATAR_SIZE = 28;

function ChatMessageRow({ message, isOwn, isFirstOfDay, isFirstOfGroup, isLastOfGroup, actions }) {
  const getPersonName = usePersonName();
  const { formatTime } = useDateFormat();
  const { author, text, photoUrl, files = [], createdAt } = message;
  const openMenu = () => actions.openMenu(message);

  return (
    <View>
      {isFirstOfDay && <DaySeparator date={createdAt} />}
      <View
        style={[styles.row, isOwn ? styles.ownRow : styles.otherRow, isFirstOfGroup && styles.groupStart]}
      >
        {!isOwn && isLastOfGroup && <Avatar person={author} size={AVATAR_SIZE} style={styles.avatar} />}
        <Pressable
          accessible={false}
          onLongPress={openMenu}
          style={({ pressed }) => [
            styles.bubble,
            isOwn ? styles.ownBubble : styles.otherBubble,
            (photoUrl || files.length > 0) && styles.attachmentBubble,
            pressed && styles.pressed,
          ]}
        >
          {!isOwn && isFirstOfGroup && (
            <AppText variant="captionStrong" color={getPersonColor(author)} numberOfLines={1}>
              {getPersonName(author)}
            </AppText>
          )}
          {Boolean(text) && (
            <LinkedText text={text} mentionedUsers={message.mentionedUsers} onLongPress={openMenu} />
          )}
          {photoUrl && (
            <PhotoThumbnails urls={[photoUrl]} onLongPress={openMenu} thumbnailStyle={styles.photo} />
          )}
          <DownloadList files={files} onLongPress={openMenu} style={styles.files} />
          {message.ticketId && <MessageTicketLink message={message} onLongPress={openMenu} />}
          <MessageStatus
            message={message}
            time={formatTime(createdAt)}
            onPress={openMenu}
            style={styles.status}
          />
        </Pressable>
      </View>
      {message.deliveryStatus === 'failed' && (
        <DeliveryFailure message={message} actions={actions} isRightAligned />
      )}
    </View>
  );
}

export default memoizeRow(ChatMessageRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: theme.spacing.xs },
  ownRow: { justifyContent: 'flex-end', paddingLeft: 48 },
  otherRow: { paddingLeft: AVATAR_SIZE + theme.spacing.sm, paddingRight: theme.spacing.xxl },
  groupStart: { marginTop: theme.spacing.md },
  avatar: { position: 'absolute', left: 0, bottom: 0 },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.md,
  },
  ownBubble: { borderBottomRightRadius: 4, backgroundColor: theme.colors.accentSurface },
  otherBubble: { borderBottomLeftRadius: 4, backgroundColor: theme.colors.surface },
  attachmentBubble: { width: 256 },
  pressed: { opacity: theme.opacities.pressed },
  photo: { width: '100%', height: 160, marginVertical: theme.spacing.xs },
  files: { paddingLeft: 0, paddingRight: 0, backgroundColor: 'transparent' },
  status: { alignSelf: 'flex-end' },
});
