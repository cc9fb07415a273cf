import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useConnectivity } from '../../hooks/useConnectivity';
import ListGroup from '../ui/ListGroup';
import QueryState from '../ui/QueryState';
import JoinCallButton from './JoinCallButton';
import MeetingBanner from './MeetingBanner';
import MeetingHeading from './MeetingHeading';

/** Shows `preview`, the stored part of a meeting, while the meeting's own `query` has no data. */
export default function MeetingPreview({ preview, query }) {
  const { t } = useTranslation();
  const isOffline = useConnectivity() === 'offline';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <MeetingHeading meeting={preview} />
      <JoinCallButton meeting={preview} />
      {isOffline ? (
        <MeetingBanner icon="cloud-offline-outline" text={t('meetings.detailsOffline')} />
      ) : (
        <ListGroup>
          <QueryState query={query} isCompact />
        </ListGroup>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
});
