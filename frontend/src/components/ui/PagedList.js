import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { getPageItems } from '../../api/lists';
import { theme } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import Button from './Button';
import QueryState from './QueryState';
import Spinner from './Spinner';

// In viewport heights. The default of 21 mounts a whole page of rows as soon as the list opens.
const WINDOW_SIZE = 9;

function getItemId(item) {
  return item.id;
}

/** A FlatList over the result of an RTK infinite query whose pages are `{items, nextCursor}`. */
export default function PagedList({
  query,
  emptyState,
  hasFloatingButton = false,
  contentContainerStyle,
  ...listProps
}) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const isNotFound = query.error?.status === 404;
  const data = isNotFound ? undefined : query.currentData;
  const pageItems = getPageItems(data);
  const hasNextPage = data !== undefined && query.hasNextPage;
  // An item that moved between two page requests is in both pages.
  const items = useMemo(() => uniqBy(pageItems, getItemId), [pageItems]);

  function handleEndReached() {
    if (hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  function renderFooter() {
    if (!hasNextPage) return null;
    if (query.isFetching) return <Spinner size="small" />;
    return (
      <Button label={t('common.loadMore')} variant="link" isCompact onPress={() => query.fetchNextPage()} />
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getItemId}
      windowSize={WINDOW_SIZE}
      refreshControl={refreshControl}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<QueryState query={query}>{() => emptyState}</QueryState>}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={[
        styles.content,
        contentContainerStyle,
        hasFloatingButton && styles.floatingButtonInset,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
  floatingButtonInset: { paddingBottom: theme.sizes.floatingButtonInset },
});
