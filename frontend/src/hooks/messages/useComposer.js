import { getTextLength, normalizeText, TEXT_RULES } from '@kwitek/common';
import { isEqual, pick } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { appendAttachment } from '../../utils/attachments/appendAttachment';
import { getCommentMode, getModeAfterSend, getModeFlags } from '../../utils/messages/commentModes';
import { runAction } from '../../utils/runAction';
import { useDraft } from '../useDraft';
import { useUploads } from '../useUploads';

const EMPTY_CONTENT = { text: '', photoUrls: [], files: [] };
const CONTENT_NAMES = Object.keys(EMPTY_CONTENT);

function hasInput({ content, pendingFiles = [] }, initialContent) {
  return (
    pendingFiles.length > 0 || !isEqual(pick(content, CONTENT_NAMES), pick(initialContent, CONTENT_NAMES))
  );
}

/**
 * Edits a composer's `{text, photoUrls, files}` and the flags of its mode. The draft under `draftKey` is the only
 * copy, so all composers of a thread agree. `targetName` names the draft's ticket or project in Unsent.
 * `sendContent(onSend)` calls `onSend(content)`, and keeps the content if that returns a promise that rejects.
 */
export function useComposer({ draftKey, targetName, initialContent = EMPTY_CONTENT }) {
  const { t } = useTranslation();
  const store = useStore();
  const { initialDraft, selectCurrentDraft, saveDraft, clearDraft } = useDraft(draftKey);
  const draft = useSelector(selectCurrentDraft);
  const [isSending, setIsSending] = useState(false);

  // The mode outlasts the draft, so that the follow-up to a note does not reach a client.
  const [lastMode, setLastMode] = useState(getCommentMode(initialContent));
  const mode = draft ? getCommentMode(draft.content) : lastMode;
  if (mode !== lastMode) setLastMode(mode);
  const defaultContent = { ...initialContent, ...getModeFlags(mode) };
  // A draft of release 1.0.0 has no `files`.
  const content = { ...defaultContent, ...draft?.content };

  function readDraft() {
    const currentDraft = selectCurrentDraft(store.getState());
    return { ...currentDraft, content: { ...defaultContent, ...currentDraft?.content } };
  }

  function updateDraft(changes) {
    const nextDraft = { ...readDraft(), targetName, ...changes };
    if (hasInput(nextDraft, initialContent)) saveDraft(nextDraft);
    else clearDraft();
  }

  function updateContent(changes) {
    updateDraft({ content: { ...readDraft().content, ...changes } });
  }

  function selectMode(nextMode) {
    setLastMode(nextMode);
    updateContent(getModeFlags(nextMode));
  }

  const mediaUploads = useUploads(
    (media, mediaType) => updateContent(appendAttachment(readDraft().content, media, mediaType)),
    { interruptedFiles: initialDraft?.pendingFiles },
  );
  const { pendingFiles } = mediaUploads;
  const savePendingFiles = useEffectEvent(() => updateDraft({ pendingFiles }));
  useEffect(() => {
    savePendingFiles();
  }, [pendingFiles.length]);

  const text = normalizeText(content.text, TEXT_RULES.message);
  const limit = TEXT_RULES.message.maxLength;
  const excessLength = getTextLength(text) - limit;
  const lengthError = excessLength > 0 ? t('messages.tooLong', { count: excessLength, limit }) : null;
  const isEmpty = text === '' && content.photoUrls.length + content.files.length === 0;
  const hasFailedUpload = mediaUploads.uploads.some(({ hasFailed }) => hasFailed);

  async function sendContent(onSend) {
    setIsSending(true);
    if (await runAction(() => onSend({ ...content, text }))) {
      clearDraft();
      setLastMode(getModeAfterSend);
    }
    setIsSending(false);
  }

  return {
    content,
    mode,
    hasDraft: draft !== undefined,
    mediaUploads,
    errorText: hasFailedUpload ? mediaUploads.blockingReason : lengthError,
    canSend: !isEmpty && !lengthError && !mediaUploads.blockingReason && !isSending,
    selectMode,
    updateContent,
    sendContent,
  };
}
