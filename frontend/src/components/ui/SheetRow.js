import { StyleSheet } from 'react-native';
import ListRow from './ListRow';

export default function SheetRow(rowProps) {
  return <ListRow hasChevron={false} style={styles.row} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, borderTopWidth: 0 },
});
