import { formatDelta } from '@fivebar/shared-domain';
import type { BoardCounter } from '@fivebar/shared-store';
import { isolateLeftToRight, useCounterColors } from '@fivebar/shared-ui';
import { Text } from 'react-native';
import { useRunningDelta } from '../../hooks/useRunningDelta';
import { styles } from './DeltaBadge.styles';

interface DeltaBadgeProps {
  counter: BoardCounter;
  /** Otherwise the badge is drawn over the end of the card's header. */
  isBesideHandle: boolean;
}

/** Renders on every tap, so it uses Text directly instead of ScoreText and its wrappers. */
export function DeltaBadge({ counter, isBesideHandle }: DeltaBadgeProps) {
  const runningDelta = useRunningDelta(counter);
  const { foregroundColor } = useCounterColors(counter.colorHex);
  if (runningDelta === 0) return null;

  const colors = {
    color: counter.colorHex,
    borderColor: counter.colorHex,
    backgroundColor: foregroundColor,
  };
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      style={[styles.badge, isBesideHandle && styles.besideHandle, colors]}
    >
      {isolateLeftToRight(formatDelta(runningDelta))}
    </Text>
  );
}
