import type { Proposal } from '@credit/types'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useLocale } from '@/hooks/useLocale'
import type { CustomerField } from '@/lang/proposalLabels'
import { currentProposal } from '@/services/proposals/draftStore'
import { todayAt } from '@/services/simulation/pricing'
import { findFieldErrors, readCustomer, typeCustomer, type TypedCustomer } from '@/utils/customerForm'

/** The form holds the text as typed. A field follows the draft only when that says something else, as after a conflict. */
export const useCustomerForm = ({ id, companyId, customer, deal: { customerType } }: Proposal) => {
  const locale = useLocale()
  const form = useForm<TypedCustomer>({
    mode: 'onTouched',
    shouldFocusError: false,
    defaultValues: typeCustomer(customer, locale),
    resolver: (values) => {
      const errors = findFieldErrors(values, customerType, todayAt(companyId))
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} }
    },
  })
  const { getValues, setValue, getFieldState, reset } = form

  useEffect(() => {
    // A keystroke may have come since this render.
    const latest = currentProposal(id)?.customer ?? customer
    const texts = typeCustomer(latest, locale)
    if (!latest.consent) {
      reset(texts)
      return
    }
    for (const [field, value] of Object.entries(readCustomer(getValues())) as [CustomerField, unknown][]) {
      if (value !== latest[field]) {
        setValue(field, texts[field], { shouldValidate: getFieldState(field).invalid })
      }
    }
  }, [id, customer, locale, getValues, setValue, getFieldState, reset])

  return form
}
