import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';

/** Shows the sender and the photo that a new ticket takes from a chat `message`. */
export default function SourceMessageCard({ message: { author, photoUrl } }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();

  return (
    <View style={styles.card}>
      <Avatar person={author} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1}>
          {getPersonName(author)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(photoUrl ? 'messages.ticket.sourceWithPhoto' : 'messages.ticket.source')}
        </AppText>
      </View>
      {photoUrl && <PhotoThumbnails urls={[photoUrl]} thumbnailStyle={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  texts: { flex: 1 },
  photo: { width: theme.sizes.touchTarget, height: theme.sizes.touchTarget },
});
