import { useMemo, useRef, useState, type ComponentRef } from 'react';
import { PixelRatio, View } from 'react-native';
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
  useIsShortWindow,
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

/** A larger table takes seconds to render whole, so it is virtualized and cannot be captured. */
const MAX_STATIC_CELL_COUNT = 2000;
/** 200 MB as a bitmap. The OS may end the app during a larger capture. */
const MAX_IMAGE_PIXEL_COUNT = 50_000_000;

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
  const isShortWindow = useIsShortWindow();
  const [view, setView] = useState<ResultView>('rankings');
  const [pixelCount, setPixelCount] = useState(0);

  const columns = useMemo(() => getRoundsColumns(entries), [entries]);
  const { rows, minTableWidth } = useRoundsLayout(columns);
  const isVirtualized =
    view === 'rounds' && rows.length * columns.length > MAX_STATIC_CELL_COUNT;
  const isTooLargeForImage =
    isVirtualized || pixelCount > MAX_IMAGE_PIXEL_COUNT;

  const deleteAndGoBack = useSubmitHandler(() => {
    if (deleteResult(id)) navigation.goBack();
  });

  function shareImage() {
    void shareViewImage(imageRef, `${view}-${formatIsoDate(savedAt)}.png`);
  }

  const shareButton = (
    <PillButton
      variant={isShortWindow ? 'text' : 'primary'}
      label="Share"
      icon="share-variant-outline"
      isLoading={isSharing}
      isDisabled={isTooLargeForImage}
      onPress={shareImage}
    />
  );

  return (
    <ScreenContainer footer={!isShortWindow && shareButton}>
      <SegmentedHeader
        title="Result"
        actions={
          <>
            {isShortWindow && shareButton}
            <IconButton
              icon="trash-can-outline"
              label="Delete result"
              onPress={deleteAndGoBack}
            />
          </>
        }
        options={columns.length > 0 ? ALL_OPTIONS : SCORE_OPTIONS}
        value={view}
        onChange={setView}
      />
      {isVirtualized ? (
        <View style={styles.largeTable}>
          <RoundsTable columns={columns} />
        </View>
      ) : (
        <ResultCard
          key={view}
          imageRef={imageRef}
          onImageLayout={({ width, height }) =>
            setPixelCount(width * height * PixelRatio.get() ** 2)
          }
          groupName={groupName}
          savedAt={savedAt}
          minContentWidth={view === 'rounds' ? minTableWidth : 0}
        >
          {view === 'rankings' && <Rankings entries={entries} />}
          {view === 'chart' && <ScoreChart entries={entries} />}
          {view === 'rounds' && <StaticRoundsTable columns={columns} />}
        </ResultCard>
      )}
      {isTooLargeForImage && (
        <Typography
          variant="caption"
          tone="muted"
          isCentered
          style={styles.sizeNote}
        >
          This is too large to share as an image.
        </Typography>
      )}
    </ScreenContainer>
  );
}
