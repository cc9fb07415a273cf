import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import Icon from './Icon';

export default function IconCircle({ icon, color = 'accent', size = 64, style }) {
  return (
    <View
      style={[styles.iconCircle, { width: size, height: size, backgroundColor: getTint(color, 0.2) }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  iconCircle: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.pill },
});
