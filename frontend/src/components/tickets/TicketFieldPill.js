import { useTranslation } from 'react-i18next';
import Pill from '../ui/Pill';

/** Shows `label` as the value of the ticket's `field`. It is a control only if `isEditable`. */
export default function TicketFieldPill({ field, label, color = 'text', isEditable, onEdit, ...pillProps }) {
  const { t } = useTranslation();
  const fieldName = t(`tickets.fields.${field}`);

  return (
    <Pill
      aria-label={`${fieldName}: ${label}`}
      label={label}
      color={color}
      isPlain={!isEditable}
      hasChevron={isEditable}
      onPress={isEditable ? onEdit : undefined}
      {...pillProps}
    />
  );
}
