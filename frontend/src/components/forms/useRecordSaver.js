import { cloneDeep, intersection, isEqual, omit, uniqWith } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { isUnconfirmedError } from '../../api/apiError';
import { usePrompt } from '../../hooks/usePrompt';
import { listChangedNames, sendRecordEdit } from '../../utils/recordEdits';
import ConflictSheet from './ConflictSheet';

function createSaveState() {
  return { idempotencyKey: randomUUID(), attempts: [] };
}

/**
 * Saves one record, without doubling it after a lost response or overwriting a concurrent edit.
 * `saveFields(fields, loadedFields)` calls `updateRecord(body)`, or without `loadedFields`
 * `createRecord(body)`, and resolves with `{record, ignoredNames}`. The caller renders `conflictSheet`.
 *
 * If an earlier create was stored, the later changes go to `updateRecord(body, record)`, except those of
 * `immutableNames`, which become `ignoredNames`. With `deleteRecord(record, attempts)`, it is replaced instead.
 * A draft stores the argument of `onStateChange`, which has the key and the fields of the unconfirmed
 * `attempts`, and passes it back as `restoredState`.
 */
export function useRecordSaver({
  createRecord,
  updateRecord,
  deleteRecord,
  immutableNames = [],
  restoredState,
  onStateChange,
}) {
  const [saveState, setSaveState] = useState(restoredState ?? createSaveState);
  const { prompt, showPrompt: chooseValues } = usePrompt();

  function updateSaveState(state) {
    setSaveState(state);
    onStateChange?.(state);
  }

  async function trackAttempt(state, fields, sendRequests) {
    updateSaveState({ ...state, attempts: uniqWith([...state.attempts, cloneDeep(fields)], isEqual) });
    try {
      return await sendRequests();
    } catch (error) {
      if (!isUnconfirmedError(error)) updateSaveState(state);
      throw error;
    }
  }

  async function sendLaterChanges(record, fields, attempts) {
    const updatedRecord = await sendRecordEdit({
      fields: omit(fields, immutableNames),
      baselines: attempts.map((attempt) => omit(attempt, immutableNames)),
      updateRecord: (body) => updateRecord(body, record),
      chooseValues,
    });
    return updatedRecord ?? record;
  }

  /** Resolves with null if the record of `idempotencyKey` no longer exists. */
  async function sendCreation(fields, { idempotencyKey, attempts }) {
    const record = await createRecord({ ...fields, idempotencyKey }).catch((error) => {
      if (error.status !== 404 || attempts.length === 0) throw error;
    });
    if (!record) return null;

    const laterNames = listChangedNames(fields, attempts).filter(
      (name) => !isEqual(record[name], fields[name]),
    );
    if (laterNames.length === 0) return { record, ignoredNames: [] };
    if (deleteRecord) {
      await deleteRecord(record, attempts);
      return null;
    }
    const ignoredNames = intersection(immutableNames, laterNames);
    return { record: await sendLaterChanges(record, fields, attempts), ignoredNames };
  }

  async function saveNewRecord(fields, state) {
    const result = await trackAttempt(state, fields, () => sendCreation(fields, state));
    return result ?? saveNewRecord(fields, createSaveState());
  }

  async function saveFields(fields, loadedFields) {
    if (!loadedFields) return saveNewRecord(fields, saveState);
    const edit = { fields, baselines: [loadedFields, ...saveState.attempts], updateRecord, chooseValues };
    return { record: await trackAttempt(saveState, fields, () => sendRecordEdit(edit)), ignoredNames: [] };
  }

  return {
    saveFields,
    hasAttempts: saveState.attempts.length > 0,
    conflictSheet: prompt && <ConflictSheet {...prompt} />,
  };
}
