import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { plain: 'text', filled: 'text', primary: 'onAccent', selected: 'background' };

export default function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  iconSize = 22,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: theme.sizes.touchTarget,
    height: theme.sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
  filled: { backgroundColor: theme.colors.surfaceRaised },
  primary: { backgroundColor: theme.colors.accent },
  selected: { backgroundColor: theme.colors.text },
});
