import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { theme } from '../../constants/theme';
import { selectUnsentItems } from '../../store/messages/unsent.selectors';
import UnsentCard from './UnsentCard';

/** Lists the queued messages and drafts of a deleted ticket or project, so that they can be copied. */
export default function UnsentMessages({ targetId }) {
  const items = useSelector(selectUnsentItems).filter((item) => item.targetId === targetId);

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
