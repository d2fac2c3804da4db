export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { key: 16, card: 20, sheet: 25, pill: 999 } as const;

/** Transition durations in milliseconds. */
export const durations = { short: 150, medium: 200, long: 250 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  icon: 24,
  rule: 3,
  maxContentWidth: 680,
  maxSheetWidth: 560,
  maxDialogWidth: 400,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.38 } as const;
