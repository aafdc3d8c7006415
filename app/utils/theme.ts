const light = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  /** A grey well on a card: summaries, photo placeholders, disabled controls. */
  well: '#EEEEEE',
  text: '#212121',
  quiet: '#616161',
  line: '#E0E0E0',
  fieldBorder: '#8A8A8A',
  chipBorder: '#C7C7C7',
  header: '#1565C0',
  onHeader: '#FFFFFF',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  /** The wash behind something selected. */
  tint: '#E3F2FD',
  accent: '#FF9800',
  onAccent: '#212121',
  pay: '#2E7D32',
  onPay: '#FFFFFF',
  error: '#B00020',
  onError: '#FFFFFF',
  success: '#256B2A',
  warning: '#856404',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#FFFFFF',
  clear: 'transparent',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#121212',
  card: '#1E1E1E',
  well: '#2C2C2C',
  text: '#FFFFFF',
  quiet: '#B0B0B0',
  line: '#383838',
  chipBorder: '#555555',
  header: '#1E1E1E',
  primary: '#90CAF9',
  onPrimary: '#0B2239',
  tint: '#17314A',
  accent: '#FFCC80',
  pay: '#81C784',
  onPay: '#0C2410',
  error: '#F28B9B',
  onError: '#33060E',
  success: '#A5D6A7',
  warning: '#FFD54F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';
type Tones = Record<Tone, { ink: string; wash: string }>;

const lightTones: Tones = {
  neutral: { ink: light.quiet, wash: light.well },
  info: { ink: light.primary, wash: light.tint },
  success: { ink: light.success, wash: '#E3F3E4' },
  warning: { ink: light.warning, wash: '#FFF3CD' },
  error: { ink: light.error, wash: '#FFEBEE' },
};

const darkTones: Tones = {
  neutral: { ink: dark.quiet, wash: dark.well },
  info: { ink: dark.primary, wash: dark.tint },
  success: { ink: dark.success, wash: '#1C3320' },
  warning: { ink: dark.warning, wash: '#3A3012' },
  error: { ink: dark.error, wash: '#3D1D23' },
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 4, md: 8, lg: 16, pill: 999 } as const;
export const size = { target: 44, control: 48, header: 56, dialog: 520, readable: 680 } as const;

export const type = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 22 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  hero: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
} as const;

const shadow = {
  low: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  high: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.28)' },
} as const;

const measures = { space, radius, size, type, shadow };

export type Theme = typeof measures & { dark: boolean; colors: Palette; tones: Tones };

export const lightTheme: Theme = { ...measures, dark: false, colors: light, tones: lightTones };
export const darkTheme: Theme = { ...measures, dark: true, colors: dark, tones: darkTones };
