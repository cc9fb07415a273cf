import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';

function renderCounter(ticketCount, label) {
  return (
    <AppText variant="secondary" color="textMuted">
      <AppText variant="secondary" style={styles.count}>
        {ticketCount}
      </AppText>{' '}
      {label}
    </AppText>
  );
}

export default function ProjectCounters({ openCount, doneCount }) {
  const { t } = useTranslation();
  const totalCount = openCount + doneCount;

  return (
    <View style={styles.counters}>
      {renderCounter(openCount, t('projects.open', { count: openCount }))}
      {renderCounter(doneCount, t('projects.done', { count: doneCount }))}
      <View aria-hidden style={styles.progress}>
        <ProgressBar progress={totalCount === 0 ? 0 : doneCount / totalCount} color="success" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.sm,
  },
  count: { fontWeight: '700' },
  progress: { flexGrow: 1, minWidth: 40 },
});
