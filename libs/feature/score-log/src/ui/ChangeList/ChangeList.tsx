import { FlatList, type ListRenderItemInfo } from 'react-native';
import {
  formatDate,
  isSameDay,
  type ScoreChange,
} from '@fivebar/shared-domain';
import { useAppStore, usePagedQuery } from '@fivebar/shared-store';
import {
  BottomInsetSpacer,
  EmptyState,
  layoutStyles,
  SectionLabel,
  useCloseRoute,
} from '@fivebar/shared-ui';
import { ChangeRow } from '../ChangeRow/ChangeRow';
import { styles } from './ChangeList.styles';

function areOnSameDay(
  change: ScoreChange,
  other: ScoreChange | undefined,
): boolean {
  return other !== undefined && isSameDay(change.changedAt, other.changedAt);
}

export function ChangeList() {
  const { queries } = useAppStore();
  const closeRoute = useCloseRoute();
  const { rows: changes, loadNextPage } = usePagedQuery(
    queries.getScoreChangePage,
  );

  if (changes.length === 0) {
    return (
      <EmptyState
        illustration="log"
        title="No score changes yet"
        helpText="Every point of this game is listed here, with who scored it and when."
        action={{ label: 'Back to the board', onPress: closeRoute }}
      />
    );
  }

  function renderChange({ item, index }: ListRenderItemInfo<ScoreChange>) {
    const isFirstOfDay = !areOnSameDay(item, changes[index - 1]);
    return (
      <>
        {isFirstOfDay && (
          <SectionLabel style={index > 0 && styles.laterHeading}>
            {formatDate(item.changedAt)}
          </SectionLabel>
        )}
        <ChangeRow
          change={item}
          isFirst={isFirstOfDay}
          isLast={!areOnSameDay(item, changes[index + 1])}
        />
      </>
    );
  }

  return (
    <FlatList
      testID="change-list"
      tabIndex={0}
      data={changes}
      keyExtractor={({ sequence }) => String(sequence)}
      renderItem={renderChange}
      onEndReached={loadNextPage}
      ListFooterComponent={BottomInsetSpacer}
      contentContainerStyle={layoutStyles.screenContent}
    />
  );
}
