import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../hooks/useToneColor';
import { FeedbackPressable } from '../FeedbackPressable/FeedbackPressable';
import { Icon, type IconName } from '../Icon/Icon';
import { Typography } from '../Typography/Typography';
import { styles } from './ListRow.styles';

export interface ListRowProps {
  label: string;
  icon?: IconName;
  /** A second line below label. */
  detail?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  tone?: Tone;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** Without onPress, the row is static text. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  label,
  icon,
  detail,
  trailing,
  hasChevron = false,
  tone,
  role = 'button',
  isChecked,
  isExpanded,
  isDisabled,
  onPress,
  style,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={styles.text}>
        <Typography variant="label" tone={tone}>
          {label}
        </Typography>
        {detail !== undefined && (
          <Typography variant="caption" tone="muted">
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} tone="muted" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <FeedbackPressable
      role={role}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isChecked}
      aria-expanded={isExpanded}

      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </FeedbackPressable>
  );
}
