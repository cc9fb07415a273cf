import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { theme } from '../../constants/theme';
import { useOpenProposals } from '../../hooks/meetings/useOpenProposals';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';
import ProposalCard from './ProposalCard';

// Below this height at font scale 1, the tallest card leaves too little room for the month grid.
const MIN_WINDOW_HEIGHT_FOR_CARDS = 780;
const MAX_CARD_COUNT = 3;
const CARD_GAP = theme.spacing.sm;

/** The open proposals above the calendar: a row of cards, or one line that opens their list. */
function ProposalTray() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  const { proposals } = useOpenProposals();

  if (proposals.length === 0) return null;

  if (proposals.length > MAX_CARD_COUNT || height / fontScale < MIN_WINDOW_HEIGHT_FOR_CARDS) {
    return (
      <ListGroup style={styles.content}>
        <ListRow
          icon="hourglass-outline"
          color="accent"
          label={t('proposals.listTitle')}
          labelLineCount={1}
          count={proposals.length}
          onPress={() => navigation.navigate('Proposals')}
        />
      </ListGroup>
    );
  }

  // The edge of the next card stays in view.
  const cardWidth = width - theme.spacing.lg * (proposals.length > 1 ? 3 : 2);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.cards}
      contentContainerStyle={styles.content}
    >
      {proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} isCompact style={{ width: cardWidth }} />
      ))}
    </ScrollView>
  );
}

export default memo(ProposalTray);

const styles = StyleSheet.create({
  cards: { flexGrow: 0, flexShrink: 0 },
  content: { gap: CARD_GAP, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
});
