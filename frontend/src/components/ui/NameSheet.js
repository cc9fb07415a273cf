import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import BottomSheet from './BottomSheet';
import Button from './Button';
import ControlledInput from './ControlledInput';

function NameForm({ title, initialName = '', onSave, onClose, ...inputProps }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const { submitForm, isSubmitting } = useFormSubmit(form, onSave, { onSuccess: onClose });

  return (
    <BottomSheet
      title={title}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
      onClose={onClose}
    >
      <ControlledInput
        control={form.control}
        name="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
        {...inputProps}
      />
    </BottomSheet>
  );
}

/** Closes once `onSave({name})` resolves. Each opening starts from `initialName`. */
export default function NameSheet({ isVisible, ...formProps }) {
  return isVisible && <NameForm {...formProps} />;
}
