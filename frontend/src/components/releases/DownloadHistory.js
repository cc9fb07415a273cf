import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPageItems } from '../../api/lists';
import { useListDownloadsInfiniteQuery } from '../../api/release.api';
import Button from '../ui/Button';
import QueryState from '../ui/QueryState';
import DownloaderRow from './DownloaderRow';

export default function DownloadHistory({ releaseId }) {
  const { t } = useTranslation();
  const query = useListDownloadsInfiniteQuery(releaseId);

  return (
    <QueryState query={query}>
      {(data) => (
        <View>
          {getPageItems(data).map(({ id, user, fileName, at }) => (
            <DownloaderRow key={id} user={user} fileNames={[fileName]} downloadedAt={at} />
          ))}
          {query.hasNextPage && (
            <Button
              label={t('common.loadMore')}
              variant="link"
              isCompact
              isLoading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      )}
    </QueryState>
  );
}
