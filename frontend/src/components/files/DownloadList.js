import { View } from 'react-native';
import DownloadRow from './DownloadRow';
import { fileStyles } from './fileStyles';

/** The files of a ticket, comment or message. A record that release 1.0.0 cached or queued has no `files`. */
export default function DownloadList({ files = [], onLongPress, style }) {
  if (files.length === 0) return null;

  return (
    <View style={[fileStyles.card, style]}>
      {files.map((file) => (
        <DownloadRow key={file.url} file={file} onLongPress={onLongPress} />
      ))}
    </View>
  );
}
