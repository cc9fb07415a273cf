import { SERIES_SCOPES } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeleteMeetingMutation } from '../../api/meeting.api';
import { hasFollowingOccurrences } from '../../utils/meetings/meetings';
import { showToast } from '../../utils/toast';
import ConfirmDialog from '../ui/ConfirmDialog';
import SheetRow from '../ui/SheetRow';

export default function CancelMeetingDialog({ meeting, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deleteMeeting] = useDeleteMeetingMutation();
  const [selectedScope, setSelectedScope] = useState('this');

  async function cancelMeeting() {
    await deleteMeeting({ meetingId: meeting.id, scope: selectedScope }).unwrap();
    navigation.goBack();
    showToast(t('meetings.cancel.success', { context: selectedScope }));
  }

  function renderScope(scope) {
    const isSelected = scope === selectedScope;
    return (
      <SheetRow
        key={scope}
        role="radio"
        aria-checked={isSelected}
        icon={isSelected ? 'radio-button-on' : 'radio-button-off'}
        iconColor={isSelected ? 'danger' : 'textMuted'}
        label={t(`meetings.scope.${scope}`)}
        onPress={() => setSelectedScope(scope)}
      />
    );
  }

  return (
    <ConfirmDialog
      icon="calendar-clear-outline"
      title={t('meetings.cancel.title')}
      message={t('meetings.cancel.message')}
      confirmLabel={t('meetings.cancel.action', { context: selectedScope })}
      cancelLabel={t('meetings.cancel.keep')}
      onConfirm={cancelMeeting}
      onClose={onClose}
    >
      {hasFollowingOccurrences(meeting) && <View role="radiogroup">{SERIES_SCOPES.map(renderScope)}</View>}
    </ConfirmDialog>
  );
}
