import { pick } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateTicketMutation } from '../../api/ticket.api';
import AttachmentField from '../attachments/AttachmentField';
import { useRecordForm } from '../forms/useRecordForm';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import TicketFormScreen from './TicketFormScreen';

/** Edits a ticket's content. Its other fields are changed in place, by `TicketFields`. */
export default function EditTicketForm({ ticket }) {
  const { t } = useTranslation();
  const [updateTicket] = useUpdateTicketMutation();
  const form = useForm({
    defaultValues: {
      files: [],
      ...pick(ticket, ['title', 'description', 'photoUrls', 'files']),
      pendingFiles: [],
    },
  });
  const { submitForm, isSubmitting, overlays } = useRecordForm(form, {
    updateRecord: (body) => updateTicket({ ticketId: ticket.id, ...body }).unwrap(),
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
      <AttachmentField form={form} pickerKey={`ticketEdit:${ticket.id}`} />
      {overlays}
    </TicketFormScreen>
  );
}
