import type { BackupFileService, PickedFile } from '../../src/shared/services/BackupFileService';

export class FakeBackupFiles implements BackupFileService {
  sharedFiles: { fileName: string; text: string }[] = [];
  temporaryFileCount = 0;
  shouldCancelSharing = false;
  /** The file that the user picks next. Null cancels the picker. */
  nextPickedFile: PickedFile | null = null;

  setNextPickedText(text: string) {
    this.nextPickedFile = { sizeBytes: text.length, readText: async () => text };
  }

  async shareFile(fileName: string, text: string) {
    this.temporaryFileCount += 1;
    if (!this.shouldCancelSharing) {
      this.sharedFiles.push({ fileName, text });
    }
    return !this.shouldCancelSharing;
  }

  async pickFile() {
    this.temporaryFileCount += this.nextPickedFile ? 1 : 0;
    return this.nextPickedFile;
  }

  async removeTemporaryFiles() {
    this.temporaryFileCount = 0;
  }
}
