import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const TEXT = '{"name":"Zoë 李 🙂"}';

let cacheDirectory;
let backupFiles;
let picker;
let openShareSheet;

const createFileSystemModule = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ CachesDirectoryPath: cacheDirectory }),
  exists: path =>
    fs.access(path).then(
      () => true,
      () => false,
    ),
  mkdir: path => fs.mkdir(path, { recursive: true }),
  moveFile: (source, target) => fs.rename(source, target),
  readFile: path => fs.readFile(path, 'base64'),
  stat: path => fs.stat(path),
  unlink: path => fs.rm(path, { recursive: true }),
  writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
});

/** Like the picker, copies into a new directory and returns a percent-encoded URI. */
const keepLocalCopy = async ({ files: [{ uri, fileName }] }) => {
  const path = join(await fs.mkdtemp(join(cacheDirectory, 'copy')), fileName);
  await fs.writeFile(path, TEXT);
  return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }];
};

const mockPickedSize = size => picker.pick.mockResolvedValue([{ uri: 'content://files/1', size }]);

beforeEach(async () => {
  jest.resetModules();
  cacheDirectory = await fs.mkdtemp(join(tmpdir(), 'kinday cache '));
  picker = { pick: jest.fn(), keepLocalCopy: jest.fn(keepLocalCopy) };
  openShareSheet = jest.fn().mockResolvedValue({ success: true });
  Object.assign(require('react-native').NativeModules, {
    ReactNativeFs: createFileSystemModule(),
    RNDocumentPicker: picker,
    RNShare: { getConstants: () => ({}), open: openShareSheet },
  });
  ({ backupFiles } = require('./backupFiles'));
});

afterEach(() => fs.rm(cacheDirectory, { recursive: true }));

test('the share sheet receives a file that holds the text as UTF-8', async () => {
  expect(await backupFiles.shareFile('kinday.json', TEXT)).toBe(true);
  const [url] = openShareSheet.mock.lastCall[0].urls;
  expect(await fs.readFile(fileURLToPath(url), 'utf8')).toBe(TEXT);
});

test('cancelling the share sheet resolves to false', async () => {
  openShareSheet.mockResolvedValue({ success: false });
  expect(await backupFiles.shareFile('kinday.json', TEXT)).toBe(false);
});

test('a picked file is read as UTF-8', async () => {
  mockPickedSize(25);
  expect(await (await backupFiles.pickFile()).readText()).toBe(TEXT);
});

test('a file of known size is not copied before it is read', async () => {
  mockPickedSize(4_000_000_000);
  expect((await backupFiles.pickFile()).sizeBytes).toBe(4_000_000_000);
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a file whose provider reports no size is measured from its copy', async () => {
  mockPickedSize(null);
  expect((await backupFiles.pickFile()).sizeBytes).toBe(Buffer.byteLength(TEXT));
});

test('an empty file reads as empty text', async () => {
  mockPickedSize(0);
  expect(await (await backupFiles.pickFile()).readText()).toBe('');
});

test('cancelling the picker resolves to null', async () => {
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await backupFiles.pickFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  picker.pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });
  await expect(backupFiles.pickFile()).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
});

test('a failed copy rejects, although the picker resolves', async () => {
  mockPickedSize(25);
  picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
  await expect((await backupFiles.pickFile()).readText()).rejects.toThrow('No space left');
});

test('no shared or picked file remains after removeTemporaryFiles', async () => {
  mockPickedSize(25);
  await backupFiles.shareFile('kinday.json', TEXT);
  await (await backupFiles.pickFile()).readText();
  await backupFiles.removeTemporaryFiles();
  expect(await fs.readdir(cacheDirectory)).toEqual([]);
});

test('removeTemporaryFiles resolves when there is nothing to remove', async () => {
  await expect(backupFiles.removeTemporaryFiles()).resolves.toBeUndefined();
});
