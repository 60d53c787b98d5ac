import backupV1 from '../../../test/fixtures/formats/backup-v1.json';
import { openTestPhone } from '../../../test/fixtures/TestPhone';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { pickBackup } from './pickBackup';

const pickFile = async file => {
  const phone = await openTestPhone();
  phone.services.backupFiles.nextPickedFile = file;
  return { phone, result: await phone.run(pickBackup()) };
};

const readValidText = async () => JSON.stringify(backupV1);

test('cancelling the picker is not an error', async () => {
  const { result } = await pickFile(null);

  expect(result).toEqual({ status: 'cancelled' });
});

test('refuses a file over 50 MB without reading it', async () => {
  const readText = jest.fn();

  const { result } = await pickFile({ sizeBytes: MAX_BACKUP_BYTES + 1, readText });

  expect(result).toEqual({ status: 'refused', problem: { cause: 'tooLarge' } });
  expect(readText).not.toHaveBeenCalled();
});

test('accepts a file of exactly 50 MB', async () => {
  const { result } = await pickFile({ sizeBytes: MAX_BACKUP_BYTES, readText: readValidText });

  expect(result.status).toBe('valid');
});

test('refuses a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('The provider is offline'));

  const { result } = await pickFile({ sizeBytes: 1, readText });

  expect(result).toEqual({ status: 'refused', problem: { cause: 'readFailed' } });
});

test('removes its copy of the file', async () => {
  const { phone } = await pickFile({ sizeBytes: 1, readText: readValidText });

  expect(phone.services.backupFiles.temporaryFileCount).toBe(0);
});
