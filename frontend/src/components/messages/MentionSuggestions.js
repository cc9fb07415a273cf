import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Touchable from '../ui/Touchable';

// The half row shows that the list scrolls.
const VISIBLE_ROW_COUNT = 3.5;

export default function MentionSuggestions({ members, onSelect }) {
  const { t } = useTranslation();

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.map(({ user, role }) => (
        <Touchable
          key={user.id}
          aria-label={t('messages.mention.suggestion', { name: user.name, role: t(`members.roles.${role}`) })}
          onPress={() => onSelect(user)}
          style={styles.row}
        >
          <Avatar person={user} size={28} />
          <AppText numberOfLines={1} style={styles.name}>
            {user.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(`members.roles.${role}`)}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: VISIBLE_ROW_COUNT * theme.sizes.touchTarget,
    marginTop: theme.spacing.sm,
    marginHorizontal: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surfaceRaised,
  },
  row: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
  },
  name: { flex: 1 },
});
