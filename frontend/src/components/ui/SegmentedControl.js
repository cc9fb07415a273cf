import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

// The window width at which four labels fit in one row in every language, at a font scale of 1.
const MIN_WIDTH_FOR_FOUR_COLUMNS = 310;

export default function SegmentedControl({ label, options, value, onChange, isDisabled = false, style }) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = options.length === 4 && width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS;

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
            style={[styles.segment, hasTwoColumns && styles.halfWidth]}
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
  // Two grow to fill a row. A basis of 50% could wrap each one through a rounding error.
  halfWidth: { flexBasis: '40%' },
  selection: { position: 'absolute', inset: 3, borderRadius: 9, backgroundColor: theme.colors.border },
});
