import { BREAKDOWN_PARTS, type BreakdownPart, type OfferExplanation } from '@credit/engine'
import type { TextKey } from '@/lang/i18n'

/** Mid tones that stand out from a light card and a dark one. The capital takes the brand's colour. */
const LOOKS: Record<BreakdownPart, { label: TextKey, color?: string }> = {
  capital: { label: 'BREAKDOWN_CAPITAL' },
  balloon: { label: 'DEAL_BALLOON', color: '#7d8794' },
  interest: { label: 'BREAKDOWN_INTEREST', color: '#d9730d' },
  interestDuty: { label: 'BREAKDOWN_INTEREST_DUTY', color: '#a38a00' },
  stampDuty: { label: 'OFFER_STAMP_DUTY', color: '#8e6bd1' },
  openingFee: { label: 'OFFER_OPENING_FEE', color: '#1598a6' },
  monthlyFees: { label: 'BREAKDOWN_MONTHLY_FEES', color: '#d6589f' },
  addOns: { label: 'BREAKDOWN_ADD_ONS', color: '#3c9a4f' },
  rounding: { label: 'BREAKDOWN_ROUNDING', color: 'transparent' },
}

/** The parts of a total that are not zero, ready to draw. */
export const listParts = (breakdown: OfferExplanation['breakdown'], brandColor: string) =>
  BREAKDOWN_PARTS.filter((part) => breakdown[part] !== 0).map((part) => ({ part, euros: breakdown[part], color: brandColor, ...LOOKS[part] }))

export type ShownPart = ReturnType<typeof listParts>[number]
