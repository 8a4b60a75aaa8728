import type { ProposalStatus } from '@credit/types'

/** The product's own colours: the app's until a company is chosen, and the ones that a new company starts from. */
export const DEFAULT_BRAND = { primaryColor: '#1f3a5f', secondaryColor: '#2f6690' }

/** The colours of chips and banners on a light page. */
export const LIGHT_TONES = {
  neutral: { text: '#44505a', ground: '#e4e6e8' },
  info: { text: '#0d4f8f', ground: '#d9e7f4' },
  warning: { text: '#7a3e00', ground: '#fbdcc2' },
  success: { text: '#1b5e20', ground: '#cdecda' },
  danger: { text: '#a11a1a', ground: '#fbdfde' },
}

export type Tone = keyof typeof LIGHT_TONES

/** A status looks the same to the seller and to the desk. */
export const STATUS_TONES: Record<ProposalStatus, Tone> = {
  draft: 'neutral',
  submitted: 'info',
  underReview: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
}
