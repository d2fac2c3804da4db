import { useActiveTheme, type ThemeColors } from '@fivebar/shared-theme';

const COLOR_ROLES = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accent',
  onAccent: 'onAccent',
  danger: 'danger',
  onDanger: 'onDangerFill',
} satisfies Record<string, keyof ThemeColors>;

export type Tone = keyof typeof COLOR_ROLES;

export function useToneColor(tone: Tone = 'default'): string {
  return useActiveTheme().colors[COLOR_ROLES[tone]];
}
