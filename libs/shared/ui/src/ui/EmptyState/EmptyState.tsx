import { ScrollView, View } from 'react-native';
import { useActiveTheme } from '@fivebar/shared-theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { PillButton, type PillButtonProps } from '../PillButton/PillButton';
import { StrokeDrawing } from '../StrokeDrawing/StrokeDrawing';
import { Typography } from '../Typography/Typography';
import { styles } from './EmptyState.styles';
import { illustrations, type IllustrationName } from './illustrations';

const ILLUSTRATION_SIZE = 144;
const SHORT_WINDOW_ILLUSTRATION_SIZE = 72;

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
  const size = useIsShortWindow()
    ? SHORT_WINDOW_ILLUSTRATION_SIZE
    : ILLUSTRATION_SIZE;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StrokeDrawing
        strokes={illustrations[illustration](colors)}
        size={size}
      />
      <Typography variant="heading" fontSize={26} role="heading" isCentered>
        {title}
      </Typography>
      <Typography tone="muted" isCentered style={styles.helpText}>
        {helpText}
      </Typography>
      <View style={styles.actions}>
        {action && <PillButton style={styles.primaryAction} {...action} />}
        {secondaryAction && <PillButton variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}
