import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import GoalCountdown from './GoalCountdown';

const DONE_ICON = { name: 'checkmark-circle', color: 'success' };
const UNCHECKED_ICON = { name: 'ellipse-outline' };
const READ_ONLY_ICON = { name: 'flag', color: 'violet', size: 20 };

/** Without `onToggle` the card has no checkbox, and without `onOpen` it is not pressable. */
function GoalCard({ goal, onOpen, onToggle }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const Content = onOpen ? Touchable : View;

  return (
    <View style={styles.card}>
      {onToggle ? (
        <Touchable
          role="checkbox"
          aria-label={t('goals.markDone', { title: goal.title })}
          aria-checked={goal.done}
          onPress={() => onToggle(goal)}
          style={styles.indicator}
        >
          <Icon size={24} {...(goal.done ? DONE_ICON : UNCHECKED_ICON)} />
        </Touchable>
      ) : (
        <View style={styles.indicator}>
          <Icon size={24} {...(goal.done ? DONE_ICON : READ_ONLY_ICON)} />
        </View>
      )}
      <Content onPress={onOpen && (() => onOpen(goal))} style={styles.content}>
        <AppText variant="bodyStrong" color={goal.done ? 'textMuted' : 'text'}>
          {goal.title}
        </AppText>
        {goal.done ? (
          <AppText variant="secondary" color="textMuted">
            {formatDate(goal.deadline)}
          </AppText>
        ) : (
          <GoalCountdown deadline={goal.deadline} />
        )}
        {!goal.done && Boolean(goal.description) && (
          <AppText variant="secondary" numberOfLines={2} style={styles.description}>
            {goal.description}
          </AppText>
        )}
      </Content>
    </View>
  );
}

export default memo(GoalCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginBottom: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
  indicator: {
    width: theme.sizes.control,
    height: theme.sizes.control + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, gap: theme.spacing.xs, padding: theme.spacing.lg, paddingLeft: 0 },
  description: { marginTop: theme.spacing.xs },
});
