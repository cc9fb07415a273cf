import { canEditMeeting } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useMembership } from '../../hooks/useMembership';
import { useOverlay } from '../../hooks/useOverlay';
import { copyText } from '../../utils/clipboard';
import { hasMeetingEnded } from '../../utils/meetings/meetings';
import ActionSheet from '../ui/ActionSheet';
import IconButton from '../ui/IconButton';
import CancelMeetingDialog from './CancelMeetingDialog';

export default function MeetingMenu({ meeting, isArchived }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actionSheet = useOverlay();
  const cancelDialog = useOverlay();
  const isEditable = canEditMeeting(useMembership(), meeting) && !isArchived;
  const isCancellable = !hasMeetingEnded(meeting, useCurrentTime()) && isEditable;

  const actions = [
    isEditable && {
      label: t('meetings.editMeeting'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('MeetingEditor', { meetingId: meeting.id }),
    },
    meeting.callUrl && {
      label: t('meetings.copyCallLink'),
      icon: 'copy-outline',
      onPress: () => copyText(meeting.callUrl),
    },
    meeting.projectId && {
      label: t('meetings.openProject'),
      icon: 'albums-outline',
      onPress: () => navigation.navigate('ProjectDetail', { projectId: meeting.projectId }),
    },
    isCancellable && {
      label: t('meetings.cancel.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: cancelDialog.showOverlay,
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={actionSheet.showOverlay}
      />
      <ActionSheet {...actionSheet.props} title={meeting.title} actions={actions} />
      {cancelDialog.props.isVisible && (
        <CancelMeetingDialog meeting={meeting} onClose={cancelDialog.props.onClose} />
      )}
    </>
  );
}
