import { keepAwake } from './keepAwake';

const mockTags = new Set();
const mockWindow = { isKeptOn: false };

// As on Android, tags form a set and only the first tag sets the window flag.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    mockWindow.isKeptOn ||= mockTags.size === 0;
    mockTags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    mockTags.delete(tag);
    mockWindow.isKeptOn &&= mockTags.size > 0;
  },
}));

beforeEach(() => {
  mockTags.clear();
  mockWindow.isKeptOn = false;
});

test('acquireWakeLock keeps the screen on', async () => {
  await keepAwake.acquireWakeLock();

  expect(mockWindow.isKeptOn).toBe(true);
});

test('one releaseWakeLock call undoes two acquireWakeLock calls', async () => {
  await keepAwake.acquireWakeLock();
  await keepAwake.acquireWakeLock();

  await keepAwake.releaseWakeLock();

  expect(mockWindow.isKeptOn).toBe(false);
});

test('acquireWakeLock flags the window of a recreated activity despite a stale tag', async () => {
  await keepAwake.acquireWakeLock();
  mockWindow.isKeptOn = false;

  await keepAwake.acquireWakeLock();

  expect(mockWindow.isKeptOn).toBe(true);
});

test('releaseWakeLock takes effect when called before acquireWakeLock resolves', async () => {
  await Promise.all([keepAwake.acquireWakeLock(), keepAwake.releaseWakeLock()]);

  expect(mockWindow.isKeptOn).toBe(false);
});
