import { StyleSheet, Switch, View } from 'react-native';
import { theme } from '../../constants/theme';
import ListRow from './ListRow';

const TRACK_COLORS = { false: theme.colors.border, true: theme.colors.accent };

/** The whole row is the control, so the Switch itself takes no touches and no screen reader focus. */
export default function SwitchRow({ label, isChecked, isDisabled = false, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={isChecked}
      label={label}
      isDisabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View aria-hidden style={[styles.indicator, isDisabled && styles.disabled]}>
          <Switch
            value={isChecked}
            trackColor={TRACK_COLORS}
            thumbColor={theme.colors.text}
            ios_backgroundColor={theme.colors.border}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: theme.opacities.disabled },
});
