import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

const ICON_SIZE = 16;

/** Secondary text with an icon that is centred on its first line at any font scale. */
export default function IconText({
  icon,
  color = 'textMuted',
  style,
  TextComponent = AppText,
  ...textProps
}) {
  const { fontScale } = useWindowDimensions();
  const iconOffset = (theme.textStyles.secondary.lineHeight * fontScale - ICON_SIZE) / 2;

  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={ICON_SIZE} color={color} style={{ marginTop: iconOffset }} />
      <TextComponent variant="secondary" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
