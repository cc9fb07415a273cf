import { Pressable, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';

/** A Pressable with pressed and disabled feedback. */
export default function Touchable({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [pressed && styles.pressed, isDisabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: theme.opacities.pressed },
  disabled: { opacity: theme.opacities.disabled },
});
