import { useIsFocused } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon } from '../Icon/Icon';
import { useToastState } from '../ToastProvider/ToastProvider';
import { Typography } from '../Typography/Typography';
import { createStyles } from './ToastOutlet.styles';

/** Draws the active toast while the enclosing route is focused. */
export function ToastOutlet({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();
  const toastState = useToastState();
  if (!isFocused || !toastState?.toast) return null;

  const { toast, onDismiss } = toastState;
  const isError = toast.kind === 'error';
  const tone = isError ? 'onDanger' : 'onAccent';

  return (
    <View
      role="alert"
      style={[styles.toast, isError && styles.errorToast, style]}
    >
      <FeedbackPressable
        aria-label={toast.message}
        accessibilityHint="Dismisses this message"
        onPress={() => onDismiss()}
        style={styles.messageArea}
      >
        {isError && <Icon name="alert-circle-outline" size={20} tone={tone} />}
        <Typography
          fontSize={16}
          tone={tone}
          maxFontSizeMultiplier={1.5}
          style={styles.message}
        >
          {toast.message}
        </Typography>
      </FeedbackPressable>
      {toast.actions.map(({ label, onPress }) => (
        <FeedbackPressable
          key={label}
          aria-label={label}
          onPress={() => {
            onDismiss();
            onPress();
          }}
          style={styles.action}
        >
          <Typography variant="button" tone={tone} maxFontSizeMultiplier={1.5}>
            {label}
          </Typography>
        </FeedbackPressable>
      ))}
    </View>
  );
}
