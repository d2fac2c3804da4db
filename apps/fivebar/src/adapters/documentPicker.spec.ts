import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.exists = uri === 'file:///cache/1234/picked-file';
      this.size = this.exists ? 13 : 0;
    }

    async text() {
      if (!this.exists) throw new Error('ENOENT');
      return '{"groups":[]}';
    }
  },
}));

function mockPickedFile(size) {
  pick.mockResolvedValue([
    { uri: 'content://downloads/42', name: 'März (1).json', size },
  ]);
}

beforeEach(() => {
  mockPickedFile(120);
  keepLocalCopy
    .mockReset()
    .mockImplementation(async ({ files: [{ fileName }] }) => [
      {
        status: 'success',
        localUri: encodeURI(`file:///cache/1234/${fileName}`),
      },
    ]);
});

test('pickFile reports sizeBytes without copying the file', async () => {
  const file = await documentPicker.pickFile();

  expect(file.sizeBytes).toBe(120);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('pickFile measures a local copy when the provider omits size', async () => {
  mockPickedFile(null);

  const file = await documentPicker.pickFile();

  expect(file.sizeBytes).toBe(13);
});

test.each([120, null])(
  'readText reads one local copy of a file with a non-ASCII name and size=%p',
  async (size) => {
    mockPickedFile(size);
    const file = await documentPicker.pickFile();

    await expect(file.readText()).resolves.toBe('{"groups":[]}');
    expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  },
);

test('readText rejects when keepLocalCopy resolves with status=error', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);
  const file = await documentPicker.pickFile();

  await expect(file.readText()).rejects.toThrow('No space left');
});

test('pickFile resolves with null on cancel, which iOS reports as a plain object', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  await expect(documentPicker.pickFile()).resolves.toBeNull();
});

test('pickFile rejects on any other error code', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickFile()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
