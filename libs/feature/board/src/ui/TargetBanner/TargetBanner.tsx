import { useBoard } from '@fivebar/shared-store';
import { useThemedStyles } from '@fivebar/shared-theme';
import {
  FeedbackPressable,
  Icon,
  Typography,
  useAnnouncement,
  formatInlineScore,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { getTargetMessage } from '../../targetMessage';
import { createStyles } from './TargetBanner.styles';

interface TargetBannerProps {
  targetScore: number;
  onResetAll: () => void;
}

/** Has the same height before and after the target is reached, so that no card moves. */
export function TargetBanner({ targetScore, onResetAll }: TargetBannerProps) {
  const styles = useThemedStyles(createStyles);
  const message = useBoard(getTargetMessage);
  useAnnouncement(message);
  const isReached = message !== null;
  const tone = isReached ? 'onAccent' : 'muted';

  return (
    <View style={[styles.banner, isReached && styles.reached]}>
      <Icon
        name={isReached ? 'flag-checkered' : 'flag-outline'}
        size={20}
        tone={tone}
      />
      <Typography
        variant="label"
        fontSize={16}
        tone={tone}
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message ?? `Playing to ${formatInlineScore(targetScore)}`}
      </Typography>
      {isReached && (
        <FeedbackPressable
          aria-label="Reset all"
          onPress={onResetAll}
          style={styles.action}
        >
          <Typography variant="button" tone={tone} maxFontSizeMultiplier={1.4}>
            Reset all
          </Typography>
        </FeedbackPressable>
      )}
    </View>
  );
}
