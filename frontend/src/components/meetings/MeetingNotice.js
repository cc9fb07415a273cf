import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Banner from '../ui/Banner';

export default function MeetingNotice({ icon, text, color = 'textMuted' }) {
  return <Banner icon={icon} text={text} color={color} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: theme.radii.sm, paddingVertical: theme.spacing.xs },
});
