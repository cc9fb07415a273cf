import { TEXT_RULES } from '@kwitek/common';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDeclineDraft } from '../../hooks/approvals/useDeclineDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import ControlledInput from '../ui/ControlledInput';

/** Closes once `onDecline({reason})` resolves. Until then the reason is a draft, which `targetName` labels. */
export default function DeclineSheet({ approval, targetName, onDecline, onClose }) {
  const { t } = useTranslation();
  const { initialDraft, saveDraft, clearDraft } = useDeclineDraft(approval);
  const form = useForm({ defaultValues: { reason: initialDraft?.content.text ?? '' } });

  useEffect(() => {
    const updateDraft = ({ values: { reason } }) =>
      reason ? saveDraft({ targetName, content: { text: reason } }) : clearDraft();
    return form.subscribe({ formState: { values: true }, callback: updateDraft });
  }, [clearDraft, form, saveDraft, targetName]);

  async function sendReason(values) {
    await onDecline(values);
    clearDraft();
  }

  const { submitForm, isSubmitting } = useFormSubmit(form, sendReason, { onSuccess: onClose });

  return (
    <BottomSheet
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
