import { ScrollView, View } from 'react-native';
import { useActiveTheme } from '@fivebar/shared-theme';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { BottomInsetSpacer } from '../BottomInsetSpacer/BottomInsetSpacer';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { PillButton, type PillButtonProps } from '../PillButton/PillButton';
import { StrokeDrawing } from '../StrokeDrawing/StrokeDrawing';
import { Typography } from '../Typography/Typography';
import { styles } from './EmptyState.styles';
import { illustrations, type IllustrationName } from './illustrations';

const ILLUSTRATION_SIZE = 144;
const SMALL_ILLUSTRATION_SIZE = 72;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  helpText: string;
  action?: PillButtonProps;
  secondaryAction?: PillButtonProps;
}

export function EmptyState({
  illustration,
  title,
  helpText,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const { colors } = useActiveTheme();
  const isShortWindow = useIsShortWindow();
  const isNarrowForText = useIsNarrowForText();
  const size =
    isShortWindow || isNarrowForText
      ? SMALL_ILLUSTRATION_SIZE
      : ILLUSTRATION_SIZE;
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={[styles.content, isShortWindow && styles.shortContent]}>
        <StrokeDrawing
          strokes={illustrations[illustration](colors)}
          size={size}
        />
        <Typography variant="heading" fontSize={26} role="heading" isCentered>
          {title}
        </Typography>
        <Typography
          tone="muted"
          isCentered
          style={!isShortWindow && styles.helpText}
        >
          {helpText}
        </Typography>
        <View style={[styles.actions, isShortWindow && styles.shortActions]}>
          {action && <PillButton style={styles.primaryAction} {...action} />}
          {secondaryAction && (
            <PillButton variant="text" {...secondaryAction} />
          )}
        </View>
      </View>
      <BottomInsetSpacer />
    </ScrollView>
  );
}
