import {
  useAppNavigation,
  useIsRouteVisible,
} from '@fivebar/shared-navigation';
import {
  useAppStore,
  type AppStore,
  type GroupSummary,
} from '@fivebar/shared-store';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface GroupListSnapshot {
  groups: GroupSummary[];
  commitCount: number;
  /** The reference time of "5 minutes ago". */
  nowMs: number;
}

/** Queries the groups only if a commit happened after previous was read. */
function readSnapshot(
  { state, queries, services }: AppStore,
  previous: GroupListSnapshot | null,
): GroupListSnapshot {
  const { commitCount } = state.getState();
  const groups =
    previous?.commitCount === commitCount
      ? previous.groups
      : queries.getGroupSummaries();
  return { groups, commitCount, nowMs: services.clock.getTimeMs() };
}

/**
 * The list stays mounted below the board, so it follows commits only while it is visible.
 * Returns null until the list is first shown.
 */
export function useGroupListSnapshot(): GroupListSnapshot | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const isVisible = useIsRouteVisible('GroupList');
  const [snapshot, setSnapshot] = useState<GroupListSnapshot | null>(null);

  // The updater runs during render, so a failed read reaches the error boundary.
  const refreshSnapshot = useCallback(
    () => setSnapshot((previous) => readSnapshot(store, previous)),
    [store],
  );

  // Refreshing during render means that no frame shows the previous snapshot.
  const [wasVisible, setWasVisible] = useState(false);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) refreshSnapshot();
  }

  useEffect(() => {
    if (!isVisible) return;
    const unsubscribe = store.state.subscribe((current, previous) => {
      if (current.commitCount !== previous.commitCount) refreshSnapshot();
    });
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshSnapshot();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [isVisible, refreshSnapshot, store]);

  // An iOS back swipe reveals the list before the navigation state changes.
  useEffect(
    () =>
      navigation.addListener('transitionStart', ({ data }) => {
        if (!data.closing) refreshSnapshot();
      }),
    [navigation, refreshSnapshot],
  );

  return snapshot;
}
