export const colors = {
  background: '#F4F2ED',
  surface: '#FFFFFF',
  inputBackground: '#FDFCFA',
  surfaceVariant: '#EDEAE3',
  onSurface: '#16130E',
  onSurfaceVariant: '#66625A',
  placeholder: '#716D64',
  /** Text on a card filled with `onSurface`. */
  inverseOnSurface: '#F4F2ED',
  inverseOnSurfaceVariant: '#C9C5BB',

  primary: '#1F7A55',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCF6E4',
  onPrimaryContainer: '#155C40',
  /** Too light for text. */
  accent: '#05BB42',
  headerGradient: '#7FD09B',

  error: '#C0431B',
  errorContainer: '#FBE2DE',
  onErrorContainer: '#8E2E1E',
  warning: '#E8B84B',
  warningContainer: '#FFF1D6',
  onWarningContainer: '#7A5B10',
  info: '#1F5FA8',

  disabled: '#D8D4C9',
  /** A route or a progress bar whose data is stale. */
  inactive: '#A5A095',
  outline: 'rgba(22, 19, 14, 0.08)',
  outlineStrong: 'rgba(22, 19, 14, 0.18)',
  backdrop: 'rgba(22, 19, 14, 0.42)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The fill and content colours of pills, notices and icon tiles. */
export const tones = {
  neutral: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
  success: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  warning: { fill: 'warningContainer', content: 'onWarningContainer' },
  error: { fill: 'errorContainer', content: 'onErrorContainer' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof tones;
