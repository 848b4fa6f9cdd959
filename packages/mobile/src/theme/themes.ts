// The colours of the light and dark themes.
export type Tone = 'neutral' | 'info' | 'success' | 'progress' | 'trouble';

export type ThemePreference = 'system' | 'light' | 'dark';

const lightColours = {
  page: '#FCFCFC',
  card: '#FFFFFF',
  /** A quiet fill on a page or card. */
  inset: '#F2F2F7',
  field: '#FFFFFF',
  selected: '#EAF2FE',
  text: '#000000',
  secondaryText: '#66666C',
  link: '#0761E0',
  primary: '#0761E0',
  danger: '#DB0C00',
  /** On `primary`, `danger` and every driver's colour. */
  onPrimary: '#FFFFFF',
  icon: '#888893',
  outline: '#8A8A8A',
  divider: '#E5E5E5',
  connector: '#BEDBFF',
  star: '#D97A00',
  handle: '#D9D9D9',
  hover: 'rgba(20, 20, 60, 0.04)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export interface Theme {
  dark: boolean;
  colours: typeof lightColours;
  /** Each `text` is readable on its `tint` and on every surface. */
  tones: Record<Tone, { text: string; tint: string }>;
}

export const lightTheme: Theme = {
  dark: false,
  colours: lightColours,
  tones: {
    neutral: { text: '#66666C', tint: '#F2F2F7' },
    info: { text: '#0761E0', tint: '#EAF2FE' },
    success: { text: '#1E7735', tint: '#E8F5E9' },
    progress: { text: '#995900', tint: '#FFF3E0' },
    trouble: { text: '#D00B00', tint: '#FFEBEA' },
  },
};

export const darkTheme: Theme = {
  dark: true,
  colours: {
    page: '#1C1C1E',
    card: '#2C2C2E',
    inset: '#3A3A3C',
    field: '#232325',
    selected: '#1B3350',
    text: '#FFFFFF',
    secondaryText: '#AEAEB2',
    link: '#5FB0FF',
    primary: '#0070E0',
    danger: '#D92D20',
    star: '#FFB340',
    onPrimary: '#FFFFFF',
    icon: '#98989D',
    outline: '#838387',
    divider: 'rgba(255, 255, 255, 0.12)',
    connector: '#2F5580',
    handle: '#636366',
    hover: 'rgba(255, 255, 255, 0.05)',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    neutral: { text: '#AEAEB2', tint: '#3A3A3C' },
    info: { text: '#5FB0FF', tint: '#1B3350' },
    success: { text: '#30D158', tint: '#1A3A1A' },
    progress: { text: '#FF9500', tint: '#3A2A10' },
    trouble: { text: '#FF7B73', tint: '#3A1A1A' },
  },
};
