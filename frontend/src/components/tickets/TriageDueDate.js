import { isSameDay } from 'date-fns/isSameDay';
import { findKey } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getDueDatePresets } from '../../utils/tickets/ticketDueDate';
import TriageOptions from './TriageOptions';

export default function TriageDueDate({ dueAt, onChange }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const presets = getDueDatePresets(useCurrentTime());
  const fieldName = t('tickets.fields.dueAt');
  const options = [
    { value: 'today', label: t('common.today') },
    { value: 'tomorrow', label: t('common.tomorrow') },
    { value: 'nextWeek', label: t('queue.triage.nextWeek') },
    { value: null, label: t('common.none'), 'aria-label': t('tickets.dueDate.none'), color: 'textMuted' },
  ];

  return (
    <TriageOptions
      title={dueAt ? `${fieldName} · ${formatDateTime(dueAt)}` : fieldName}
      options={options}
      value={dueAt && findKey(presets, (date) => isSameDay(date, dueAt))}
      onChange={(presetName) => onChange({ dueAt: presetName && presets[presetName].toISOString() })}
    />
  );
}
