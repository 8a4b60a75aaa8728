import { use } from 'react'
import { OfferContext } from '@/context/OfferContext'

export const useShownOffer = () => {
  const shown = use(OfferContext)
  if (!shown) {
    throw new Error('No offer is shown outside an OfferContext.')
  }
  return shown
}
