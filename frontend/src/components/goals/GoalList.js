import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import SectionTitle from '../ui/SectionTitle';

/** Lists open goals by deadline, which is the order of `goals`, then done goals with the latest first. */
export default function GoalList({ goals, renderGoal, hasFloatingButton, ...listProps }) {
  const { t } = useTranslation();
  const [doneGoals, openGoals] = partition(goals, (goal) => goal.done);

  function renderItem({ item: goal, index }) {
    return (
      <>
        {index === openGoals.length && (
          <SectionTitle style={styles.sectionTitle}>{t('goals.doneSection')}</SectionTitle>
        )}
        {renderGoal(goal)}
      </>
    );
  }

  return (
    <FlatList
      data={[...openGoals, ...doneGoals.reverse()]}
      renderItem={renderItem}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonInset]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: theme.spacing.lg, paddingTop: theme.spacing.md },
  floatingButtonInset: { paddingBottom: theme.sizes.floatingButtonInset },
  sectionTitle: { marginTop: theme.spacing.xs, marginBottom: theme.spacing.md },
});
