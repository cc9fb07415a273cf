import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { theme } from '../../constants/theme';
import { selectUnsentItems } from '../../store/unsent.selectors';
import UnsentCard from './UnsentCard';

/** Lists the queued messages and drafts of a thread that no longer exists, so that their text can be copied. */
export default function UnsentMessages({ threadId }) {
  const items = useSelector(selectUnsentItems).filter(({ targetId }) => targetId === threadId);

  if (items.length === 0) return null;

  return (
    <ScrollView style={styles.list} contentContainerStyle={styles.content}>
      {items.map((item) => (
        <UnsentCard key={item.id} item={item} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: theme.spacing.sm, padding: theme.spacing.lg },
});
