import { nativeDocumentPicker, nativeShare } from './mockNativeModules';
import { storedFiles } from './nativeFileSystem';
import { deleteTemporaryFiles, files } from '../../src/platform/ios/files';

function pickFile(content: string | Buffer, name = 'backup.json') {
  storedFiles.set(`/tmp/Inbox/${name}`, Buffer.from(content));
  nativeDocumentPicker.pick.mockResolvedValue([
    { uri: `file:///tmp/Inbox/${encodeURIComponent(name)}` },
  ]);
  return files.pickFile('json');
}

beforeEach(() => storedFiles.clear());

describe('pickFile', () => {
  test('reports the decoded name and the size in bytes before reading', async () => {
    const file = await pickFile('金', '備份 100%.json');

    expect(file).toMatchObject({ name: '備份 100%.json', sizeBytes: 3 });
  });

  test('limits the picker to the requested type', async () => {
    await pickFile('{}');

    expect(nativeDocumentPicker.pick).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['public.json'] }),
    );
  });

  test('reads the file as UTF-8', async () => {
    const file = await pickFile('{"name":"金 🪙"}');

    expect(await file.readText()).toBe('{"name":"金 🪙"}');
  });

  test('returns the same text on a second read', async () => {
    const file = await pickFile('{}');
    await file.readText();

    expect(await file.readText()).toBe('{}');
  });

  test('deletes the copy after reading it', async () => {
    const file = await pickFile('{}');

    await file.readText();

    expect(storedFiles.size).toBe(0);
  });

  test('rejects invalid UTF-8 and deletes the copy', async () => {
    const file = await pickFile(Buffer.from([0xff, 0xfe, 0x41]));

    await expect(file.readText()).rejects.toThrow();
    expect(storedFiles.size).toBe(0);
  });

  test('deletes an unread copy when another file is picked', async () => {
    await pickFile('{}', 'first.json');

    await pickFile('{}', 'second.json');

    expect([...storedFiles.keys()]).toEqual(['/tmp/import/second.json']);
  });

  test('resolves null when the user cancels', async () => {
    nativeDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile('csv')).toBeNull();
  });

  test('rejects on any other picker error', async () => {
    nativeDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(files.pickFile('csv')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

describe('shareFile', () => {
  const outgoingFile = { name: 'tax 2024.csv', type: 'csv', text: 'asset\n金' };

  test('gives the share sheet the URL of a file that holds the text', async () => {
    let sharedText;
    nativeShare.open.mockImplementation(async ({ urls }) => {
      sharedText = storedFiles.get(decodeURI(urls[0]).replace('file://', '')).toString();
      return { success: true };
    });

    expect(await files.shareFile(outgoingFile)).toBe('shared');
    expect(sharedText).toBe('asset\n金');
  });

  test('resolves cancelled when the user dismisses the sheet', async () => {
    nativeShare.open.mockResolvedValue({ success: false });

    expect(await files.shareFile(outgoingFile)).toBe('cancelled');
  });

  test('deletes the file after sharing', async () => {
    nativeShare.open.mockResolvedValue({ success: true });

    await files.shareFile(outgoingFile);

    expect(storedFiles.size).toBe(0);
  });

  test('deletes the file when sharing fails', async () => {
    nativeShare.open.mockRejectedValue(new Error('activityError'));

    await expect(files.shareFile(outgoingFile)).rejects.toThrow('activityError');
    expect(storedFiles.size).toBe(0);
  });
});

test('deleteTemporaryFiles deletes leftover imports and exports only', async () => {
  for (const path of ['/tmp/import/backup.json', '/tmp/export/tax.csv', '/tmp/other']) {
    storedFiles.set(path, Buffer.from(''));
  }

  await deleteTemporaryFiles();

  expect([...storedFiles.keys()]).toEqual(['/tmp/other']);
});
