export type ToneName = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'gray';

/** `text` has a contrast of at least 4.5:1 on `fill` and on the surface. `accent` is not for text. */
interface Tone {
  accent: string;
  text: string;
  fill: string;
}

const solidColors = {
  primary: '#2563EB',
  primaryDeep: '#1E40AF',
  success: '#047857',
  danger: '#DC2626',
  onSolid: '#FFFFFF',
};

const lightColors = {
  ...solidColors,
  background: '#F9FAFB',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  secondaryText: '#6B7280',
  link: '#2563EB',
  backdrop: 'rgba(17, 24, 39, 0.45)',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<ToneName, Tone>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    blue: { accent: '#3B82F6', text: '#1E40AF', fill: '#DBEAFE' },
    green: { accent: '#10B981', text: '#065F46', fill: '#D1FAE5' },
    amber: { accent: '#F59E0B', text: '#92400E', fill: '#FEF3C7' },
    red: { accent: '#EF4444', text: '#991B1B', fill: '#FEE2E2' },
    violet: { accent: '#8B5CF6', text: '#5B21B6', fill: '#EDE9FE' },
    gray: { accent: '#6B7280', text: '#4B5563', fill: '#F3F4F6' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...solidColors,
    background: '#111827',
    surface: '#1F2937',
    border: '#374151',
    text: '#F9FAFB',
    secondaryText: '#9CA3AF',
    link: '#60A5FA',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    blue: { accent: '#3B82F6', text: '#93C5FD', fill: '#1E3A8A' },
    green: { accent: '#10B981', text: '#6EE7B7', fill: '#064E3B' },
    amber: { accent: '#F59E0B', text: '#FCD34D', fill: '#78350F' },
    red: { accent: '#EF4444', text: '#FCA5A5', fill: '#7F1D1D' },
    violet: { accent: '#8B5CF6', text: '#C4B5FD', fill: '#4C1D95' },
    gray: { accent: '#6B7280', text: '#D1D5DB', fill: '#374151' },
  },
};

export const spacing = {
  gutter: 20,
  cardPadding: 16,
  cardGap: 12,
  sectionGap: 24,
} as const;

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const minTargetSize = 44;

/** Text grows no further, whatever the phone's setting. */
export const maxFontScale = 2;

export const pressedOpacity = 0.7;

export const cardShadow = '0 1px 3px rgba(17, 24, 39, 0.06)';

export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semibold },
  section: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.semibold },
  figure: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.5,
  },
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.5,
  },
  clock: {
    fontSize: 40,
    lineHeight: 48,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.5,
  },
} as const;
