import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import ListRow from '../ui/ListRow';
import RemoveButton from '../ui/RemoveButton';

export default function RemovableRow({ label, onRemove, ...rowProps }) {
  const removeButton = <RemoveButton itemLabel={label} iconSize={18} onPress={onRemove} />;
  return <ListRow label={label} trailing={removeButton} style={styles.row} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: { paddingRight: theme.spacing.xs },
});
