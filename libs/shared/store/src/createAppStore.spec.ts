import { SCHEMA_VERSION } from '@fivebar/shared-data-access';
import { createFakeServices } from '@fivebar/test/fakes';
import {
  addSampleGroup,
  createStoreWithGroup,
  createTestStore,
  flushPromises,
  NATIVE_ERROR,
  NATIVE_FAILURES,
} from '@fivebar/test/support';

test('a first launch has the default preferences', async () => {
  const { state } = await createTestStore();
  expect(state.getState()).toMatchObject({
    settings: {
      theme: 'system',
      haptics: true,
      keepAwake: true,
      showEmoji: true,
      confirmResets: true,
      compact: false,
      activePalette: 'rainbow',
    },
    quickValues: [5, 10, 25, 50],
    palettes: {
      rainbow: { length: 12 },
      dark: { length: 12 },
      custom: { length: 4 },
    },
  });
});

test('a first launch has no groups', async () => {
  const { queries } = await createTestStore();
  expect(queries.getGroupSummaries()).toEqual([]);
});

test('a later launch opens the last opened group', async () => {
  const store = await createStoreWithGroup({ name: 'Rummy' });
  addSampleGroup(store, { name: 'Hearts' });
  store.actions.openGroup(store.groupId);
  const { state } = await createTestStore(store.services);
  expect(state.getState().board.group.name).toBe('Rummy');
});

test('a later launch opens no group if the last opened one is gone', async () => {
  const { actions, services, groupId } = await createStoreWithGroup();
  actions.deleteGroup(groupId);
  const { state } = await createTestStore(services);
  expect(state.getState().board).toBeNull();
});

test('a later launch does not seed deleted quick values again', async () => {
  const { actions, services } = await createTestStore();
  actions.saveQuickValues([]);
  const { state } = await createTestStore(services);
  expect(state.getState().quickValues).toEqual([]);
});

describe('key-value storage', () => {
  test('holds only the schema version and the last opened group', async () => {
    const { services, groupId } = await createStoreWithGroup();
    expect(services.keyValueStorage.items).toEqual({
      schemaVersion: String(SCHEMA_VERSION),
      lastOpenedGroupId: groupId,
    });
  });

  test('can be lost without losing a group', async () => {
    const { services } = await createStoreWithGroup();
    const { queries } = await createTestStore(
      createFakeServices({ databaseBytes: services.database.exportBytes() }),
    );
    expect(queries.getGroupSummaries()).toHaveLength(1);
  });

  test.each(NATIVE_FAILURES)(
    'falls back to no open group when a read %s',
    async (_failureKind, failCall) => {
      const { services } = await createStoreWithGroup();
      jest
        .spyOn(services.keyValueStorage, 'getItem')
        .mockImplementation(failCall);
      const { state } = await createTestStore(services);
      expect(state.getState().board).toBeNull();
    },
  );

  test.each(NATIVE_FAILURES)(
    'logs and ignores a write that %s',
    async (_failureKind, failCall) => {
      const store = await createTestStore();
      jest
        .spyOn(store.services.keyValueStorage, 'setItem')
        .mockImplementation(failCall);
      addSampleGroup(store);
      await flushPromises();
      expect(store.services.logger.loggedErrors).toMatchObject([
        { error: NATIVE_ERROR },
      ]);
      expect(store.state.getState().toast).toBeNull();
    },
  );
});
