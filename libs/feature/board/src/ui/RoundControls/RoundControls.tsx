import { formatNumber } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useBoard } from '@fivebar/shared-store';
import { useThemedStyles } from '@fivebar/shared-theme';
import {
  announceMessage,
  FeedbackPressable,
  Icon,
  IconButton,
  Typography,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { createStyles } from './RoundControls.styles';

function formatRound(round: number): string {
  return `Round ${formatNumber(round)}`;
}

export function RoundControls() {
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const { startNextRound } = useActions();
  const currentRound = useBoard(({ group }) => group.currentRound);

  const handleNextRound = () => {
    if (startNextRound()) announceMessage(formatRound(currentRound + 1));
  };

  return (
    <View style={styles.pill}>
      <FeedbackPressable
        aria-label={formatRound(currentRound)}
        accessibilityHint="Opens the rounds table"
        onPress={() =>
          navigation.navigate('ScoreLog', { initialView: 'rounds' })
        }
        style={styles.round}
      >
        <Icon name="table" size={18} />
        <Typography
          variant="button"
          fontSize={16}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {formatRound(currentRound)}
        </Typography>
      </FeedbackPressable>
      <View style={styles.divider} />
      <IconButton
        icon="skip-next-outline"
        label="Next round"
        onPress={handleNextRound}
      />
    </View>
  );
}
