import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import ProposalCard from './ProposalCard';

export default function ProposalList({ proposals, emptyState, onRefresh }) {
  return (
    <FlatList
      data={proposals}
      renderItem={({ item }) => <ProposalCard proposal={item} />}
      ListEmptyComponent={emptyState}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: theme.spacing.md, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
});
