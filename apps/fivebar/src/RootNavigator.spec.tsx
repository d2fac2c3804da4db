import { darkTheme, lightTheme } from '@fivebar/shared-theme';
import {
  getRouteNames,
  getRunningStore,
  launchOnBoard,
  pressButton,
  relaunchFivebar,
} from '@fivebar/test/support';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

const SAMPLE_GROUP = { counters: ['Ana', 'Ben'], results: [[7, 4]] };

function deleteOpenGroup({ actions, state }) {
  actions.deleteGroup(state.getState().board.group.id);
}

function deleteFirstCounter({ actions, state }) {
  actions.deleteCounter(state.getState().board.counters[0].id);
}

function deleteLatestResult({ actions, queries }) {
  actions.deleteResult(queries.getResultPage(1)[0].id);
}

describe('a later launch', () => {
  test('opens the last opened group above the Groups list', async () => {
    await launchOnBoard(SAMPLE_GROUP);
    expect(getRouteNames()).toEqual(['GroupList', 'GroupBoard']);
  });

  test('opens the list alone if that group is gone', async () => {
    const services = await launchOnBoard(SAMPLE_GROUP);
    services.database.executeSql('DELETE FROM counter_groups');
    await relaunchFivebar(services);
    expect(getRouteNames()).toEqual(['GroupList']);
  });
});

describe('a route whose record no longer exists goes back once', () => {
  test.each([
    ['Keypad', ['Ana score 0'], deleteFirstCounter, 'GroupBoard'],
    ['CounterEditor', ['Edit Ana'], deleteFirstCounter, 'GroupBoard'],
    ['ResultDetail', ['History', /^Ana/], deleteLatestResult, 'History'],
    ['GroupBoard', [], deleteOpenGroup, 'GroupList'],
  ])('%s', async (routeName, buttonNames, deleteRecord, expectedRouteName) => {
    await launchOnBoard(SAMPLE_GROUP);
    buttonNames.forEach(pressButton);
    expect(getRouteNames().at(-1)).toBe(routeName);

    act(() => deleteRecord(getRunningStore()));

    expect(getRouteNames().at(-1)).toBe(expectedRouteName);
  });
});

// An extra goBack on the Groups list would log an error, which fails the test.
test.each([
  ['History', ['History']],
  ['ResultDetail', ['History', /^Ana/]],
  ['Wheel', ['Random wheel']],
  ['ScoreLog', ['Menu', 'Score log']],
  ['BoardMenu', ['Menu']],
  ['GroupEditor', ['Menu', 'Edit group']],
  ['CounterListEditor', ['Menu', 'Add several']],
  ['CounterEditor', ['Edit Ana']],
  ['Keypad', ['Ana score 0']],
])(
  '%s returns to the Groups list when its group is deleted',
  async (routeName, buttonNames) => {
    await launchOnBoard(SAMPLE_GROUP);
    buttonNames.forEach(pressButton);
    expect(getRouteNames().at(-1)).toBe(routeName);

    act(() => deleteOpenGroup(getRunningStore()));

    expect(getRouteNames()).toEqual(['GroupList']);
  },
);

describe.each([
  ['dark', darkTheme, 'light'],
  ['light', lightTheme, 'dark'],
])(
  'a change to the %s theme',
  (themeSetting, theme, expectedStatusBarStyle) => {
    const getBoardScreenProps = () =>
      screen.UNSAFE_getAllByType(ScreenStackItem)[1].props;

    beforeEach(async () => {
      await launchOnBoard(SAMPLE_GROUP, {
        theme: themeSetting === 'dark' ? 'light' : 'dark',
      });
      act(() =>
        getRunningStore().actions.updateSettings({ theme: themeSetting }),
      );
    });

    test('reaches the status bar', () => {
      expect(getBoardScreenProps().statusBarStyle).toBe(expectedStatusBarStyle);
    });

    test('reaches the background of navigation transitions', () => {
      expect(
        StyleSheet.flatten(getBoardScreenProps().contentStyle).backgroundColor,
      ).toBe(theme.colors.background);
    });

    test('reaches the keyboard', () => {
      pressButton('Add a counter');
      expect(screen.getByLabelText('Counter name')).toHaveProp(
        'keyboardAppearance',
        themeSetting,
      );
    });
  },
);
