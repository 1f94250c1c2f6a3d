import * as fs from '@dr.pogodin/react-native-fs';
import * as picker from '@react-native-documents/picker';

import documents from '../../lib/platform/native/documents';
import files from '../../lib/platform/native/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: jest.fn(),
  read: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('../../lib/platform/native/files', () =>
  jest.requireActual('../stand-ins/memory-files').default(),
);

const CANCELLATION = {code: 'OPERATION_CANCELED'};

beforeEach(() => jest.resetAllMocks());

describe('open', () => {
  beforeEach(() => {
    picker.pick.mockResolvedValue([{uri: 'content://scene'}]);
    picker.keepLocalCopy.mockResolvedValue([
      {localUri: 'file:///my%20cache/uuid/picked'},
    ]);
    fs.stat.mockResolvedValue({size: 6});
    fs.read.mockImplementation(async (_, length, position) =>
      btoa('abcdef'.slice(position, position + length)),
    );
  });

  test('reads a byte range of the picked file', async () => {
    let bytes;
    await documents.open(async (file) => {
      bytes = await file.read(1, 3);
    });
    expect(Buffer.from(bytes).toString()).toBe('bcd');
  });

  test('deletes the local copy if the callback rejects', async () => {
    await expect(
      documents.open(() => Promise.reject(new Error('Invalid'))),
    ).rejects.toThrow('Invalid');
    expect(fs.unlink).toHaveBeenCalledWith('/my cache/uuid');
  });

  test('resolves if the picker is dismissed', async () => {
    picker.pick.mockRejectedValue(CANCELLATION);
    await expect(documents.open(jest.fn())).resolves.toBeUndefined();
  });
});

describe('save', () => {
  const saveFile = () =>
    documents.save('Ball.threepeg', (append) => append(Uint8Array.of(1)));

  test('rejects if the picker resolves with an error', async () => {
    picker.saveDocuments.mockResolvedValue([{error: 'No space left'}]);
    await expect(saveFile()).rejects.toThrow('No space left');
  });

  test('deletes the temporary file if the picker is dismissed', async () => {
    picker.saveDocuments.mockRejectedValue(CANCELLATION);
    await saveFile();
    expect(files.contents.size).toBe(0);
  });
});
