import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import { useComposer } from '../../hooks/messages/useComposer';
import { useMentions } from '../../hooks/messages/useMentions';
import AttachmentStrip from '../attachments/AttachmentStrip';
import { useAttachmentPicker } from '../attachments/useAttachmentPicker';
import ErrorText from '../ui/ErrorText';
import IconButton from '../ui/IconButton';
import ComposerAudience from './ComposerAudience';
import ComposerInput from './ComposerInput';
import ComposerModes from './ComposerModes';
import MentionSuggestions from './MentionSuggestions';

/**
 * Writes or edits a comment, an internal note or a chat message. See `useComposer` for `onSend`.
 * With `modeOptions`, `{clients, targetNoteId, latestNoteKey}`, it offers the comment modes.
 * With `projectId`, it offers mentions of that project's members.
 */
export default function Composer({
  ref,
  draftKey,
  projectId,
  targetName,
  initialContent,
  placeholder,
  maxPhotoCount,
  modeOptions,
  onSend,
}) {
  const { t } = useTranslation();
  const composer = useComposer({ draftKey, targetName, initialContent });
  const { content, mediaUploads, errorText, updateContent } = composer;
  const mentions = useMentions({ projectId, content, updateContent });
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => ({ focusInput: () => inputRef.current.focus() }), []);
  const { isInternal, photoUrls, files } = content;
  const isEditing = initialContent !== undefined;
  // A draft can be internal although its author has since become a client.
  const hasModes = modeOptions !== undefined || (isInternal && !isEditing);
  const { photoCount, fileCount, canPick, openPicker, pickerSheet } = useAttachmentPicker(content, {
    pickerKey: draftKey,
    mediaUploads,
    maxPhotoCount,
  });

  function getPlaceholder() {
    if (isInternal) return t('messages.internalNote.placeholder');
    return content.isQuestion ? t('messages.comment.questionPlaceholder') : placeholder;
  }

  function selectSuggestion(user) {
    mentions.insertMention(user);
    inputRef.current.focus();
  }

  function getSendButtonProps() {
    if (isEditing) return { icon: 'checkmark', label: t('common.save') };
    if (isInternal) return { icon: 'arrow-up', label: t('messages.internalNote.send') };
    return { icon: 'arrow-up', label: t('messages.send') };
  }

  return (
    <View style={[styles.composer, isInternal && styles.internalComposer]}>
      {hasModes && <ComposerModes composer={composer} {...modeOptions} />}
      {(modeOptions || isInternal) && (
        <ComposerAudience isInternal={isInternal} clients={modeOptions?.clients} />
      )}
      {(photoCount + fileCount > 0 || mediaUploads.isPreparing) && (
        <AttachmentStrip
          photoUrls={photoUrls}
          files={files}
          mediaUploads={mediaUploads}
          onChange={updateContent}
          contentStyle={styles.row}
        />
      )}
      {errorText && <ErrorText text={errorText} style={styles.error} />}
      {mentions.suggestions.length > 0 && (
        <MentionSuggestions members={mentions.suggestions} onSelect={selectSuggestion} />
      )}
      <View style={styles.row}>
        <IconButton
          icon="attach"
          label={t('files.attach')}
          variant="filled"
          isDisabled={!canPick}
          onPress={openPicker}
        />
        <ComposerInput
          ref={inputRef}
          value={content.text}
          placeholder={getPlaceholder()}
          autoFocus={isEditing}
          isInternal={isInternal}
          {...mentions.inputProps}
        />
        <IconButton
          {...getSendButtonProps()}
          variant={composer.canSend ? 'primary' : 'filled'}
          isDisabled={!composer.canSend}
          onPress={() => composer.sendContent((sentContent) => onSend(mentions.addMentions(sentContent)))}
          style={isInternal && composer.canSend && styles.internalSendButton}
        />
      </View>
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  internalComposer: { borderTopColor: getTint('warning', 0.5), backgroundColor: getTint('warning', 0.06) },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    paddingTop: theme.spacing.sm,
  },
  error: { paddingHorizontal: theme.spacing.lg, paddingTop: theme.spacing.sm },
  internalSendButton: { backgroundColor: theme.colors.warning },
});
