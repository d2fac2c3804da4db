import { useState } from 'react';
import { useBoard } from '@fivebar/shared-store';
import { ScreenContainer, SegmentedHeader } from '@fivebar/shared-ui';
import { ResultList } from '../ResultList/ResultList';
import { StandingList } from '../StandingList/StandingList';

const VIEW_OPTIONS = [
  { value: 'results', label: 'Results' },
  { value: 'standings', label: 'Standings' },
] as const;

export function HistoryScreen() {
  const groupName = useBoard(({ group }) => group.name);
  const [view, setView] = useState<'results' | 'standings'>('results');

  return (
    <ScreenContainer isEdgeToEdge>
      <SegmentedHeader
        title="History"
        subtitle={groupName}
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
      {view === 'results' ? <ResultList /> : <StandingList />}
    </ScreenContainer>
  );
}
