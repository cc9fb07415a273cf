import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdatePanelMutation } from '../../api/panel.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ControlledInput from '../ui/ControlledInput';

export default function PanelNameSheet({ panel, onClose }) {
  const { t } = useTranslation();
  const [updatePanel] = useUpdatePanelMutation();
  const form = useForm({ defaultValues: { name: panel.name } });
  const { submitForm, isSubmitting } = useFormSubmit(form, (values) => updatePanel(values).unwrap(), {
    onSuccess: onClose,
  });

  return (
    <BottomSheet
      title={t('settings.panelName.title')}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <ControlledInput
        control={form.control}
        name="name"
        label={t('settings.panelName.label')}
        hint={t('settings.panelName.hint')}
        textRule={TEXT_RULES.panelName}
        autoCapitalize="words"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
