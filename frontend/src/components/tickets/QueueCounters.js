import { isStaff } from '@kwitek/common';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useMembership } from '../../hooks/useMembership';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { getViewCount, listCounterViews } from '../../utils/tickets/ticketViews';
import AnswerPrompt from './AnswerPrompt';
import QueueCounter from './QueueCounter';

/** Shows what needs the user. `projects` are the active ones, and `counts` is undefined until it is loaded. */
export default function QueueCounters({ projects, counts }) {
  const membership = useMembership();
  const { hasTeam } = usePanelAudience();

  if (!isStaff(membership)) {
    const ticketCount = getViewCount('awaitingMyAnswer', { counts });
    return ticketCount > 0 && <AnswerPrompt ticketCount={ticketCount} style={styles.margins} />;
  }

  return (
    <View style={[styles.counters, styles.margins]}>
      {listCounterViews({ projects, counts, hasTeam }).map((view) => (
        <QueueCounter key={view} view={view} ticketCount={getViewCount(view, { projects, counts })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counters: { flexDirection: 'row', gap: 6 },
  margins: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.xs },
});
