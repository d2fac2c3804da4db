import { FlatList } from 'react-native';
import { useQuery } from '@fivebar/shared-store';
import {
  BottomInsetSpacer,
  EmptyState,
  layoutStyles,
  useCloseRoute,
} from '@fivebar/shared-ui';
import { CardSeparator } from '../CardSeparator/CardSeparator';
import { StandingCard } from '../StandingCard/StandingCard';

export function StandingList() {
  const closeRoute = useCloseRoute();
  const standings = useQuery((queries) => queries.getStandings());
  const [leader] = standings;

  if (!leader) {
    return (
      <EmptyState
        illustration="history"
        title="No standings yet"
        helpText="Save a game with Reset all to see everyone's wins and best scores."
        action={{ label: 'Back to the board', onPress: closeRoute }}
      />
    );
  }

  return (
    <FlatList
      tabIndex={0}
      data={standings}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <StandingCard
          standing={item}
          hasMostWins={item.winCount === leader.winCount}
        />
      )}
      ItemSeparatorComponent={CardSeparator}
      ListFooterComponent={BottomInsetSpacer}
      contentContainerStyle={layoutStyles.screenContent}
    />
  );
}
