// The package's index would bring every country's rules into the app.
import * as citizenCard from 'stdnum/lib/cjs/pt/cc'
import * as nif from 'stdnum/lib/cjs/pt/nif'

const compact = (typed: string) => typed.replace(/[\s.-]/g, '').toUpperCase()

/** The tax ID without spaces, dots, dashes or "PT". */
export const normalizeTaxId = (typed: string) => compact(typed).replace(/^PT/, '')

/** Nine digits with the right check digit, not starting with 0. */
export const isValidTaxId = (typed: string) => {
  const taxId = normalizeTaxId(typed)
  return /^\d{9}$/.test(taxId) && nif.validate(taxId).isValid
}

/** A person's tax ID starts with 1, 2, 3 or 45. */
export const isPersonalTaxId = (typed: string) => /^([123]|45)/.test(normalizeTaxId(typed))

/** `••••••789`. Text that is not nine digits is hidden whole, since its end may be anything. */
export const maskTaxId = (typed: string) => {
  const taxId = normalizeTaxId(typed)
  return (/^\d{9}$/.test(taxId) ? taxId.slice(-3) : '').padStart(9, '•')
}

/** Shaped like a Cartão de Cidadão's number, but failing its check digit. */
export const isMistypedCitizenCard = (typed: string) => {
  const number = compact(typed)
  return /^\d{9}[A-Z]{2}\d$/.test(number) && !citizenCard.validate(number).isValid
}
