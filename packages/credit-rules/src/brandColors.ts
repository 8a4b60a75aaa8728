import type { Company } from '@credit/types'
import { contrastRatio, MIN_CONTRAST, mixColors, readableOn, textOn } from './contrast'
import { LIGHT_TONES } from './palette'

export type Brand = Pick<Company, 'primaryColor' | 'secondaryColor'>

const TENTHS = Array.from({ length: 11 }, (_, step) => step / 10)

/** The middle of a gradient can be darker than both its ends, so the end is shaded until `ink` reads all along it. */
const gradientEnd = (start: string, end: string, ink: string) =>
  TENTHS.map((share) => mixColors(readableOn(end, ink), textOn(ink), share))
    .find((shade) => TENTHS.every((share) => contrastRatio(ink, mixColors(start, shade, share)) >= MIN_CONTRAST)) ?? start

/** The colours that the app derives from a company's two, and that the back office previews. */
export const brandColors = ({ primaryColor: brand, secondaryColor }: Brand, tones = LIGHT_TONES) => {
  const onBrand = textOn(brand)
  return {
    brand,
    onBrand,
    // The neutral ground is the hardest of the grounds on which brand-coloured text sits.
    brandText: readableOn(brand, tones.neutral.ground),
    gradient: [brand, gradientEnd(brand, secondaryColor, onBrand)] as const,
  }
}
