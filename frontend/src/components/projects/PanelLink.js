import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { countUnreadInOtherPanels } from '../../utils/panels';
import UnreadChip from '../settings/UnreadChip';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** Names the current panel, unless the user's only panel is their own. With several, it opens the switcher. */
export default function PanelLink() {
  const navigation = useNavigation();
  const account = useAccount();

  if (account.panels.every(({ isOwner }) => isOwner)) return null;

  const label = (
    <>
      <Avatar person={account.panel} size={28} style={styles.logo} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {account.panel.name}
      </AppText>
    </>
  );

  if (account.panels.length === 1) return <View style={styles.link}>{label}</View>;

  return (
    <Touchable onPress={() => navigation.navigate('Panels')} style={styles.link}>
      {label}
      <Icon name="chevron-expand" size={16} />
      <UnreadChip unreadCount={countUnreadInOtherPanels(account)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    marginTop: -theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
  logo: { borderRadius: theme.spacing.sm },
  name: { flexShrink: 1 },
});
