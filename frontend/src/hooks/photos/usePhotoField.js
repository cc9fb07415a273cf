import { useEffect, useEffectEvent } from 'react';
import { useUploadFieldController } from '../useUploadFieldController';
import { useUploads } from '../useUploads';

/**
 * Uploads the photos of the value `name` of a react-hook-form `form`. Photos that are not yet uploaded are
 * kept in the value `pendingFiles`, which makes them part of the form's draft and dirty state.
 * That value is empty whenever the form submits.
 */
export function usePhotoField(form, name, onUploaded) {
  const photoUploads = useUploads(onUploaded, { interruptedFiles: form.getValues('pendingFiles') });
  const { pendingFiles, blockingReason } = photoUploads;
  const { value, errorText } = useUploadFieldController({ control: form.control, name, blockingReason });

  const savePendingFiles = useEffectEvent(() =>
    form.setValue('pendingFiles', pendingFiles, { shouldDirty: true }),
  );
  useEffect(() => {
    savePendingFiles();
  }, [pendingFiles.length]);

  return { value, errorText, photoUploads };
}
