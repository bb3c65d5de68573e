export const spacing = { tiny: 4, small: 8, gap: 12, card: 14, screen: 18, section: 24 } as const;

export const radii = {
  control: 13,
  input: 14,
  button: 16,
  card: 20,
  sheet: 26,
  full: 999,
} as const;

export const sizes = {
  minTouchTarget: 44,
  input: 52,
  button: 56,
  rideButton: 64,
  topBar: 64,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  floating: '0 3px 12px rgba(22, 19, 14, 0.14)',
  sheet: '0 -8px 28px rgba(22, 19, 14, 0.14)',
  primary: '0 8px 16px -4px rgba(31, 122, 85, 0.35)',
  danger: '0 8px 16px -4px rgba(192, 67, 27, 0.35)',
} as const;
