import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import FormField from './FormField';
import SectionTitle from './SectionTitle';

export default function ListGroup({ title, error, hint, style, children }) {
  return (
    <FormField error={error} hint={hint} style={style}>
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: theme.radii.md, backgroundColor: theme.colors.surface, overflow: 'hidden' },
  // Every ListRow has a top border; this offset clips the first row's.
  rows: { marginTop: -1 },
});
