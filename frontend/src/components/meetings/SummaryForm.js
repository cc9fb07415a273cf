import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeetingMutation } from '../../api/meeting.api';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { useRecordForm } from '../forms/useRecordForm';
import ControlledInput from '../ui/ControlledInput';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ScreenHeader from '../ui/ScreenHeader';
import MeetingHeading from './MeetingHeading';

export default function SummaryForm({ meeting }) {
  const { t } = useTranslation();
  const { hasClients } = usePanelAudience();
  const [updateMeeting] = useUpdateMeetingMutation();
  const form = useForm({ defaultValues: { summary: meeting.summary ?? '' } });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    updateRecord: (body) => updateMeeting({ meetingId: meeting.id, ...body }).unwrap(),
  });
  const saveButton = <HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />;

  return (
    <FormScreen
      header={<ScreenHeader title={t('meetings.summary.title')} hasCloseButton action={saveButton} />}
    >
      <MeetingHeading meeting={meeting} />
      <ControlledInput
        control={form.control}
        name="summary"
        label={t('meetings.summary.label')}
        placeholder={t('meetings.summary.placeholder')}
        hint={t(hasClients ? 'meetings.summary.hintWithClients' : 'meetings.summary.hint')}
        textRule={TEXT_RULES.description}
        multiline
        autoFocus
      />
      {overlays}
    </FormScreen>
  );
}
