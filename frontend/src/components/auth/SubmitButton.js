import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Button from '../ui/Button';

export default function SubmitButton(buttonProps) {
  return <Button style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { marginTop: theme.spacing.sm },
});
