import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePersonName } from '../../hooks/usePersonName';
import { shortenFileName } from '../../utils/files/fileNames';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';

/** `downloadedAt` is null for a client who has not downloaded. */
export default function DownloaderRow({ user, note, fileNames, downloadedAt }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const getPersonName = usePersonName();
  const currentTime = useCurrentTime();

  return (
    <View accessible style={styles.row}>
      <Avatar person={user} />
      <View style={styles.texts}>
        <View style={styles.headline}>
          <AppText
            variant="secondary"
            color={downloadedAt ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.name}
          >
            {getPersonName(user)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {downloadedAt ? formatDateTime(downloadedAt, currentTime) : t('releases.notYet')}
          </AppText>
        </View>
        {fileNames.length > 0 && (
          <AppText variant="caption" color="textMuted" numberOfLines={4}>
            {compact([note, fileNames.map(shortenFileName).join(', ')]).join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding and gap centre the avatar under the tiles of AttachmentRow and align the texts.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.lg,
    paddingLeft: theme.spacing.xs,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
  },
  name: { flexShrink: 1 },
});
