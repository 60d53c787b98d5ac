export type PickedFile = {
  sizeBytes: number;
  /** Decodes the file as UTF-8. A byte order mark may remain at the start. */
  readText(): Promise<string>;
};

export type BackupFileService = {
  /** Writes a temporary file and opens the share sheet. Resolves to false when the user cancels. */
  shareFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the files that `shareFile` and `pickFile` left in the cache directory. */
  removeTemporaryFiles(): Promise<void>;
};
