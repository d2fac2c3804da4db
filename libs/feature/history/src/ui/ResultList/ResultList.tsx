import { useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { formatMonth, isSameMonth } from '@fivebar/shared-domain';
import {
  useAppStore,
  usePagedQuery,
  type ResultSummary,
} from '@fivebar/shared-store';
import {
  BottomInsetSpacer,
  EmptyState,
  layoutStyles,
  SectionLabel,
  useCloseRoute,
} from '@fivebar/shared-ui';
import { CardSeparator } from '../CardSeparator/CardSeparator';
import { ResultRow } from '../ResultRow/ResultRow';
import { styles } from './ResultList.styles';

export function ResultList() {
  const { queries } = useAppStore();
  const closeRoute = useCloseRoute();
  const { rows: results, loadNextPage } = usePagedQuery(queries.getResultPage);
  // Fixed on mount, so that deleting the first row does not replay the hint on the next one.
  const [hintedResultId] = useState(results[0]?.id);

  if (results.length === 0) {
    return (
      <EmptyState
        illustration="history"
        title="No saved results yet."
        helpText="When a game ends, choose Reset all to save its scores here."
        action={{ label: 'Back to the board', onPress: closeRoute }}
      />
    );
  }

  function renderResult({ item, index }: ListRenderItemInfo<ResultSummary>) {
    const previousResult = results[index - 1];
    const isFirstOfMonth =
      !previousResult || !isSameMonth(previousResult.savedAt, item.savedAt);
    return (
      <>
        {isFirstOfMonth && (
          <SectionLabel style={index > 0 && styles.laterHeading}>
            {formatMonth(item.savedAt)}
          </SectionLabel>
        )}
        <ResultRow result={item} hasSwipeHint={item.id === hintedResultId} />
      </>
    );
  }

  return (
    <FlatList
      testID="result-list"
      data={results}
      renderItem={renderResult}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={CardSeparator}
      ListFooterComponent={BottomInsetSpacer}
      contentContainerStyle={[layoutStyles.screenContent, styles.content]}
    />
  );
}
