import { StyleSheet, View } from 'react-native';
import Pill from '../ui/Pill';

/** Shows a filter's `selection` or, while there is none, its `fieldName`. */
export default function FilterPill({ fieldName, selection, onPress }) {
  return (
    <View style={styles.container}>
      <Pill
        label={selection || fieldName}
        aria-label={selection ? `${fieldName}: ${selection}` : fieldName}
        isSelected={Boolean(selection)}
        hasChevron
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: 220 },
});
