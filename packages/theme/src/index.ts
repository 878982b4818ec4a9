const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  fill: '#E9EBF0',
  separator: '#E3E6EB',
  text: '#101318',
  textSecondary: '#5B6472',
  accent: '#1F5AF0',
  onAccent: '#FFFFFF',
  accentTint: '#E6EDFF',
  success: '#0F7A55',
  warning: '#8F5B00',
  danger: '#C62F2B',
  /** The selected segment on `fill`. */
  selectedFill: '#FFFFFF',
  switchTrack: '#A9B1BE',
  switchThumb: '#FFFFFF',
  /** Controls that float over video. */
  floatingSurface: '#FFFFFF',
  floatingBorder: '#1013181F',
  scrim: '#00000099',
  shadow: '#10131826',
  black: '#000000',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  background: '#0B0D11',
  surface: '#171B22',
  fill: '#252B36',
  separator: '#272D38',
  text: '#F2F4F8',
  textSecondary: '#9AA3B2',
  accent: '#86ABFF',
  onAccent: '#0B1530',
  accentTint: '#1B2745',
  success: '#4AD6A0',
  warning: '#F2B84B',
  danger: '#FF8580',
  selectedFill: '#3B4454',
  switchTrack: '#626C7E',
  switchThumb: '#FFFFFF',
  floatingSurface: '#20252F',
  floatingBorder: '#FFFFFF24',
  scrim: '#000000A6',
  shadow: '#00000080',
  black: '#000000',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

/** Points on a 4-point grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 12, card: 20, pill: 999 } as const;
export const fontSizes = { title: 32, heading: 22, body: 16, secondary: 13 } as const;
export const sizes = { touchTarget: 44, button: 52, messageIcon: 84, column: 600 } as const;
export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
/** Milliseconds. */
export const durations = { short: 150, medium: 250 } as const;
