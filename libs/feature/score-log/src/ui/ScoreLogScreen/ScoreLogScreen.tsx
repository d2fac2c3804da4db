import { useState } from 'react';
import type { ScreenProps } from '@fivebar/shared-navigation';
import { useActions, useBoard } from '@fivebar/shared-store';
import {
  PillButton,
  ScreenContainer,
  SegmentedHeader,
  useIsShortWindow,
} from '@fivebar/shared-ui';
import { ChangeList } from '../ChangeList/ChangeList';
import { GameRounds } from '../GameRounds/GameRounds';

const ROUNDS_OPTION = { value: 'rounds', label: 'Rounds' } as const;
const CHANGES_OPTION = { value: 'changes', label: 'Changes' } as const;

export function ScoreLogScreen({ route }: ScreenProps<'ScoreLog'>) {
  const { startNextRound } = useActions();
  const groupName = useBoard(({ group }) => group.name);
  const hasRounds = useBoard(
    ({ group, counters }) => group.tracksRounds && counters.length > 0,
  );
  const [selectedView, setSelectedView] = useState(route.params.initialView);
  const isRoundsView = hasRounds && selectedView === 'rounds';

  const isShortWindow = useIsShortWindow();
  const nextRoundButton = (
    <PillButton
      variant={isShortWindow ? 'text' : 'primary'}
      label="Next round"
      icon="skip-next-outline"
      onPress={startNextRound}
    />
  );

  return (
    <ScreenContainer
      isEdgeToEdge={!isRoundsView}
      footer={isRoundsView && !isShortWindow && nextRoundButton}
    >
      <SegmentedHeader
        title="Score log"
        subtitle={groupName}
        actions={hasRounds && isShortWindow && nextRoundButton}
        options={hasRounds ? [ROUNDS_OPTION, CHANGES_OPTION] : [CHANGES_OPTION]}
        value={selectedView}
        onChange={setSelectedView}
      />
      {isRoundsView ? <GameRounds /> : <ChangeList />}
    </ScreenContainer>
  );
}
