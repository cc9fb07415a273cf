import { TEXT_RULES, validateLink } from '@kwitek/common';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { getNextFieldProps } from '../../utils/forms';
import SyncToggleRow from '../sync/SyncToggleRow';
import ControlledInput from '../ui/ControlledInput';
import FormScreen from '../ui/FormScreen';
import HeaderButton from '../ui/HeaderButton';
import ListGroup from '../ui/ListGroup';
import ScreenHeader from '../ui/ScreenHeader';
import AgendaField from './AgendaField';
import AudienceFields from './AudienceFields';
import ConflictWarnings from './ConflictWarnings';
import GuestsField from './GuestsField';
import IntervalFields from './IntervalFields';
import IntervalHints from './IntervalHints';
import LastCallLinkRow from './LastCallLinkRow';
import ScheduleFields from './ScheduleFields';
import SeriesConflictWarnings from './SeriesConflictWarnings';
import { useMeetingForm } from './useMeetingForm';

function renderSyncField({ field }) {
  return (
    <ListGroup>
      <SyncToggleRow isChecked={field.value} onChange={field.onChange} />
    </ListGroup>
  );
}

export default function MeetingForm({ meeting, presets }) {
  const { t } = useTranslation();
  const { userId } = useMembership();
  const { form, scopeSheet, submitForm, isSubmitting, overlays } = useMeetingForm(meeting, presets);
  const { control } = form;
  const isParticipant = useWatch({ control, name: 'participantIds' }).includes(userId);

  const header = (
    <ScreenHeader
      title={meeting ? t('meetings.editMeeting') : t('meetings.newMeeting')}
      hasCloseButton
      action={<HeaderButton label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    />
  );

  return (
    <FormScreen header={header}>
      <ControlledInput
        control={control}
        name="title"
        type="wrappingLine"
        label={t('meetings.fields.title')}
        placeholder={t('meetings.placeholders.title')}
        textRule={TEXT_RULES.title}
        autoFocus={!meeting && !presets.title}
      />
      <IntervalFields form={form} />
      <IntervalHints control={control} meeting={meeting} />
      <ScheduleFields control={control} isNew={!meeting} />
      <AudienceFields form={form} meeting={meeting} presets={presets} />
      <ConflictWarnings control={control} meetingId={meeting?.id} />
      {meeting && <SeriesConflictWarnings control={control} meeting={meeting} />}
      {isParticipant && <Controller control={control} name="syncToDevice" render={renderSyncField} />}
      <AgendaField control={control} />
      <ControlledInput
        control={control}
        name="callUrl"
        type="url"
        icon="videocam-outline"
        label={t('meetings.fields.callUrl')}
        placeholder={t('meetings.placeholders.callUrl')}
        validate={validateLink}
        {...getNextFieldProps(form, 'location')}
      />
      <LastCallLinkRow form={form} />
      <ControlledInput
        control={control}
        name="location"
        type="wrappingLine"
        icon="location-outline"
        label={t('meetings.fields.location')}
        placeholder={t('meetings.placeholders.location')}
        textRule={TEXT_RULES.location}
        {...getNextFieldProps(form, 'notes')}
      />
      <ControlledInput
        control={control}
        name="notes"
        label={t('meetings.fields.notes')}
        placeholder={t('meetings.placeholders.notes')}
        textRule={TEXT_RULES.description}
        multiline
      />
      <GuestsField form={form} />
      {scopeSheet}
      {overlays}
    </FormScreen>
  );
}
