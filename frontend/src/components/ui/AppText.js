import { StyleSheet, Text } from 'react-native';
import { theme } from '../../constants/theme';

export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  return <Text style={[styles[variant], { color: theme.colors[color] }, style]} {...textProps} />;
}

const styles = StyleSheet.create(theme.textStyles);
