import { useMemo, useRef, useState, type ComponentRef } from 'react';
import { View } from 'react-native';
import { formatIsoDate, type ResultWithEntries } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useAppState } from '@fivebar/shared-store';
import {
  IconButton,
  PillButton,
  RoundsTable,
  ScreenContainer,
  SegmentedHeader,
  StaticRoundsTable,
  Typography,
  useRoundsLayout,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import { getRoundsColumns } from '../../resultEntries';
import { Rankings } from '../Rankings/Rankings';
import { ResultCard } from '../ResultCard/ResultCard';
import { ScoreChart } from '../ScoreChart/ScoreChart';
import { styles } from './ResultDetail.styles';

type ResultView = 'rankings' | 'chart' | 'rounds';

const SCORE_OPTIONS = [
  { value: 'rankings', label: 'Rankings' },
  { value: 'chart', label: 'Chart' },
] as const;
const ALL_OPTIONS = [
  ...SCORE_OPTIONS,
  { value: 'rounds', label: 'Rounds' },
] as const;

/** A larger table takes seconds to render whole, and its bitmap hundreds of megabytes. */
const MAX_IMAGE_CELL_COUNT = 2000;

interface ResultDetailProps {
  result: ResultWithEntries;
  groupName: string;
}

export function ResultDetail({
  result: { id, savedAt, entries },
  groupName,
}: ResultDetailProps) {
  const navigation = useAppNavigation();
  const { deleteResult, shareViewImage } = useActions();
  const isSharing = useAppState((state) => state.isSharing);
  const imageRef = useRef<ComponentRef<typeof View>>(null);
  const [view, setView] = useState<ResultView>('rankings');

  const columns = useMemo(() => getRoundsColumns(entries), [entries]);
  const { rows, minTableWidth } = useRoundsLayout(columns);
  const isTooLargeForImage =
    view === 'rounds' && rows.length * columns.length > MAX_IMAGE_CELL_COUNT;

  const deleteAndGoBack = useSubmitHandler(() => {
    if (deleteResult(id)) navigation.goBack();
  });

  function shareImage() {
    void shareViewImage(imageRef, `${view}-${formatIsoDate(savedAt)}.png`);
  }

  return (
    <ScreenContainer
      footer={
        <PillButton
          label="Share"
          icon="share-variant-outline"
          isLoading={isSharing}
          isDisabled={isTooLargeForImage}
          onPress={shareImage}
        />
      }
    >
      <SegmentedHeader
        title="Result"
        actions={
          <IconButton
            icon="trash-can-outline"
            label="Delete result"
            onPress={deleteAndGoBack}
          />
        }
        options={columns.length > 0 ? ALL_OPTIONS : SCORE_OPTIONS}
        value={view}
        onChange={setView}
      />
      {isTooLargeForImage ? (
        <View style={styles.largeTable}>
          <RoundsTable columns={columns} />
          <Typography variant="caption" tone="muted" isCentered>
            This table is too large to share as an image.
          </Typography>
        </View>
      ) : (
        <ResultCard
          key={view}
          imageRef={imageRef}
          groupName={groupName}
          savedAt={savedAt}
          minContentWidth={view === 'rounds' ? minTableWidth : 0}
        >
          {view === 'rankings' && <Rankings entries={entries} />}
          {view === 'chart' && <ScoreChart entries={entries} />}
          {view === 'rounds' && <StaticRoundsTable columns={columns} />}
        </ResultCard>
      )}
    </ScreenContainer>
  );
}
