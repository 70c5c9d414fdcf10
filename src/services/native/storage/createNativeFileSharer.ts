import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharer } from '../../storage/storageServices';

/** A repeated request within this time is a double tap, made before the sheet covered the button. */
const PRESENTATION_TIMEOUT_MS = 1500;

export function createNativeFileSharer(): FileSharer {
  const { fs } = BlobUtil;
  const exportDirectory = `${fs.dirs.CacheDir}/exports`;
  let isPresenting = false;

  return {
    async shareTextFile(fileName, text) {
      if (isPresenting) {
        return;
      }
      isPresenting = true;
      const timeoutId = setTimeout(() => (isPresenting = false), PRESENTATION_TIMEOUT_MS);
      try {
        // `writeFile` creates the directory and truncates an earlier export of the same name.
        await fs.writeFile(`${exportDirectory}/${fileName}`, text, 'utf8');
        await Share.open({
          url: `file://${encodeURI(exportDirectory)}/${encodeURIComponent(fileName)}`,
          type: 'text/plain',
          failOnCancel: false,
        });
      } finally {
        clearTimeout(timeoutId);
        isPresenting = false;
      }
    },

    async clearCachedFiles() {
      // On Android `unlink` rejects for a missing path.
      if (await fs.exists(exportDirectory)) {
        await fs.unlink(exportDirectory);
      }
    },
  };
}
