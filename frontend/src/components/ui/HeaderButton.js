import { ActivityIndicator, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A text action of ScreenHeader. It keeps its width while loading, so that the title does not shift. */
export default function HeaderButton({ label, isLoading = false, isDisabled = false, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.button}
    >
      <AppText
        variant="button"
        color="accent"
        allowFontScaling={false}
        style={isLoading && styles.hiddenLabel}
      >
        {label}
      </AppText>
      {isLoading && <ActivityIndicator color={theme.colors.accent} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.md,
  },
  hiddenLabel: { opacity: 0 },
});
