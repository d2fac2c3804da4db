import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Parameters are ids, never records. Routes without a groupId act on the store's open group. */
export type RouteParams = {
  GroupList: undefined;
  /** The board runs command, then clears it. */
  GroupBoard: { command?: 'resetAll' | 'exportCsv' } | undefined;
  History: undefined;
  ResultDetail: { resultId: string };
  ScoreLog: { initialView: 'rounds' | 'changes' };
  Wheel: undefined;
  Settings: undefined;
  CustomPalette: undefined;
  QuickValues: undefined;

  /** Without groupId, creates a group. */
  GroupEditor: { groupId?: string };
  GroupMenu: { groupId: string };
  BoardMenu: undefined;
  /** Without counterId, adds a counter. */
  CounterEditor: { counterId?: string };
  /** firstName is the name typed in the Counter editor, which this sheet replaces. */
  CounterListEditor: { firstName: string } | undefined;
  /** With round, edits the counter's score in that round. */
  Keypad: { counterId: string; round?: number };
  BackupRestore: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

const SHEET_ROUTE_NAMES: ReadonlySet<RouteName> = new Set([
  'GroupEditor',
  'GroupMenu',
  'BoardMenu',
  'CounterEditor',
  'CounterListEditor',
  'Keypad',
  'BackupRestore',
]);

/** A sheet leaves the route below it visible, though not focused. */
export function isSheetRoute(routeName: RouteName): boolean {
  return SHEET_ROUTE_NAMES.has(routeName);
}
