import type { ScreenProps } from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import { EmptyState, ScreenContainer } from '@fivebar/shared-ui';
import { useCallback } from 'react';
import { useDeferredCsvExport } from '../../hooks/useDeferredCsvExport';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { BoardFooter } from '../BoardFooter/BoardFooter';
import { BoardHeader } from '../BoardHeader/BoardHeader';
import { CounterGrid } from '../CounterGrid/CounterGrid';
import { ResetAllDialog } from '../ResetAllDialog/ResetAllDialog';
import { TargetBanner } from '../TargetBanner/TargetBanner';

export function GroupBoardScreen({
  navigation,
  route,
}: ScreenProps<'GroupBoard'>) {
  const hasCounters = useBoard(({ counters }) => counters.length > 0);
  const targetScore = useBoard(({ group }) => group.targetScore);
  const command = route.params?.command;
  const clearCommand = useCallback(
    () => navigation.setParams({ command: undefined }),
    [navigation],
  );
  useKeepAwake();
  useDeferredCsvExport(command === 'exportCsv', clearCommand);

  return (
    <ScreenContainer isFullWidth hasToastOutlet={false}>
      <BoardHeader />
      {hasCounters && targetScore !== null && (
        <TargetBanner
          targetScore={targetScore}
          onResetAll={() => navigation.setParams({ command: 'resetAll' })}
        />
      )}
      {hasCounters ? (
        <CounterGrid />
      ) : (
        <EmptyState
          illustration="counters"
          title="No counters yet"
          helpText="Add one for each player, team or tally."
          action={{
            label: 'Add a counter',
            icon: 'plus',
            onPress: () => navigation.navigate('CounterEditor', {}),
          }}
          secondaryAction={{
            label: 'Add several',
            onPress: () => navigation.navigate('CounterListEditor'),
          }}
        />
      )}
      <BoardFooter hasControls={hasCounters} />
      <ResetAllDialog
        isRequested={command === 'resetAll'}
        onRequestHandled={clearCommand}
      />
    </ScreenContainer>
  );
}
