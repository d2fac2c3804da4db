import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

const mockDirectories = new Set();
const mockFiles = new Map();

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async (path) => mockDirectories.has(path),
  mkdir: async (path) => mockDirectories.add(path),
  async unlink(path) {
    if (!mockDirectories.delete(path)) {
      throw new Error('File does not exist');
    }
    [...mockFiles.keys()]
      .filter((filePath) => filePath.startsWith(`${path}/`))
      .forEach((filePath) => mockFiles.delete(filePath));
  },
  async writeFile(path, content, encoding) {
    if (!mockDirectories.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error('ENOENT');
    }
    mockFiles.set(path, { content, encoding });
  },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }

    async write(content) {
      mockFiles.set(this.uri, content);
    }
  },
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const csvFile = {
  fileName: 'scores.csv',
  mimeType: 'text/csv',
  content: '\uFEFFRummy,🔥',
  encoding: 'utf8',
};
const pngFile = {
  fileName: 'chart.png',
  mimeType: 'image/png',
  content: 'iVBORw0KGgo=',
  encoding: 'base64',
};

beforeEach(() => {
  mockDirectories.clear();
  mockFiles.clear();
  Share.open.mockReset();
});

test.each([csvFile, pngFile])(
  'writeCacheFile writes $fileName to the cache as $encoding',
  async (file) => {
    await fileSharing.writeCacheFile(file);

    expect(mockFiles.get(`/cache/exports/${file.fileName}`)).toEqual({
      content: file.content,
      encoding: file.encoding,
    });
  },
);

test('writeCacheFile writes a backup through expo-file-system', async () => {
  const fileUri = await fileSharing.writeCacheFile({
    fileName: 'backup.json',
    mimeType: 'application/json',
    content: '{}',
    encoding: 'utf8',
  });

  expect([...mockFiles]).toEqual([[fileUri, '{}']]);
});

test('writeCacheFile resolves with a percent-encoded file:// URI', async () => {
  const fileUri = await fileSharing.writeCacheFile({
    ...pngFile,
    fileName: 'Quiz #1.png',
  });

  expect(fileUri).toBe('file:///cache/exports/Quiz%20%231.png');
});

test('writeCacheFile deletes the previous export', async () => {
  await fileSharing.writeCacheFile(csvFile);

  await fileSharing.writeCacheFile(pngFile);

  expect([...mockFiles.keys()]).toEqual(['/cache/exports/chart.png']);
});

test('openShareSheet passes the URI and MIME type and no message', async () => {
  await fileSharing.openShareSheet('file:///scores.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///scores.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('openShareSheet keeps the file for the target app to read', async () => {
  const fileUri = await fileSharing.writeCacheFile(csvFile);

  await fileSharing.openShareSheet(fileUri, 'text/csv');

  expect(mockFiles.has('/cache/exports/scores.csv')).toBe(true);
});

test('openShareSheet resolves on cancel', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(
    fileSharing.openShareSheet('file:///scores.csv', 'text/csv'),
  ).resolves.toBeUndefined();
});

test('openShareSheet rejects when no app can receive the file', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(
    fileSharing.openShareSheet('file:///scores.csv', 'text/csv'),
  ).rejects.toThrow('not_available');
});
