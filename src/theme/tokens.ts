import type { TextStyle } from 'react-native';

export const palette = {
  surfaceSunken: '#060607',
  surfaceBase: '#0B0B0C',
  surfaceField: '#0F0F11',
  surfaceCard: '#151517',
  surfaceRaised: '#1E1E21',
  surfaceControl: '#2A2A2E',
  trackIdle: '#3F3F46',
  scrim: 'rgba(0, 0, 0, 0.66)',
  borderDefault: '#2E2E33',
  borderDivider: '#242428',
  textPrimary: '#F5F5F6',
  textSecondary: '#B0B0B8',
  textTertiary: '#94949C',
  textPlaceholder: '#808088',
  textError: '#FF9496',
  errorSurface: '#33181A',
  errorBorder: '#5C2629',
  accent: '#FF7A33',
  onAccent: '#1A0C05',
  accentSurface: '#3A2214',
  accentText: '#FFB68F',
  accentLink: '#FF9A62',
  headerGradient: '#26150C',
  statusConnected: '#3DDC84',
  statusWaiting: '#FFC53D',
  statusLost: '#FF4D4F',
  stateRecord: '#FF4D4F',
  stateSolo: '#FFD43B',
  stateMute: '#38C8F2',
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const radii = { badge: 6, control: 10, button: 12, panel: 14, card: 16, sheet: 24 } as const;

export const sizes = { touchTarget: 44, icon: 22, tabBar: 64, headerGradient: 240 } as const;

export const durationsMs = { pressOut: 120, fade: 200, sheet: 280 } as const;

/**
 * How far text follows the system size. WCAG asks for 200%. `chrome` is for headers, strips and
 * rows of a fixed height, which would otherwise leave no room for the content.
 */
export const fontScaleLimits = { content: 2, title: 1.5, chrome: 1.3 } as const;

export const fontFamilies = {
  light: 'Inter_300Light',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_600SemiBold',
} as const;

export const textStyles = {
  titleLarge: { fontFamily: fontFamilies.extrabold, fontSize: 32, letterSpacing: -0.8 },
  titleMedium: { fontFamily: fontFamilies.extrabold, fontSize: 24, letterSpacing: -0.4 },
  titleSmall: { fontFamily: fontFamilies.extrabold, fontSize: 20, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17 },
  body: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 14 },
  label: { fontFamily: fontFamilies.medium, fontSize: 12 },
  caption: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  valueSmall: { fontFamily: fontFamilies.mono, fontSize: 13 },
  valueLarge: { fontFamily: fontFamilies.mono, fontSize: 18 },
} as const satisfies Record<string, TextStyle>;
