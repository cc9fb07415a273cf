import { useNavigation } from '@react-navigation/native';
import { compact, identity, omit } from 'es-toolkit';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showFailureToast } from '../../utils/toast';
import DiscardGuard from '../ui/DiscardGuard';
import { UnsavedTextContext } from './EditorScreen';
import { useRecordSaver } from './useRecordSaver';

const TEXT_FIELD_NAMES = [
  'title',
  'name',
  'text',
  'description',
  'note',
  'notes',
  'summary',
  'location',
  'callUrl',
  'links',
];

function joinTexts(fields) {
  return compact(TEXT_FIELD_NAMES.flatMap((name) => fields[name])).join('\n\n');
}

/**
 * Submits a react-hook-form `form` that edits a record or, with `isNew`, creates one. The caller renders
 * `overlays`. `toFields(values)` converts to the API's format, and `saverOptions` are those of `useRecordSaver`.
 * `onSaved(record)` runs even if the screen was closed meanwhile; `onSuccess(record)` only if it is still open.
 */
export function useRecordForm(
  form,
  { isNew = false, toFields = identity, onSaved, onSuccess, fieldByErrorCode, guardProps, ...saverOptions },
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setUnsavedText = use(UnsavedTextContext);
  const { saveFields, hasAttempts, conflictSheet } = useRecordSaver(saverOptions);
  const { defaultValues, isDirty } = form.formState;
  const getFields = (values) => toFields(omit(values, ['pendingFiles']));

  async function saveValues(values) {
    const { record, ignoredNames } = await saveFields(
      getFields(values),
      isNew ? null : getFields(defaultValues),
    );
    onSaved?.(record);
    if (ignoredNames.length > 0) {
      const labels = ignoredNames.map((name) => t(`forms.fields.${name}`));
      showFailureToast(t('forms.ignoredChanges', { fields: labels.join(', ') }));
    }
    return record;
  }

  const { submitForm, isSubmitting, isSaved, saveStatus } = useFormSubmit(form, saveValues, {
    onSuccess: onSuccess ?? (() => navigation.goBack()),
    fieldByErrorCode,
  });

  const reportUnsavedText = useEffectEvent(() => {
    const text = joinTexts(getFields(form.getValues()));
    setUnsavedText?.(text === joinTexts(getFields(defaultValues)) ? '' : text);
  });
  useEffect(() => () => reportUnsavedText(), []);

  const hasChanges = guardProps?.hasChanges ?? isDirty;
  // A restored draft can have an attempt that this form did not make.
  const isUnconfirmed = !isSubmitting && !isSaved && hasAttempts;
  const overlays = (
    <>
      {conflictSheet}
      <DiscardGuard
        {...guardProps}
        hasChanges={(hasChanges && !isSaved) || isUnconfirmed}
        saveStatus={isUnconfirmed ? 'unconfirmed' : saveStatus}
      />
    </>
  );

  return { submitForm, isSubmitting, isUnconfirmed, overlays };
}
