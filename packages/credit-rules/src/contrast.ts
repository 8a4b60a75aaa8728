/** WCAG AA for body text. */
export const MIN_CONTRAST = 4.5

const WHITE = '#ffffff'
const BLACK = '#000000'

const channels = (hex: string) => [1, 3, 5].map((start) => Number.parseInt(hex.slice(start, start + 2), 16))

const luminance = (hex: string) => {
  const [red = 0, green = 0, blue = 0] = channels(hex)
    .map((channel) => channel / 255)
    .map((share) => share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4)
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** WCAG's ratio between two `#rrggbb` colours, from 1 to 21. */
export const contrastRatio = (first: string, second: string) => {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** `color` moved toward `target` by a share from 0 to 1. */
export const mixColors = (color: string, target: string, share: number) => {
  const to = channels(target)
  const mixed = channels(color).map((channel, index) => Math.round(channel + ((to[index] ?? 0) - channel) * share))
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`
}

/** White where it is readable on that ground, and otherwise black, which then always is. */
export const textOn = (background: string) => contrastRatio(WHITE, background) >= MIN_CONTRAST ? WHITE : BLACK

const SHADE_STEPS = 50

/** The nearest shade of `color` that is readable against `background`. */
export const readableOn = (color: string, background: string) => {
  const extreme = textOn(background)
  for (let step = 0; step < SHADE_STEPS; step += 1) {
    const shade = mixColors(color, extreme, step / SHADE_STEPS)
    if (contrastRatio(shade, background) >= MIN_CONTRAST) {
      return shade
    }
  }
  return extreme
}
