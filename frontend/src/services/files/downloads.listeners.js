import { noop } from 'es-toolkit';
import { downloadFile } from '../../api/media.api';
import { isSessionEnd } from '../../store/appEvents';
import {
  downloadCleared,
  downloadCompleted,
  downloadFailed,
  downloadProgressed,
  downloadRequested,
} from '../../store/files/downloads.slice';
import { triggerHaptic } from '../../utils/haptics';
import { hideConnectionErrorToast, showErrorToast } from '../../utils/toast';

async function runDownload({ payload: { path, name, url } }, { dispatch, extra, take }) {
  const controller = new AbortController();
  const { signal } = controller;
  const isCleared = (action) => downloadCleared.match(action) && action.payload.url === url;
  // `take` rejects when this effect ends first.
  take((action) => isCleared(action) || isSessionEnd(action)).then(() => controller.abort(), noop);
  // The error of an earlier attempt may still be shown.
  hideConnectionErrorToast();

  try {
    const onProgress = (progress) => dispatch(downloadProgressed({ url, progress }));
    const { uri } = await dispatch(downloadFile({ path, fileName: name, onProgress, signal }));
    if (signal.aborted) return;

    dispatch(downloadCompleted({ url, uri }));
    triggerHaptic();
    // This can reject while another download is being shown. The file's row then offers to open it.
    extra.fileTransfer.openFile({ uri, name }).catch(noop);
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
