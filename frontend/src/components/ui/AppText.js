import { mapValues } from 'es-toolkit';
import { StyleSheet, Text } from 'react-native';
import { theme } from '../../constants/theme';

export default function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  return <Text style={[variantStyles[variant], colorStyles[color], style]} {...textProps} />;
}

const variantStyles = StyleSheet.create(theme.textStyles);
const colorStyles = StyleSheet.create(mapValues(theme.colors, (color) => ({ color })));
