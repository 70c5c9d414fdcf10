import type { FileSharer } from '../../src/services/storage/storageServices';

const objectUrls: string[] = [];

/** Downloads the file in place of a share sheet. */
export const browserFileSharer: FileSharer = {
  async shareTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },
  async clearCachedFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
