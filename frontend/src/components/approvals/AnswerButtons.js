import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Button from '../ui/Button';

/** Two buttons side by side. If their labels do not fit, the positive one moves above the negative one. */
export default function AnswerButtons({ negativeLabel, positiveLabel, onNegative, onPositive }) {
  return (
    <View style={styles.buttons}>
      <Button
        label={negativeLabel}
        variant="secondary"
        isCompact
        onPress={onNegative}
        style={styles.button}
      />
      <Button label={positiveLabel} isCompact onPress={onPositive} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: theme.spacing.sm,
    marginTop: theme.spacing.xs,
  },
  button: { flexGrow: 1 },
});
