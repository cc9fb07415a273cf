import { TEXT_RULES } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { getNextFieldProps } from '../../utils/forms';
import ControlledInput from '../ui/ControlledInput';

export default function TicketTextFields({ form, autoFocus = false }) {
  const { t } = useTranslation();

  return (
    <>
      <ControlledInput
        control={form.control}
        name="title"
        textRule={TEXT_RULES.title}
        label={t('tickets.fields.title')}
        placeholder={t('tickets.editor.titlePlaceholder')}
        autoFocus={autoFocus}
        {...getNextFieldProps(form, 'description')}
      />
      <ControlledInput
        control={form.control}
        name="description"
        textRule={TEXT_RULES.description}
        label={t('tickets.fields.description')}
        placeholder={t('tickets.editor.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}
