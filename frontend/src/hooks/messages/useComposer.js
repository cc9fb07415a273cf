import { getTextLength, TEXT_RULES } from '@kwitek/common';
import { without } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { runAction } from '../../utils/runAction';
import { useDraft } from '../useDraft';
import { useUploads } from '../useUploads';

const EMPTY_CONTENT = { text: '', photoUrls: [], isInternal: false };

/**
 * Holds a composer's `{text, photoUrls, isInternal}` and persists it under `draftKey`.
 * `onSend(content)` may return a promise; if that rejects, the content is kept.
 */
export function useComposer({ draftKey, initialContent = EMPTY_CONTENT, onSend }) {
  const { t } = useTranslation();
  const { initialDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const [content, setContent] = useState(initialDraft?.content ?? initialContent);
  const [isSending, setIsSending] = useState(false);
  const photoUploads = useUploads(
    ({ url }) => setContent((current) => ({ ...current, photoUrls: [...current.photoUrls, url] })),
    { interruptedFiles: initialDraft?.pendingFiles },
  );
  const { pendingFiles } = photoUploads;

  const text = content.text.trim();
  const limit = TEXT_RULES.message.maxLength;
  const excessLength = getTextLength(text) - limit;
  const lengthError = excessLength > 0 ? t('messages.tooLong', { count: excessLength, limit }) : null;
  const isEmpty = text === '' && content.photoUrls.length === 0;
  const hasFailedUpload = photoUploads.uploads.some(({ hasFailed }) => hasFailed);
  const hasDraft = pendingFiles.length > 0 || (!isEmpty && content !== initialContent);

  const persistDraft = useEffectEvent(() => (hasDraft ? saveDraft({ content, pendingFiles }) : clearDraft()));
  useEffect(() => {
    persistDraft();
  }, [content, pendingFiles.length]);

  function updateContent(changes) {
    setContent((current) => ({ ...current, ...changes }));
  }

  async function sendContent() {
    setIsSending(true);
    if (await runAction(() => onSend({ ...content, text }))) {
      // `onSend` may have unmounted the composer, in which case the effect no longer runs.
      clearDraft();
      // `isInternal` stays, so that the follow-up to a note does not reach a client.
      updateContent({ text: '', photoUrls: [] });
    }
    setIsSending(false);
  }

  return {
    content,
    photoUploads,
    errorText: hasFailedUpload ? photoUploads.blockingReason : lengthError,
    canSend: !isEmpty && !lengthError && !photoUploads.blockingReason && !isSending,
    updateContent,
    removePhoto: (url) => updateContent({ photoUrls: without(content.photoUrls, url) }),
    sendContent,
  };
}
