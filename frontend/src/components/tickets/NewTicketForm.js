import { canSetRequester, canTriageTickets, isStaff } from '@kwitek/common';
import { isEqual, omit } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useCreateTicketMutation, useUpdateTicketMutation } from '../../api/ticket.api';
import { useProject } from '../../hooks/projects/useProject';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { showToast } from '../../utils/toast';
import { useRecordForm } from '../forms/useRecordForm';
import PhotoField from '../photos/PhotoField';
import IconText from '../ui/IconText';
import TitleDescriptionFields from '../ui/TitleDescriptionFields';
import RequesterField from './RequesterField';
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
  pendingFiles: [],
  requesterId: null,
  assigneeId: null,
  dueAt: null,
};

function hasInput(values) {
  return !isEqual(values, EMPTY_VALUES);
}

/** A draft with an unconfirmed request also has its key. Without `attempts`, that request sent its values. */
function parseDraft({ idempotencyKey, attempts, ...values } = EMPTY_VALUES) {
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

export default function NewTicketForm({ projectId }) {
  const { t } = useTranslation();
  const store = useStore();
  const membership = useMembership();
  const canTriage = canTriageTickets(membership);
  const { data: project } = useProject(projectId);
  const [createTicket] = useCreateTicketMutation();
  const [updateTicket] = useUpdateTicketMutation();
  const draftKey = `ticket:${projectId}`;
  const { initialDraft, selectCurrentDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const restoredDraft = parseDraft(initialDraft);
  const form = useForm({ defaultValues: restoredDraft.values });
  const hasChanges = useWatch({ control: form.control, compute: hasInput });
  const saveStateRef = useRef(restoredDraft.saveState);

  useEffect(() => {
    const updateDraft = ({ values }) =>
      hasInput(values) ? saveDraft({ ...values, ...saveStateRef.current }) : clearDraft();
    return form.subscribe({ formState: { values: true }, callback: updateDraft });
  }, [clearDraft, form, saveDraft]);

  // With `saveState` in the draft, a retry after a restart creates no second ticket.
  function storeSaveState(saveState) {
    saveStateRef.current = saveState;
    const draft = selectCurrentDraft(store.getState());
    // A request can fail after its draft was discarded.
    if (draft) saveDraft({ ...draft, ...saveState });
  }

  const { submitForm, isSubmitting, isUnconfirmed, overlays } = useRecordForm(form, {
    isNew: true,
    createRecord: (body) => createTicket({ ...omitForbiddenFields(body, membership), projectId }).unwrap(),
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
      <TitleDescriptionFields form={form} keyPrefix="tickets.editor" autoFocus={!initialDraft} />
      <TicketEnumField control={form.control} name="category" />
      <TicketEnumField control={form.control} name="priority" />
      <PhotoField form={form} pickerKey={draftKey} />
      {canSetRequester(membership) && project && (
        <RequesterField control={form.control} clients={project.clients} />
      )}
      {canTriage && <TicketTriageFields control={form.control} />}
      {overlays}
    </TicketFormScreen>
  );
}
