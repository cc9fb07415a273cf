import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Pill from '../ui/Pill';
import SectionTitle from '../ui/SectionTitle';

/** One field of the TriageSheet. An option is a `value` with the props of its Pill. */
export default function TriageOptions({ title, options, value, onChange }) {
  function renderOption({ value: optionValue, ...pillProps }) {
    const isSelected = optionValue === value;
    return (
      <Pill
        key={String(optionValue)}
        role="radio"
        aria-checked={isSelected}
        color="text"
        isRaised
        isSelected={isSelected}
        onPress={() => !isSelected && onChange(optionValue)}
        {...pillProps}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={title} style={styles.field}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.options}>{options.map(renderOption)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
});
