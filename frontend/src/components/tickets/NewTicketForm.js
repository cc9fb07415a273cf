import { canSetRequester, canTriageTickets, isStaff, MAX_FILE_COUNT, MAX_PHOTO_COUNT } from '@kwitek/common';
import { isEqual, omit } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useCreateTicketMutation, useUpdateTicketMutation } from '../../api/ticket.api';
import { useProject } from '../../hooks/projects/useProject';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { getMessageTicketValues } from '../../utils/tickets/sourceMessage';
import { showToast } from '../../utils/toast';
import AttachmentField from '../attachments/AttachmentField';
import { useRecordForm } from '../forms/useRecordForm';
import IconText from '../ui/IconText';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import RequesterField from './RequesterField';
import SourceMessageCard from './SourceMessageCard';
import TicketEnumField from './TicketEnumField';
import TicketFormScreen from './TicketFormScreen';
import TicketTriageFields from './TicketTriageFields';

const TRIAGE_FIELD_NAMES = ['category', 'priority', 'assigneeId', 'dueAt'];
const EMPTY_VALUES = {
  title: '',
  description: '',
  category: 'bug',
  priority: 'normal',
  photoUrls: [],
  files: [],
  pendingFiles: [],
  requesterId: null,
  assigneeId: null,
  dueAt: null,
};

/** A draft with an unconfirmed request also has its key. Without `attempts`, that request sent its values. */
function parseDraft({ idempotencyKey, attempts, ...values }) {
  if (!idempotencyKey) return { values };
  return { values, saveState: { idempotencyKey, attempts: attempts ?? [omit(values, ['pendingFiles'])] } };
}

/** A draft can hold these fields although its author's role has since changed. */
function omitForbiddenFields(fields, membership) {
  return omit(fields, [
    ...(canTriageTickets(membership) ? [] : ['assigneeId', 'dueAt']),
    ...(canSetRequester(membership) ? [] : ['requesterId']),
  ]);
}

function getDraftKey({ projectId, sourceMessage, meetingId }) {
  if (sourceMessage) return `messageTicket:${sourceMessage.id}`;
  return meetingId ? `meetingTicket:${projectId}:${meetingId}` : `ticket:${projectId}`;
}

/** A ticket that is made from the chat's `sourceMessage`, or follows up `meetingId`, has a draft of its own. */
export default function NewTicketForm({ projectId, sourceMessage, meetingId }) {
  const { t } = useTranslation();
  const store = useStore();
  const membership = useMembership();
  const canTriage = canTriageTickets(membership);
  const { data: project } = useProject(projectId);
  const [createTicket] = useCreateTicketMutation();
  const [updateTicket] = useUpdateTicketMutation();
  const [message, setMessage] = useState(sourceMessage);
  const [linkedMeetingId, setLinkedMeetingId] = useState(meetingId);
  const [initialValues] = useState({
    ...EMPTY_VALUES,
    ...(meetingId && { category: 'change' }),
    ...(message && getMessageTicketValues(message, project)),
  });
  const isSenderRequester = Boolean(message && project?.clientIds.includes(initialValues.requesterId));
  const draftKey = getDraftKey({ projectId, sourceMessage, meetingId });
  const { initialDraft, selectCurrentDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const restoredDraft = parseDraft({ ...initialValues, ...initialDraft });
  const form = useForm({ defaultValues: restoredDraft.values });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => !isEqual(values, initialValues),
  });
  const saveStateRef = useRef(restoredDraft.saveState);

  useEffect(() => {
    const updateDraft = ({ values }) =>
      isEqual(values, initialValues) ? clearDraft() : saveDraft({ ...values, ...saveStateRef.current });
    return form.subscribe({ formState: { values: true }, callback: updateDraft });
  }, [clearDraft, form, initialValues, saveDraft]);

  // With `saveState` in the draft, a retry after a restart creates no second ticket.
  function storeSaveState(saveState) {
    saveStateRef.current = saveState;
    const draft = selectCurrentDraft(store.getState());
    // A request can fail after its draft was discarded.
    if (draft) saveDraft({ ...draft, ...saveState });
  }

  async function createRecord(body) {
    try {
      return await createTicket({
        ...omitForbiddenFields(body, membership),
        projectId,
        messageId: message?.id,
        meetingId: linkedMeetingId,
      }).unwrap();
    } catch (error) {
      // Once its message or meeting is unavailable, the next submit creates the ticket without it.
      if (error.fields?.messageId) setMessage(undefined);
      if (error.fields?.meetingId) setLinkedMeetingId(undefined);
      throw error;
    }
  }

  const { submitForm, isSubmitting, isUnconfirmed, overlays } = useRecordForm(form, {
    isNew: true,
    createRecord,
    updateRecord: (body, { id }) => updateTicket({ ticketId: id, ...body }).unwrap(),
    immutableNames: ['requesterId', ...(canTriage ? [] : TRIAGE_FIELD_NAMES)],
    restoredState: restoredDraft.saveState,
    onStateChange: storeSaveState,
    guardProps: { hasChanges, canKeepDraft: true, onDiscard: clearDraft },
    onSaved({ number }) {
      clearDraft();
      showToast(t('tickets.editor.created', { number }));
    },
  });

  return (
    <TicketFormScreen
      projectId={projectId}
      title={t('tickets.editor.newTitle')}
      submitLabel={t('tickets.editor.create')}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      {isUnconfirmed && (
        <IconText icon="alert-circle-outline" color="warning">
          {t('tickets.editor.unconfirmed')}
        </IconText>
      )}
      {isStaff(membership) && project?.clientIds.length > 0 && (
        <IconText icon="eye-outline">{t('tickets.editor.visibleToClients')}</IconText>
      )}
      {message && <SourceMessageCard message={message} />}
      <TitleDescriptionFields
        form={form}
        keyPrefix="tickets.editor"
        autoFocus={!initialDraft && !initialValues.title}
      />
      <TicketEnumField control={form.control} name="category" />
      <TicketEnumField control={form.control} name="priority" />
      <AttachmentField
        form={form}
        pickerKey={draftKey}
        maxPhotoCount={MAX_PHOTO_COUNT - (message?.photoUrl ? 1 : 0)}
        maxFileCount={MAX_FILE_COUNT - (message?.files?.length ?? 0)}
      />
      {canSetRequester(membership) && project && !isSenderRequester && (
        <RequesterField control={form.control} clients={project.clients} />
      )}
      {canTriage && <TicketTriageFields control={form.control} />}
      {overlays}
    </TicketFormScreen>
  );
}
