import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Banner from '../ui/Banner';

export default function MeetingBanner({ icon, text, color = 'textMuted' }) {
  return <Banner icon={icon} text={text} color={color} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: theme.radii.sm, paddingVertical: theme.spacing.xs },
});
