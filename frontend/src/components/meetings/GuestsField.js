import { MAX_EMAIL_LENGTH, MAX_GUEST_COUNT } from '@kwitek/common';
import { without } from 'es-toolkit';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listGuestEmails, validateGuests } from '../../utils/meetings/guests';
import ControlledInput from '../ui/ControlledInput';
import FormField from '../ui/FormField';
import IconButton from '../ui/IconButton';
import ListGroup from '../ui/ListGroup';
import RemovableRow from './RemovableRow';

export default function GuestsField({ form }) {
  const { t } = useTranslation();
  const { control } = form;
  const [frequency, guestInput] = useWatch({ control, name: ['frequency', 'guestInput'] });
  const { field, fieldState } = useController({
    control,
    name: 'guestEmails',
    rules: { deps: 'guestInput' },
  });
  const guestEmails = field.value;

  // A series takes no guests, but those already entered must stay removable.
  if (frequency && guestEmails.length === 0 && !guestInput) return null;

  async function addTypedGuests() {
    if (!(await form.trigger('guestInput'))) return;
    field.onChange(listGuestEmails(form.getValues()));
    form.resetField('guestInput');
  }

  function renderGuest(email) {
    const removeGuest = () => field.onChange(without(guestEmails, email));
    return <RemovableRow key={email} icon="mail-outline" label={email} onRemove={removeGuest} />;
  }

  return (
    <FormField
      label={t('meetings.guests.title')}
      hint={t('meetings.guests.hint')}
      error={fieldState.error?.message}
    >
      {guestEmails.length > 0 && <ListGroup>{guestEmails.map(renderGuest)}</ListGroup>}
      <ControlledInput
        control={control}
        name="guestInput"
        type="email"
        autoComplete="off"
        icon="person-add-outline"
        placeholder={t('meetings.guests.placeholder')}
        maxLength={MAX_GUEST_COUNT * MAX_EMAIL_LENGTH}
        validate={() => validateGuests(form.getValues())}
        submitBehavior={guestInput ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={addTypedGuests}
        trailing={
          Boolean(guestInput) && (
            <IconButton
              icon="add-circle"
              color="accent"
              label={t('meetings.guests.add')}
              onPress={addTypedGuests}
            />
          )
        }
      />
    </FormField>
  );
}
