import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, type BoardCounter } from '@fivebar/shared-store';
import {
  EmojiDisc,
  FeedbackPressable,
  Typography,
  useCounterColors,
  useSubmitHandler,
} from '@fivebar/shared-ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useClampFeedback } from '../../hooks/useClampFeedback';
import type { CardLayout } from '../../layout/cardLayout';
import { CardScore } from '../CardScore/CardScore';
import { DeltaBadge } from '../DeltaBadge/DeltaBadge';
import { LeaderCrown } from '../LeaderCrown/LeaderCrown';
import { StepButton } from '../StepButton/StepButton';
import { styles } from './CounterCard.styles';

interface CounterCardProps {
  counter: BoardCounter;
  layout: CardLayout;
  handle: ReactNode;
}

/** Reads no score: CardScore, DeltaBadge and LeaderCrown subscribe, so a tap renders only them. */
export function CounterCard({ counter, layout, handle }: CounterCardProps) {
  const { id: counterId, name, emoji, colorHex } = counter;
  const { width, height, isSmall, isStacked, scoreArea, header } = layout;
  const navigation = useAppNavigation();
  const { tapCounter } = useActions();
  const { foregroundColor, fillStyle } = useCounterColors(colorHex);
  const { shakeStyle, flashStyle } = useClampFeedback(counterId);
  const openEditor = useSubmitHandler(() =>
    navigation.navigate('CounterEditor', { counterId }),
  );
  const openKeypad = useSubmitHandler(() =>
    navigation.navigate('Keypad', { counterId }),
  );

  const score = (
    <Animated.View
      testID="card-score"
      style={[
        !isStacked && styles.inlineScore,
        { height: scoreArea.height },
        flashStyle,
      ]}
    >
      <FeedbackPressable
        onPress={openKeypad}
        onLongPress={openEditor}
        style={styles.scoreButton}
      >
        <CardScore counter={counter} area={scoreArea} color={foregroundColor} />
      </FeedbackPressable>
    </Animated.View>
  );

  return (
    <Animated.View
      testID={`card-${name}`}
      style={[styles.card, fillStyle, { width, height }, shakeStyle]}
    >
      <View
        style={[
          styles.header,
          { height: header.height },
          !handle && styles.headerWithoutHandle,
        ]}
      >
        <FeedbackPressable
          aria-label={`Edit ${name}`}
          onPress={openEditor}
          onLongPress={openEditor}
          style={[
            styles.nameButton,
            { paddingStart: header.paddingStart, gap: header.emojiSize / 4 },
          ]}
        >
          <EmojiDisc emoji={emoji} size={header.emojiSize} />
          <Typography
            variant="heading"
            fontSize={header.nameFontSize}
            color={foregroundColor}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.name}
          >
            {name}
          </Typography>
        </FeedbackPressable>
        <LeaderCrown
          counter={counter}
          color={foregroundColor}
          size={header.nameFontSize}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={openEditor}
          style={styles.headerSpace}
        />
        {handle}
        <DeltaBadge
          counter={counter}
          isBesideHandle={Boolean(handle) && !isSmall}
        />
      </View>
      {isStacked && score}
      <View style={styles.row}>
        <StepButton
          counter={counter}
          icon="minus"
          layout={layout}
          onPress={() => tapCounter(counterId, -1)}
        />
        {!isStacked && score}
        <StepButton
          counter={counter}
          icon="plus"
          layout={layout}
          onPress={() => tapCounter(counterId, 1)}
        />
      </View>
    </Animated.View>
  );
}
