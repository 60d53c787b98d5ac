import type { BackupFileService } from '../../src/shared/services/BackupFileService';
import type { TextSharer } from '../../src/shared/services/Services';

const downloadText = (fileName: string, text: string): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

export const browserBackupFiles: BackupFileService = {
  shareFile: async (fileName, text) => {
    downloadText(fileName, text);
    return true;
  },
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
  // A download leaves no temporary file.
  removeTemporaryFiles: async () => undefined,
};

export const browserTextSharer: TextSharer = {
  shareText: async (title, text) => downloadText(`${title}.txt`, text),
};
