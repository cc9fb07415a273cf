import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listTicketOptions } from '../../utils/tickets/ticketOptions';
import FormField from '../ui/FormField';
import SegmentedControl from '../ui/SegmentedControl';

export default function TicketEnumField({ control, name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t(`tickets.fields.${name}`);

  return (
    <FormField label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={listTicketOptions(t, name)}
        value={field.value}
        onChange={field.onChange}
      />
    </FormField>
  );
}
