import { useEffect, useEffectEvent } from 'react';
import { useUploadFieldController } from './useUploadFieldController';
import { useUploads } from './useUploads';

/**
 * Blocks the value `name` of a react-hook-form `form` during its uploads. Files that are not yet uploaded are
 * kept in the value `pendingFiles`, which makes them part of the form's draft and dirty state.
 * That value is empty whenever the form submits.
 */
export function useUploadField(form, name, onUploaded) {
  const mediaUploads = useUploads(onUploaded, { interruptedFiles: form.getValues('pendingFiles') });
  const { pendingFiles, blockingReason } = mediaUploads;
  const { value, errorText } = useUploadFieldController({ control: form.control, name, blockingReason });

  const savePendingFiles = useEffectEvent(() =>
    form.setValue('pendingFiles', pendingFiles, { shouldDirty: true }),
  );
  useEffect(() => {
    savePendingFiles();
  }, [pendingFiles.length]);

  return { value, errorText, mediaUploads };
}
