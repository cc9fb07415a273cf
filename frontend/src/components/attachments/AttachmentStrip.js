import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import EditableFileRows from '../files/EditableFileRows';
import { fileStyles } from '../files/fileStyles';
import AttachmentTiles from '../photos/AttachmentTiles';
import { TILE_SIZE } from '../photos/photoStyles';

const FILE_NAME_PROPS = { numberOfLines: 1, ellipsizeMode: 'middle' };

/** Edits photos and files in one scrolling line, which leaves room for the thread above an open keyboard. */
export default function AttachmentStrip({ photoUrls, files, mediaUploads, onChange, contentStyle }) {
  const scrollRef = useRef(null);

  function scrollToUploads() {
    if (mediaUploads.uploads.length > 0) scrollRef.current.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      onContentSizeChange={scrollToUploads}
    >
      <AttachmentTiles
        photoUrls={photoUrls}
        mediaUploads={mediaUploads}
        onChange={(keptUrls) => onChange({ photoUrls: keptUrls })}
      />
      <EditableFileRows
        files={files}
        mediaUploads={mediaUploads}
        onChange={(keptFiles) => onChange({ files: keptFiles })}
        nameProps={FILE_NAME_PROPS}
        style={[fileStyles.card, styles.file]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  file: { width: 272, minHeight: TILE_SIZE, paddingLeft: theme.spacing.md, borderRadius: theme.radii.sm },
});
