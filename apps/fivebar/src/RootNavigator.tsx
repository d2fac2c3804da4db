import { BackupRestoreSheet } from '@fivebar/feature-backup';
import { BoardMenuSheet, GroupBoardScreen } from '@fivebar/feature-board';
import {
  CounterEditorSheet,
  CounterListEditorSheet,
} from '@fivebar/feature-counter-editor';
import {
  GroupEditorSheet,
  GroupListScreen,
  GroupMenuSheet,
} from '@fivebar/feature-groups';
import { HistoryScreen, ResultDetailScreen } from '@fivebar/feature-history';
import { KeypadSheet, QuickValuesScreen } from '@fivebar/feature-keypad';
import { ScoreLogScreen } from '@fivebar/feature-score-log';
import { CustomPaletteScreen, SettingsScreen } from '@fivebar/feature-settings';
import { WheelScreen } from '@fivebar/feature-wheel';
import type { RouteName, RouteParams } from '@fivebar/shared-navigation';
import { useAppStore } from '@fivebar/shared-store';
import { fixedColors, useActiveTheme } from '@fivebar/shared-theme';
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type PropsWithChildren } from 'react';
import { OpenGroupGuard } from './OpenGroupGuard';

const Stack = createNativeStackNavigator<RouteParams>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: fixedColors.transparent },
};

// Opened from the Keypad sheet: iOS would push a card underneath that sheet.
const QUICK_VALUES_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
};

function renderWithOpenGroup({ children }: PropsWithChildren) {
  return <OpenGroupGuard>{children}</OpenGroupGuard>;
}

export function RootNavigator() {
  const theme = useActiveTheme();
  const { state } = useAppStore();
  const [initialState] = useState(() => {
    const routeNames: RouteName[] = state.getState().board
      ? ['GroupList', 'GroupBoard']
      : ['GroupList'];
    return { routes: routeNames.map((name) => ({ name })) };
  });

  return (
    <NavigationContainer theme={theme.navigation} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.isDark ? 'light' : 'dark',
          // A back swipe from anywhere would compete with drags and swipeable rows.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="GroupList" component={GroupListScreen} />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CustomPalette" component={CustomPaletteScreen} />
        <Stack.Screen
          name="QuickValues"
          component={QuickValuesScreen}
          options={QUICK_VALUES_OPTIONS}
        />

        <Stack.Group screenLayout={renderWithOpenGroup}>
          <Stack.Screen name="GroupBoard" component={GroupBoardScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="ScoreLog" component={ScoreLogScreen} />
          <Stack.Screen name="Wheel" component={WheelScreen} />
        </Stack.Group>

        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="GroupEditor" component={GroupEditorSheet} />
          <Stack.Screen name="GroupMenu" component={GroupMenuSheet} />
          <Stack.Screen name="BackupRestore" component={BackupRestoreSheet} />
        </Stack.Group>

        <Stack.Group
          screenOptions={SHEET_OPTIONS}
          screenLayout={renderWithOpenGroup}
        >
          <Stack.Screen name="BoardMenu" component={BoardMenuSheet} />
          <Stack.Screen name="CounterEditor" component={CounterEditorSheet} />
          <Stack.Screen
            name="CounterListEditor"
            component={CounterListEditorSheet}
          />
          <Stack.Screen name="Keypad" component={KeypadSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
