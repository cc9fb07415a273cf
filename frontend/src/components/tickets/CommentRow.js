import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import { memoizeRow } from '../../utils/memoizeRow';
import SignOffChip from '../approvals/SignOffChip';
import DownloadList from '../files/DownloadList';
import DeliveryFailure from '../messages/DeliveryFailure';
import LinkedText from '../messages/LinkedText';
import MessageStatus from '../messages/MessageStatus';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Chip from '../ui/Chip';

function CommentRow({ comment, time, isHighlighted, actions }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const openMenu = () => actions.openMenu(comment);

  return (
    <Pressable
      accessible={false}
      onLongPress={openMenu}
      style={({ pressed }) => [
        styles.row,
        comment.isInternal && styles.internal,
        isHighlighted && styles.highlighted,
        pressed && styles.pressed,
      ]}
    >
      <Avatar person={comment.author} />
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {getPersonName(comment.author)}
          </AppText>
          <MessageStatus message={comment} time={time} onPress={openMenu} />
          {comment.isQuestion && (
            <Chip label={t('messages.modes.question')} icon="help-circle-outline" color="violet" />
          )}
          {comment.isInternal && (
            <Chip label={t('messages.internalNote.title')} icon="lock-closed" color="warning" />
          )}
        </View>
        {comment.signOff && <SignOffChip signOff={comment.signOff} style={styles.signOff} />}
        {Boolean(comment.text) && (
          <LinkedText text={comment.text} mentionedUsers={comment.mentionedUsers} onLongPress={openMenu} />
        )}
        {comment.photoUrls.length > 0 && (
          <PhotoThumbnails urls={comment.photoUrls} onLongPress={openMenu} style={styles.attachments} />
        )}
        <DownloadList files={comment.files} onLongPress={openMenu} style={styles.attachments} />
        {comment.deliveryStatus === 'failed' && <DeliveryFailure message={comment} actions={actions} />}
      </View>
    </Pressable>
  );
}

export default memoizeRow(CommentRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    marginHorizontal: -theme.spacing.sm,
    padding: theme.spacing.sm,
    borderRadius: theme.radii.sm,
  },
  internal: {
    marginHorizontal: -theme.spacing.sm - 1,
    marginVertical: theme.spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: getTint('warning', 0.5),
    backgroundColor: getTint('warning', 0.06),
  },
  // Neutral, because an amber tint would resemble an internal note.
  highlighted: { backgroundColor: theme.colors.surfaceRaised },
  pressed: { backgroundColor: theme.colors.surface },
  content: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  signOff: { alignSelf: 'flex-start', marginVertical: 2 },
  name: { maxWidth: '100%' },
  attachments: { marginVertical: theme.spacing.xs },
});
