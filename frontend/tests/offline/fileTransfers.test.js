import { MAX_FILE_BYTES } from '@kwitek/common';
import { downloadFile, uploadMedia } from '../../src/api/media.api';
import { getReleaseFilePath } from '../../src/api/release.api';
import { connectivityChanged } from '../../src/store/appStatus.slice';
import { getErrorText } from '../../src/utils/toast';
import { API_URL, createTestRuntime, TEST_TOKEN } from '../helpers/testRuntime';

const FILE = { uri: 'file:///report.pdf', name: 'report.pdf', size: 10_000_000 };
const UPLOAD = { url: '/media/1', name: FILE.name, size: FILE.size };
const BYTES_PER_SECOND = 100_000;

/** Builds a native transfer that reports progress each second, until `stallAtBytes`. */
function createSlowTransfer(result, { stallAtBytes = Infinity } = {}) {
  return ({ onProgress, signal }) =>
    new Promise((resolve, reject) => {
      let loadedBytes = 0;
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
      setInterval(() => {
        if (loadedBytes >= Math.min(stallAtBytes, FILE.size)) return;
        loadedBytes += BYTES_PER_SECOND;
        onProgress({ loadedBytes, totalBytes: FILE.size });
        if (loadedBytes === FILE.size) resolve(result);
      }, 1000);
    });
}

/** Resolves to the result or the error of `transfer` after `durationMs`, or to `running`. */
async function getOutcomeAfter(transfer, durationMs) {
  let outcome = 'running';
  const recordOutcome = (value) => {
    outcome = value;
  };
  transfer.then(recordOutcome, recordOutcome);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

let store;
let fileTransfer;

beforeEach(async () => {
  const runtime = await createTestRuntime();
  store = runtime.store;
  fileTransfer = runtime.services.fileTransfer;
});

describe.each([
  {
    methodName: 'uploadFile',
    createThunk: (options) => uploadMedia({ file: FILE, ...options }),
    nativeResult: { status: 201, body: JSON.stringify(UPLOAD) },
    expectedResult: UPLOAD,
  },
  {
    methodName: 'downloadFile',
    createThunk: (options) => downloadFile({ path: UPLOAD.url, fileName: FILE.name, ...options }),
    nativeResult: { uri: FILE.uri },
    expectedResult: { uri: FILE.uri },
  },
])('$methodName', ({ methodName, createThunk, nativeResult, expectedResult }) => {
  test('completes 10 MB at 100 kB/s', async () => {
    fileTransfer[methodName] = createSlowTransfer(nativeResult);

    const transfer = store.dispatch(createThunk());

    expect(await getOutcomeAfter(transfer, 100_000)).toEqual(expectedResult);
  });

  test('reports its progress as a fraction', async () => {
    fileTransfer[methodName] = createSlowTransfer(nativeResult);
    const onProgress = jest.fn();

    await getOutcomeAfter(store.dispatch(createThunk({ onProgress })), 100_000);

    expect(onProgress).toHaveBeenNthCalledWith(50, 0.5);
  });

  test('times out 15 seconds after the last progress', async () => {
    fileTransfer[methodName] = createSlowTransfer(nativeResult, { stallAtBytes: 20 * BYTES_PER_SECOND });

    const transfer = store.dispatch(createThunk());

    expect(await getOutcomeAfter(transfer, 34_999)).toBe('running');
    expect(await getOutcomeAfter(transfer, 1)).toMatchObject({ code: 'timeout' });
  });

  test('stops when its signal is aborted', async () => {
    fileTransfer[methodName] = createSlowTransfer(nativeResult);
    const controller = new AbortController();
    const transfer = store.dispatch(createThunk({ signal: controller.signal }));

    controller.abort();

    await expect(transfer).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('is rejected while offline', async () => {
    store.dispatch(connectivityChanged('offline'));

    await expect(store.dispatch(createThunk())).rejects.toMatchObject({ code: 'offline' });
  });
});

describe.each([
  ['on Android, whose socket buffer holds the first megabyte', 'android', 1_000_000],
  ['that has reported its last byte', 'ios', FILE.size],
])('an upload %s', (description, platform, loadedBytes) => {
  beforeEach(() => {
    fileTransfer.setPlatform(platform);
    fileTransfer.uploadFile = ({ onProgress, signal }) => {
      onProgress({ loadedBytes, totalBytes: FILE.size });
      return new Promise((resolve, reject) => signal.addEventListener('abort', reject));
    };
  });

  test('times out only after 60 seconds', async () => {
    const upload = store.dispatch(uploadMedia({ file: FILE }));

    expect(await getOutcomeAfter(upload, 59_999)).toBe('running');
    expect(await getOutcomeAfter(upload, 1)).toMatchObject({ code: 'timeout' });
  });
});

test('reports no upload as complete before the server has responded', async () => {
  const onProgress = jest.fn();

  await store.dispatch(uploadMedia({ file: FILE, onProgress }));

  expect(onProgress).toHaveBeenLastCalledWith(0.95);
});

test('rejects a file over the size limit before it uploads', async () => {
  const upload = store.dispatch(uploadMedia({ file: { ...FILE, size: MAX_FILE_BYTES + 1 } }));

  await expect(upload).rejects.toMatchObject({ code: 'file_too_large', limit: 100 });
  expect(fileTransfer.uploads).toEqual([]);
});

test("rejects with the server's error response to an upload", async () => {
  fileTransfer.uploadFile = async () => ({ status: 403, body: '{"code":"storage_limit_reached","limit":1}' });

  const upload = store.dispatch(uploadMedia({ file: FILE }));

  await expect(upload).rejects.toEqual({ status: 403, code: 'storage_limit_reached', limit: 1 });
});

test('downloads with the token and a percent-encoded file name', async () => {
  const fileName = 'Żółty #1.pdf';

  await store.dispatch(downloadFile({ path: getReleaseFilePath('release-1', fileName), fileName }));

  expect(fileTransfer.downloads).toMatchObject([
    {
      url: `${API_URL}/releases/release-1/files/%C5%BB%C3%B3%C5%82ty%20%231.pdf`,
      headers: { Authorization: `Bearer ${TEST_TOKEN}` },
    },
  ]);
});

test('reports a missing local file as such, and not as a connection failure', async () => {
  fileTransfer.uploadFile = async () => null;

  const error = await getOutcomeAfter(store.dispatch(uploadMedia({ file: FILE })), 0);

  expect(getErrorText(error)).toMatch(/^The file is no longer available/);
});
