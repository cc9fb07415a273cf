import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function SegmentedControl({ label, options, value, onChange, isDisabled = false, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <AppText variant="label" color={isSelected ? 'text' : 'textMuted'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: theme.radii.sm,
    backgroundColor: theme.colors.surface,
  },
  // Segments start from their label's width, so a long label takes space from short ones, and
  // segments that do not fit at a large font scale move to a second row.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
  selection: { position: 'absolute', inset: 3, borderRadius: 9, backgroundColor: theme.colors.border },
});
