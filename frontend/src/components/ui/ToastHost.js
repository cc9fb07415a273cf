import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { theme } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectivity } from '../../hooks/useConnectivity';
import AppText from './AppText';
import Icon from './Icon';

// A toast appears below these, so that it covers none of the header's buttons.
const HEADER_HEIGHT = 60;
const OFFLINE_BANNER_HEIGHT = 32;

function ToastCard({ text, icon, color, isVisible }) {
  useAnnouncement(isVisible ? text : '');

  // The library keeps the card mounted off screen before the first toast and after each one.
  if (!text) return null;

  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) => (
    <ToastCard text={text1} icon="checkmark-circle" color="success" isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard text={text1} icon="alert-circle" color="danger" isVisible={isVisible} />
  ),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const bannerHeight = useConnectivity() === 'online' ? 0 : OFFLINE_BANNER_HEIGHT;

  return <Toast config={TOAST_CONFIG} topOffset={insets.top + bannerHeight + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surfaceRaised,
    boxShadow: theme.shadow,
  },
  text: { flexShrink: 1 },
});
