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

/** `downloaders` has an entry for each client of the project, also for one who has not downloaded. */
export default function DownloaderList({ releaseId, downloaders }) {
  const { t } = useTranslation();
  const historySheet = useOverlay();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDownloaders = isExpanded ? downloaders : downloaders.slice(0, COLLAPSED_ROW_COUNT);
  const downloadedCount = downloaders.filter((downloader) => downloader.lastDownloadedAt).length;

  function getSummaryText() {
    if (downloadedCount === 0) return t('releases.noDownloads');
    if (downloaders.length === 1) return t('releases.downloadedByOnlyClient');
    return t('releases.downloadedByClients', { downloadedCount, clientCount: downloaders.length });
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="label" color="textMuted" style={styles.summary}>
          {getSummaryText()}
        </AppText>
        {downloadedCount > 0 && (
          <Button label={t('releases.history')} variant="link" isCompact onPress={historySheet.showOverlay} />
        )}
      </View>
      {visibleDownloaders.map(({ user, fileNames, lastDownloadedAt }) => (
        <DownloaderRow key={user.id} user={user} fileNames={fileNames} downloadedAt={lastDownloadedAt} />
      ))}
      {visibleDownloaders.length < downloaders.length && (
        <Button label={t('releases.showAll')} variant="link" isCompact onPress={() => setIsExpanded(true)} />
      )}
      <BottomSheet {...historySheet.props} title={t('releases.historyTitle')}>
        <DownloadHistory releaseId={releaseId} />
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
