import {
  addSampleGroup,
  createStoreWithGroup,
  getToastMessage,
  NATIVE_ERROR,
  NATIVE_FAILURES,
} from '@fivebar/test/support';

const VIEW_REF = { current: {} };

const createStoreWithAna = () =>
  createStoreWithGroup({ counters: [{ name: 'Ana', emoji: '🦊' }] });

const getSharedRecords = ({ services }) =>
  services.fileSharing.sharedFiles[0].content.split('\r\n').slice(1, -1);

describe('CSV export', () => {
  test('exportOpenGroupCsv shares only the open group', async () => {
    const store = await createStoreWithAna();
    addSampleGroup(store, { name: 'Hearts', counters: ['Ben'] });
    await store.actions.exportOpenGroupCsv();
    expect(getSharedRecords(store)).toEqual(['Hearts,Ben,,0,0']);
  });

  test('exportAllGroupsCsv shares every group', async () => {
    const store = await createStoreWithAna();
    addSampleGroup(store, { name: 'Hearts', counters: ['Ben'] });
    await store.actions.exportAllGroupsCsv();
    expect(getSharedRecords(store)).toEqual([
      'Rummy,Ana,🦊,0,0',
      'Hearts,Ben,,0,0',
    ]);
  });

  test('includes emoji that are hidden', async () => {
    const store = await createStoreWithAna();
    store.actions.updateSettings({ showEmoji: false });
    await store.actions.exportOpenGroupCsv();
    expect(getSharedRecords(store)).toEqual(['Rummy,Ana,🦊,0,0']);
  });

  test('names the file by the local date late in the evening', async () => {
    const { actions, services } = await createStoreWithAna();
    services.clock.getTimeMs = () => Date.UTC(2027, 0, 11, 7, 30);
    await actions.exportOpenGroupCsv();
    expect(services.fileSharing.sharedFiles).toMatchObject([
      { fileName: 'scores-2027-01-10.csv', mimeType: 'text/csv' },
    ]);
  });

  test('says "Nothing to export." with no counters', async () => {
    const store = await createStoreWithGroup();
    await store.actions.exportAllGroupsCsv();
    expect(getToastMessage(store)).toBe('Nothing to export.');
  });

  test('shows no message after the share sheet closes', async () => {
    const store = await createStoreWithAna();
    await store.actions.exportOpenGroupCsv();
    expect(getToastMessage(store)).toBeUndefined();
  });

  test('opens one share sheet when called twice', async () => {
    const { actions, services } = await createStoreWithAna();
    await Promise.all([
      actions.exportOpenGroupCsv(),
      actions.exportOpenGroupCsv(),
    ]);
    expect(services.fileSharing.sharedFiles).toHaveLength(1);
  });
});

const shareCsv = (actions) => actions.exportOpenGroupCsv();
const shareImage = (actions) => actions.shareViewImage(VIEW_REF, 'result.png');
const UNAVAILABLE_MESSAGE = 'Sharing not available on this device.';

describe.each([
  [
    'CSV',
    'fileSharing',
    'writeCacheFile',
    shareCsv,
    /^Couldn't create the file/,
  ],
  ['CSV', 'fileSharing', 'openShareSheet', shareCsv, UNAVAILABLE_MESSAGE],
  ['image', 'viewCapture', 'capturePng', shareImage, /^Couldn't create image$/],
  [
    'image',
    'fileSharing',
    'writeCacheFile',
    shareImage,
    /^Couldn't create image$/,
  ],
  ['image', 'fileSharing', 'openShareSheet', shareImage, UNAVAILABLE_MESSAGE],
])(
  'sharing a %s when %s.%s fails',
  (_fileKind, serviceName, methodName, shareFile, expectedMessage) => {
    async function createStoreAfterFailure(failCall) {
      const store = await createStoreWithAna();
      jest
        .spyOn(store.services[serviceName], methodName)
        .mockImplementationOnce(failCall);
      await shareFile(store.actions);
      return store;
    }

    test.each(NATIVE_FAILURES)(
      'tells the user if it %s',
      async (_failureKind, failCall) => {
        const store = await createStoreAfterFailure(failCall);
        expect(getToastMessage(store)).toMatch(expectedMessage);
      },
    );

    test('succeeds on the next attempt', async () => {
      const { actions, services } = await createStoreAfterFailure(() =>
        Promise.reject(NATIVE_ERROR),
      );
      await shareFile(actions);
      expect(services.fileSharing.sharedFiles).toHaveLength(1);
    });
  },
);
