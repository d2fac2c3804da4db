import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { requireBoard, type Board } from '../board';
import type { Actions, AppStore } from '../createAppStore';
import type { AppState } from '../state';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) throw new Error('useAppStore called outside AppStoreContext');
  return store;
}

export function useActions(): Actions {
  return useAppStore().actions;
}

/** Renders again when the selected value changes, so selector must not build a new object. */
export function useAppState<Value>(
  selector: (state: AppState) => Value,
): Value {
  return useStore(useAppStore().state, selector);
}

/** useAppState for screens that the navigator renders only while a group is open. */
export function useBoard<Value>(selector: (board: Board) => Value): Value {
  return useAppState((state) => selector(requireBoard(state)));
}
