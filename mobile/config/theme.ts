import { type Brand, brandColors, contrastRatio, LIGHT_TONES, mixColors, textOn } from '@credit/rules'
import { StyleSheet } from 'react-native'
import { MD3DarkTheme, MD3LightTheme, configureFonts } from 'react-native-paper'

export { type Brand, DEFAULT_BRAND, STATUS_TONES, type Tone } from '@credit/rules'

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const
export const RADIUS = { card: 5, control: 10, sheet: 16 } as const
export const HEADER_HEIGHT = 52
export const CONTROL_HEIGHT = 55
export const TOUCH_TARGET = 44
export const COLUMN_WIDTH = 480
export const MOTION_MS = 200
export const PRESSED_OPACITY = 0.7
export const DISABLED_OPACITY = 0.45

/** The centred column in which a screen's content sits. */
export const COLUMN = {
  width: '100%',
  maxWidth: COLUMN_WIDTH + 2 * SPACE.md,
  alignSelf: 'center',
  padding: SPACE.md,
  gap: SPACE.md,
} as const

/** A weight is a family of its own, since Android does not pick among bundled files by `fontWeight`. */
export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const

export const TYPE = {
  figure: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
} as const

const LIGHT = {
  surfaces: { page: '#f5f5f5', card: '#ffffff', border: '#d9d8d9', inputBorder: '#8a8a8e', text: '#212121', muted: '#5f6368', error: '#d32f2f' },
  tones: LIGHT_TONES,
}

const DARK: typeof LIGHT = {
  surfaces: { page: '#121212', card: '#1e1e1e', border: '#3a3a3c', inputBorder: '#8e8e93', text: '#f2f2f2', muted: '#b0b3b8', error: '#ff8a80' },
  tones: {
    neutral: { text: '#d5d9dd', ground: '#35393d' },
    info: { text: '#b5d6f7', ground: '#16324d' },
    warning: { text: '#ffd2a6', ground: '#4a2c0c' },
    success: { text: '#b2e5bf', ground: '#17391f' },
    danger: { text: '#ffc1bd', ground: '#521a1a' },
  },
}

/** Logos are drawn for white paper, so they sit on it in dark mode too. */
export const LOGO_GROUND = '#ffffff'

const fonts = configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 } })

/** Every colour of the app for one brand. Text on or in a brand colour keeps a contrast of 4.5, whatever that colour is. */
export const createTheme = (company: Brand, dark: boolean) => {
  const paper = dark ? MD3DarkTheme : MD3LightTheme
  const { surfaces, tones } = dark ? DARK : LIGHT
  const { brand, onBrand, brandText, gradient } = brandColors(company, tones)

  return {
    ...paper,
    fonts,
    tones,
    // Made once for the theme: a browser turns such styles into classes, but works an inline one out on every draw.
    inks: StyleSheet.create({
      text: { color: surfaces.text },
      muted: { color: surfaces.muted },
      error: { color: surfaces.error },
      success: { color: tones.success.text },
      brandText: { color: brandText },
      onBrand: { color: onBrand },
      onGradient: { color: onBrand },
    }),
    statusBar: contrastRatio(onBrand, '#000000') > contrastRatio(onBrand, '#ffffff') ? 'light' as const : 'dark' as const,
    colors: {
      ...paper.colors,
      ...surfaces,
      brand,
      onBrand,
      brandText,
      brandSoft: mixColors(surfaces.card, brandText, 0.08),
      gradient,
      onGradient: onBrand,
      backdrop: '#00000080',
      primary: brandText,
      onPrimary: textOn(brandText),
      background: surfaces.page,
      surface: surfaces.card,
      onSurface: surfaces.text,
      onSurfaceVariant: surfaces.muted,
      outline: surfaces.inputBorder,
      outlineVariant: surfaces.border,
    },
  }
}

export type Theme = ReturnType<typeof createTheme>
export type TextColor = keyof Theme['inks']
