import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import LinkedText from '../messages/LinkedText';
import Button from '../ui/Button';

const COLLAPSED_LINE_COUNT = 4;
// A note over either limit exceeds the collapsed lines on every phone, so expanding it always reveals text.
const MAX_SHORT_NOTE_LENGTH = 400;
const MAX_SHORT_NOTE_LINE_COUNT = 8;

function isLongNote(note) {
  return note.length > MAX_SHORT_NOTE_LENGTH || note.split('\n').length > MAX_SHORT_NOTE_LINE_COUNT;
}

/** Collapses a long `note`, which would otherwise push the release's files off the screen. */
export default function ReleaseNote({ note, style }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isLongNote(note) && !isExpanded;

  return (
    <View style={style}>
      <LinkedText
        text={note}
        variant="secondary"
        color="textMuted"
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        selectable={!isCollapsed}
      />
      {isCollapsed && (
        <Button
          label={t('releases.readMore')}
          variant="link"
          isCompact
          onPress={() => setIsExpanded(true)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
