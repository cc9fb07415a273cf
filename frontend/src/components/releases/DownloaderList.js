import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useOverlay } from '../../hooks/useOverlay';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import DownloaderRow from './DownloaderRow';
import DownloadHistory from './DownloadHistory';

const COLLAPSED_ROW_COUNT = 4;

/** `downloaders` has everyone who downloaded, former clients too, then those of `clients` who have not. */
export default function DownloaderList({ release, clients }) {
  const { id, files, downloaders } = release;
  // A release that 1.0.0 cached has no `hasDownloads`.
  const hasDownloads = release.hasDownloads ?? downloaders.some(({ lastDownloadedAt }) => lastDownloadedAt);
  const { t } = useTranslation();
  const historySheet = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDownloaders = isExpanded ? downloaders : downloaders.slice(0, COLLAPSED_ROW_COUNT);
  const isClient = ({ user }) => clients.some((client) => client.id === user.id);
  const hasAllFiles = ({ fileNames }) => files.every(({ name }) => fileNames.includes(name));

  function getSummaryText() {
    const downloadedCount = downloaders.filter(isClient).filter(hasAllFiles).length;
    if (downloadedCount === 0) {
      return t(hasDownloads ? 'releases.noCompleteDownloads' : 'releases.noDownloads');
    }
    if (clients.length === 1) return t('releases.downloadedByOnlyClient');
    return t('releases.downloadedByClients', { downloadedCount, clientCount: clients.length });
  }

  /** Says why the summary does not count someone who has downloaded. */
  function getNote(downloader) {
    if (!downloader.lastDownloadedAt) return null;
    if (!isClient(downloader)) return t('releases.formerClient');
    if (hasAllFiles(downloader)) return null;
    return t('releases.someFiles', { downloadedCount: downloader.fileNames.length, fileCount: files.length });
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="label" color="textMuted" style={styles.summary}>
          {getSummaryText()}
        </AppText>
        {hasDownloads && (
          <Button label={t('releases.history')} variant="link" isCompact onPress={historySheet.showOverlay} />
        )}
      </View>
      {visibleDownloaders.map((downloader) => (
        <DownloaderRow
          key={downloader.user.id}
          user={downloader.user}
          note={getNote(downloader)}
          fileNames={downloader.fileNames}
          downloadedAt={downloader.lastDownloadedAt}
        />
      ))}
      {visibleDownloaders.length < downloaders.length && (
        <Button label={t('releases.showAll')} variant="link" isCompact onPress={() => setIsExpanded(true)} />
      )}
      <BottomSheet {...historySheet.props} title={t('releases.historyTitle')}>
        <DownloadHistory releaseId={id} />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: theme.spacing.sm, borderTopWidth: 1, borderTopColor: theme.colors.border },
  header: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
  },
  summary: { flex: 1, paddingVertical: theme.spacing.sm },
});
