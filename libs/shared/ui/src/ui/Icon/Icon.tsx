import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { sizes } from '@fivebar/shared-theme';
import { useToneColor, type Tone } from '../../hooks/useToneColor';
import { isRightToLeft } from '../../layoutDirection';
import { styles } from './Icon.styles';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'skip-next-outline',
  'undo',
];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides tone, for an icon on a counter's color. */
  color?: string;
}

export function Icon({ name, size = sizes.icon, tone, color }: IconProps) {
  const toneColor = useToneColor(tone);
  const isMirrored = isRightToLeft() && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor}
      style={isMirrored && styles.mirrored}
    />
  );
}
