import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  countRecords,
  LIST_NAMES,
} from './backupFormat';
import { createChunkRunner, type ProgressListener } from './createChunkRunner';

const escapeCodeUnit = (codeUnit: string): string =>
  `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** ASCII survives a mail client or an editor that changes the file's encoding. */
const toAsciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(/[^ -~]/g, escapeCodeUnit);

/** Returns JSON with one record on each line. It is ASCII, so its length is its size in bytes. */
export const serialiseBackup = async (
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<string> => {
  const { exportedAt, settings } = backup;
  const header = {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt,
    settings,
  };
  const properties = Object.entries(header).map(
    ([key, value]) => `"${key}": ${toAsciiJson(value)}`,
  );
  const mapInChunks = createChunkRunner(countRecords(backup), onProgress);
  for (const name of LIST_NAMES) {
    const lines = await mapInChunks<unknown, string>(backup[name], toAsciiJson);
    properties.push(`"${name}": [\n${lines.join(',\n')}\n]`);
  }
  return `{\n${properties.join(',\n')}\n}\n`;
};
