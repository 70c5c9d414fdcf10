import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createNativeFileSharer } from '../../../../src/services/native/storage/createNativeFileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/app data/Caches' },
    writeFile: jest.fn(),
    exists: jest.fn(),
    unlink: jest.fn(),
  },
}));

const { fs } = BlobUtil;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  // The reply of a cancelled sheet, as in the library's `open`.
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { dismissedAction: true, success: false, message: 'CANCELED' };
  });
});

test('shareTextFile writes UTF-8 to the cache, shares its URL and resolves on cancel', async () => {
  await createNativeFileSharer().shareTextFile('Chiaro-é.txt', 'Name: é');
  expect(fs.writeFile).toHaveBeenCalledWith(
    '/app data/Caches/exports/Chiaro-é.txt',
    'Name: é',
    'utf8',
  );
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///app%20data/Caches/exports/Chiaro-%C3%A9.txt',
    type: 'text/plain',
  });
});

test('a double tap opens one sheet, and a sheet that never answers blocks no later export', async () => {
  Share.open.mockReturnValueOnce(new Promise(() => {}));
  const fileSharer = createNativeFileSharer();
  fileSharer.shareTextFile('a.txt', 'a');
  await jest.advanceTimersByTimeAsync(200);
  await fileSharer.shareTextFile('a.txt', 'a');
  expect(Share.open).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1300);
  await fileSharer.shareTextFile('a.txt', 'a');
  expect(Share.open).toHaveBeenCalledTimes(2);
});

test('a failed write rejects without a sheet and can be retried at once', async () => {
  fs.writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  const fileSharer = createNativeFileSharer();
  await expect(fileSharer.shareTextFile('a.txt', 'a')).rejects.toThrow('ENOSPC');
  expect(Share.open).not.toHaveBeenCalled();
  await fileSharer.shareTextFile('a.txt', 'a');
  expect(Share.open).toHaveBeenCalledTimes(1);
});

test('clearCachedFiles removes the export directory only when it exists', async () => {
  fs.exists.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const fileSharer = createNativeFileSharer();
  await fileSharer.clearCachedFiles();
  expect(fs.unlink).not.toHaveBeenCalled();
  await fileSharer.clearCachedFiles();
  expect(fs.unlink).toHaveBeenCalledWith('/app data/Caches/exports');
});
