import { ApiError, type Proposal } from '@credit/types'

export const assertDraft = ({ status }: Pick<Proposal, 'status'>) => {
  if (status !== 'draft') {
    throw new ApiError('statusForbids', `Only a draft can be changed or deleted, and this proposal is ${status}.`)
  }
}

export const assertConsent = (customer?: { consent?: boolean }) => {
  if (!customer?.consent) {
    throw new ApiError('consentRequired', 'Documents and details are taken only with the customer\'s consent.')
  }
}
