import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectExpiredEmail, selectRemovedPanelName } from '../../store/auth/session.slice';
import { selectHasRemovableEvents } from '../../store/sync/meetingSync.selectors';
import { eventRemovalRequested } from '../../store/sync/meetingSync.slice';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

/** Explains a revoked token. A toast would be missed when a background task finds the revocation. */
export default function SessionEndedAlert() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const expiredEmail = useSelector(selectExpiredEmail);
  const hasRemovableEvents = useSelector(selectHasRemovableEvents);
  const panelName = useSelector(selectRemovedPanelName);
  const title = panelName
    ? t('errors.unauthenticated_removed', { panelName })
    : t('network.sessionEnded.title');
  useAnnouncement(expiredEmail && title);

  if (!expiredEmail) return null;

  return (
    <ListGroup>
      <ListRow
        role="alert"
        icon="information-circle-outline"
        iconColor="warning"
        label={title}
        description={t(panelName ? 'auth.removalMessage' : 'network.sessionEnded.message')}
      />
      {hasRemovableEvents && (
        <ListRow
          icon="calendar-clear-outline"
          color="accent"
          label={t('network.sessionEnded.removeEvents')}
          hasChevron={false}
          onPress={() => dispatch(eventRemovalRequested())}
        />
      )}
    </ListGroup>
  );
}
