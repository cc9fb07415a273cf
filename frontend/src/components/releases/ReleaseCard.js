import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getReleaseFilePath } from '../../api/release.api';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import DownloadRow from '../files/DownloadRow';
import AppText from '../ui/AppText';
import DownloaderList from './DownloaderList';
import LinkRow from './LinkRow';
import ReleaseMenu from './ReleaseMenu';
import ReleaseNote from './ReleaseNote';

function ReleaseCard({ release, clients, isEditable = false }) {
  const { formatDate } = useDateFormat();
  // Only admins receive `downloaders`.
  const { id, title, note, files, links, createdAt, downloaders = [] } = release;

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headline}>
          <AppText role="heading" variant="heading" selectable style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatDate(createdAt)}
          </AppText>
        </View>
        {isEditable && <ReleaseMenu release={release} style={styles.menu} />}
      </View>
      {Boolean(note) && <ReleaseNote note={note} style={styles.note} />}
      {files.map((file) => (
        <DownloadRow key={file.url} file={file} path={getReleaseFilePath(id, file.name)} />
      ))}
      {links.map((link) => (
        <LinkRow key={link} link={link} />
      ))}
      {files.length > 0 && downloaders.length > 0 && <DownloaderList release={release} clients={clients} />}
    </View>
  );
}

export default memo(ReleaseCard);

const styles = StyleSheet.create({
  card: {
    padding: theme.spacing.lg,
    paddingBottom: 10,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  header: { flexDirection: 'row', gap: theme.spacing.xs, marginBottom: theme.spacing.xs },
  headline: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
  },
  title: { flexShrink: 1 },
  // The touch target extends into the card's padding.
  menu: { marginVertical: -10, marginRight: -11 },
  note: { marginBottom: theme.spacing.xs },
});
