import { TEXT_RULES } from '@kwitek/common';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ControlledInput from '../ui/ControlledInput';

/** Closes once `onDecline({reason})` resolves. A dismissed sheet keeps its reason for the next opening. */
export default function DeclineSheet({ isVisible, onDecline, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { reason: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, onDecline, { onSuccess: onClose });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('approvals.decline.title')}
      footer={
        <Button
          label={t('approvals.decline.action')}
          variant="danger"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
      onClose={onClose}
    >
      <ControlledInput
        control={form.control}
        name="reason"
        textRule={TEXT_RULES.message}
        label={t('approvals.decline.reason')}
        placeholder={t('approvals.decline.reasonPlaceholder')}
        multiline
      />
    </BottomSheet>
  );
}
