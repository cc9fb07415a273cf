import { RECURRENCE_FREQUENCIES } from '@kwitek/common';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import OccurrenceCountRow from './OccurrenceCountRow';
import OptionRow from './OptionRow';

export default function RecurrenceRows({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'frequency', rules: { deps: 'occurrenceCount' } });
  const options = [null, ...RECURRENCE_FREQUENCIES].map((value) => ({
    value,
    label: t(`meetings.frequencies.${value ?? 'never'}`),
  }));

  return (
    <>
      <OptionRow
        icon="repeat"
        label={t('meetings.fields.frequency')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && <OccurrenceCountRow control={control} />}
    </>
  );
}
