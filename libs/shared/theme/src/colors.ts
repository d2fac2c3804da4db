/** Colors that are the same in both themes. */
export const fixedColors = {
  transparent: 'transparent',
  avatarDisc: '#FFFFFF',
  emojiDisc: '#FFFFFFDB',
  logoBars: ['#FF6B5E', '#FFC83D', '#4FD08A', '#4CB8FF'],
} as const;

export const lightColors = {
  background: '#EAF2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#D9E6EE',
  text: '#02314E',
  textMuted: '#48657A',
  accent: '#02314E',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerFill: '#B3261E',
  onDangerFill: '#FFFFFF',
  outline: '#7690A2',
  backdrop: '#010C1499',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#032338',
  surface: '#0A3550',
  surfaceRaised: '#144461',
  text: '#F2F7FA',
  textMuted: '#9DBACB',
  accent: '#BCD9EA',
  onAccent: '#032338',
  danger: '#FF9C94',
  dangerFill: '#B3261E',
  onDangerFill: '#FFFFFF',
  outline: '#64879D',
  backdrop: '#010C1499',
};
