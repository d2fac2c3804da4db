import { formatNumber } from '@fivebar/shared-domain';
import { useBoard, type BoardCounter } from '@fivebar/shared-store';
import { isolateLeftToRight } from '@fivebar/shared-ui';
import { Text } from 'react-native';
import { getScoreFontSize, type Size } from '../../layout/cardLayout';
import { styles } from './CardScore.styles';

// Jost's own line height. iOS does not center glyphs in a shorter line.
const LINE_HEIGHT_EM = 1.45;

interface CardScoreProps {
  counter: BoardCounter;
  area: Size;
  color: string;
}

/** Renders on every tap, so it uses Text directly instead of ScoreText and its wrappers. */
export function CardScore({ counter, area, color }: CardScoreProps) {
  const score = useBoard(
    ({ scores }) => scores.get(counter.id) ?? counter.initialScore,
  );
  const scoreText = formatNumber(score);
  const fontSize = getScoreFontSize(scoreText, area);
  const lineHeight = Math.ceil(fontSize * LINE_HEIGHT_EM);

  return (
    <Text
      // The enclosing button takes its name from this label, so a tap does not render it.
      aria-label={`${counter.name} score ${scoreText}`}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.score,
        { color, fontSize, lineHeight, height: lineHeight },
      ]}
    >
      {isolateLeftToRight(scoreText)}
    </Text>
  );
}
