import { canTriageTickets } from '@kwitek/common';
import { useNavigation } from '@react-navigation/native';
import { isEqual, omit } from 'es-toolkit';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateTicketMutation } from '../../api/ticket.api';
import { useDraft } from '../../hooks/useDraft';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMembership } from '../../hooks/useMembership';
import { showToast } from '../../utils/toast';
import PhotoField from '../photos/PhotoField';
import DiscardGuard from '../ui/DiscardGuard';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import TicketEnumField from './TicketEnumField';
import TicketFormScreen from './TicketFormScreen';
import TicketTriageFields from './TicketTriageFields';

const EMPTY_VALUES = {
  title: '',
  description: '',
  category: 'bug',
  priority: 'normal',
  photoUrls: [],
  pendingFiles: [],
  assigneeId: null,
  dueAt: null,
};

function hasInput(values) {
  return !isEqual(values, EMPTY_VALUES);
}

export default function NewTicketForm({ projectId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canTriage = canTriageTickets(useMembership());
  const [createTicket] = useCreateTicketMutation();
  const draftKey = `ticket:${projectId}`;
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const { idempotencyKey: restoredKey, ...defaultValues } = initialDraft ?? EMPTY_VALUES;
  const form = useForm({ defaultValues });
  const hasChanges = useWatch({ control: form.control, compute: hasInput });

  useEffect(() => {
    const updateDraft = ({ values }) => (hasInput(values) ? saveDraft(values) : clearDraft());
    return form.subscribe({ formState: { values: true }, callback: updateDraft });
  }, [clearDraft, form, saveDraft]);

  async function sendTicket(values, { idempotencyKey }) {
    // With the key in the draft, a retry after a restart creates no second ticket.
    saveDraft({ ...values, idempotencyKey });

    const fields = omit(values, canTriage ? ['pendingFiles'] : ['pendingFiles', 'assigneeId', 'dueAt']);
    const ticket = await createTicket({ ...fields, projectId, idempotencyKey }).unwrap();
    clearDraft();
    showToast(t('tickets.editor.created', { number: ticket.number }));
  }

  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, sendTicket, {
    onSuccess: () => navigation.goBack(),
    restoredAttempt: restoredKey && { values: defaultValues, idempotencyKey: restoredKey },
  });

  return (
    <TicketFormScreen
      projectId={projectId}
      title={t('tickets.editor.newTitle')}
      submitLabel={t('tickets.editor.create')}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <TitleDescriptionFields form={form} keyPrefix="tickets.editor" autoFocus={!initialDraft} />
      <TicketEnumField control={form.control} name="category" />
      <TicketEnumField control={form.control} name="priority" />
      <PhotoField form={form} pickerKey={draftKey} />
      {canTriage && <TicketTriageFields control={form.control} />}
      <DiscardGuard hasChanges={hasChanges && !isSaved} onDiscard={clearDraft} />
    </TicketFormScreen>
  );
}
