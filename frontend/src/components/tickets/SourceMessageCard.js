import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { usePersonName } from '../../hooks/usePersonName';
import DownloadList from '../files/DownloadList';
import PhotoThumbnails from '../photos/PhotoThumbnails';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';

/** Shows the sender and the attachments that a new ticket takes from a chat `message`. */
export default function SourceMessageCard({ message: { author, photoUrl, files = [] } }) {
  const { t } = useTranslation();
  const getPersonName = usePersonName();
  const hasAttachments = Boolean(photoUrl) || files.length > 0;

  return (
    <View style={styles.card}>
      <View style={styles.sender}>
        <Avatar person={author} />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={1}>
            {getPersonName(author)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(hasAttachments ? 'messages.ticket.sourceWithAttachments' : 'messages.ticket.source')}
          </AppText>
        </View>
        {photoUrl && <PhotoThumbnails urls={[photoUrl]} thumbnailStyle={styles.photo} />}
      </View>
      <DownloadList files={files} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: theme.radii.md, backgroundColor: theme.colors.surface },
  sender: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.md },
  texts: { flex: 1 },
  photo: { width: theme.sizes.touchTarget, height: theme.sizes.touchTarget },
});
