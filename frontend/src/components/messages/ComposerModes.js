import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { COMMENT_MODES } from '../../utils/messages/commentModes';
import PillRadioGroup from '../ui/PillRadioGroup';

/**
 * Selects the mode of a `useComposer` result. So that an answer to a note does not reach a client, note mode
 * is selected for each `targetNoteId`, the note from which the thread was opened, and for each
 * `latestNoteKey`, the note that ends the thread, unless a draft exists. Only the user leaves note mode.
 */
export default function ComposerModes({ composer, clients, targetNoteId, latestNoteKey }) {
  const { t } = useTranslation();
  const { mode, hasDraft, selectMode } = composer;
  const isAvailable = ({ value, needsClient }) => !needsClient || clients?.length !== 0 || value === mode;
  const options = COMMENT_MODES.filter(isAvailable).map(({ value, icon }) => ({
    value,
    icon,
    label: t(`messages.modes.${value}`),
  }));

  const selectNoteMode = useEffectEvent(({ shouldOverrideDraft }) => {
    if (shouldOverrideDraft || !hasDraft) selectMode('note');
  });
  useEffect(() => {
    if (targetNoteId) selectNoteMode({ shouldOverrideDraft: true });
  }, [targetNoteId]);
  useEffect(() => {
    if (latestNoteKey) selectNoteMode({ shouldOverrideDraft: false });
  }, [latestNoteKey]);

  return <PillRadioGroup options={options} value={mode} isRaised onChange={selectMode} />;
}
