import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getChangedFields } from '../../utils/forms';
import PhotoField from '../photos/PhotoField';
import DiscardGuard from '../ui/DiscardGuard';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import TicketFormScreen from './TicketFormScreen';

/** Edits a ticket's content. Its other fields are changed in place, by `TicketFields`. */
export default function EditTicketForm({ ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateTicket] = useUpdateTicketMutation();
  // Fixed at mount, so that someone else's concurrent edit does not count as a change to revert.
  const [initialValues] = useState(() => ({
    ...pick(ticket, ['title', 'description', 'photoUrls']),
    pendingFiles: [],
  }));
  const form = useForm({ defaultValues: initialValues });

  function sendChanges(values) {
    return updateTicket({ ticketId: ticket.id, ...getChangedFields(values, initialValues) }).unwrap();
  }

  const { submitForm, isSubmitting, isSaved } = useFormSubmit(form, sendChanges, {
    onSuccess: () => navigation.goBack(),
  });

  return (
    <TicketFormScreen
      projectId={ticket.projectId}
      title={t('tickets.editor.editTitle')}
      submitLabel={t('common.save')}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <TitleDescriptionFields form={form} keyPrefix="tickets.editor" />
      <PhotoField form={form} pickerKey={`ticketEdit:${ticket.id}`} />
      <DiscardGuard hasChanges={form.formState.isDirty && !isSaved} />
    </TicketFormScreen>
  );
}
