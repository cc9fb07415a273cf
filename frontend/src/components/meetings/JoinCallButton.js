import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { hasMeetingEnded, isJoinTime } from '../../utils/meetings/meetings';
import { showErrorToast } from '../../utils/toast';
import Button from '../ui/Button';

/** `meeting` can also be a preview. */
export default function JoinCallButton({ meeting }) {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const now = useCurrentTime();
  const { callUrl, attendance } = meeting;
  if (!callUrl || attendance?.rsvpStatus === 'declined' || hasMeetingEnded(meeting, now)) return null;

  return (
    <Button
      icon="videocam"
      variant={isJoinTime(meeting, now) ? 'primary' : 'secondary'}
      label={t('meetings.joinCall')}
      onPress={() => systemActions.openExternalLink(callUrl).catch(showErrorToast)}
    />
  );
}
