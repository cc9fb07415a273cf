import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { countUnreadInOtherPanels } from '../../utils/panels';
import UnreadChip from '../settings/UnreadChip';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** Names the current panel and opens the switcher, unless the user's only panel is their own. */
export default function PanelLink() {
  const navigation = useNavigation();
  const account = useAccount();

  if (account.panels.every(({ isOwner }) => isOwner)) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Panels')} style={styles.link}>
      <Avatar person={account.panel} size={28} style={styles.logo} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {account.panel.name}
      </AppText>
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
