import { noop } from 'es-toolkit';
import { downloadReleaseFile } from '../../api/media.api';
import { isSessionEnd } from '../../store/appEvents';
import {
  downloadCleared,
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadRequested,
} from '../../store/releases/downloads.slice';
import { triggerHaptic } from '../../utils/haptics';
import { showErrorToast } from '../../utils/toast';

async function runDownload({ payload: { releaseId, name, url } }, { dispatch, extra, take }) {
  const controller = new AbortController();
  const { signal } = controller;
  const isCleared = (action) => downloadCleared.match(action) && action.payload.url === url;
  // `take` rejects when this effect ends first.
  take((action) => isCleared(action) || isSessionEnd(action)).then(() => controller.abort(), noop);

  try {
    const onProgress = (progress) => dispatch(downloadProgressed({ url, progress }));
    const { uri } = await dispatch(downloadReleaseFile({ releaseId, fileName: name, onProgress, signal }));
    if (signal.aborted) return;

    dispatch(downloadCompleted({ url, uri }));
    triggerHaptic();
    // Android rejects while the sheet of another download is open. The file's row then offers to share it.
    extra.fileTransfer.shareFile({ uri, name }).catch(noop);
  } catch (error) {
    if (signal.aborted) return;
    dispatch(downloadFailed({ url }));
    showErrorToast(error);
  }
}

export function registerDownloadListeners(startListening) {
  startListening({ actionCreator: downloadRequested, effect: runDownload });
  startListening({
    matcher: isSessionEnd,
    effect: (action, { extra }) => extra.fileTransfer.deleteDownloads(),
  });
}
