import { searchWords, type Language } from '@credit/rules'
import type { SheetField, SheetTerms } from '@credit/types/back-office'

/** In each language, the name that an export writes, then others that an import also knows. */
type Names = Record<Language, readonly [string, ...string[]]>

export interface Column extends Names {
  kind: 'financier' | 'choice' | 'months' | 'money' | 'percent' | 'day'
  /** Whether the column, or a cell of it, may be left out. A fee may not: a forgotten one would lower every payment. */
  optional?: true
}

export const COLUMNS: Record<SheetField, Column> = {
  financierId: {
    kind: 'financier',
    en: ['Financier', 'Financier name', 'Finance company', 'Lender'],
    pt: ['Financeira', 'Entidade financeira', 'Entidade', 'Instituição', 'Banco'],
  },
  productType: { kind: 'choice', en: ['Product', 'Product type'], pt: ['Produto', 'Tipo de produto'] },
  customerType: { kind: 'choice', en: ['Customer type', 'Customer'], pt: ['Tipo de cliente', 'Cliente'] },
  minTermMonths: { kind: 'months', en: ['Min term (months)', 'Term from'], pt: ['Prazo mínimo (meses)', 'Prazo desde'] },
  maxTermMonths: { kind: 'months', en: ['Max term (months)', 'Term to'], pt: ['Prazo máximo (meses)', 'Prazo até'] },
  minAmount: { kind: 'money', en: ['Min amount', 'Amount from'], pt: ['Montante mínimo', 'Valor mínimo', 'Montante desde'] },
  maxAmount: { kind: 'money', en: ['Max amount', 'Amount to'], pt: ['Montante máximo', 'Valor máximo', 'Montante até'] },
  tanPercent: { kind: 'percent', en: ['TAN', 'Nominal rate'], pt: ['TAN', 'Taxa anual nominal', 'Taxa nominal'] },
  openingFee: { kind: 'money', en: ['Opening fee'], pt: ['Comissão de abertura', 'Despesas de abertura', 'Comissão de dossier'] },
  monthlyFee: { kind: 'money', en: ['Monthly fee'], pt: ['Comissão mensal', 'Comissão de processamento', 'Despesas mensais'] },
  stampDutyPercent: { kind: 'percent', en: ['Stamp duty'], pt: ['Imposto do selo', 'Selo'] },
  interestDutyPercent: {
    kind: 'percent',
    optional: true,
    en: ['Duty on interest', 'Stamp duty on interest'],
    pt: ['Imposto do selo sobre juros', 'Imposto sobre juros', 'Selo sobre juros'],
  },
  commissionPercent: {
    kind: 'percent',
    optional: true,
    en: ['Seller commission', 'Commission', 'Dealer commission'],
    pt: ['Comissão do vendedor', 'Comissão', 'Comissão do concessionário'],
  },
  maxFinancedPercent: {
    kind: 'percent',
    en: ['Max financed', 'Max financed share', 'Max LTV'],
    pt: ['Financiamento máximo', 'Máximo financiado', 'Percentagem máxima financiada'],
  },
  maxBalloonPercent: { kind: 'percent', en: ['Max balloon', 'Max residual value'], pt: ['Valor residual máximo', 'Residual máximo', 'VR máximo'] },
  validFrom: { kind: 'day', en: ['Valid from', 'Start date'], pt: ['Válido desde', 'Válido de', 'Válido a partir de', 'Início', 'Data de início'] },
  validTo: { kind: 'day', optional: true, en: ['Valid to', 'Valid until', 'End date'], pt: ['Válido até', 'Fim', 'Data de fim'] },
}

export const FIELDS = Object.keys(COLUMNS) as SheetField[]

export type ChoiceField = 'productType' | 'customerType'

export const CHOICES: { [Field in ChoiceField]: Record<SheetTerms[Field], Names> } = {
  productType: {
    loan: { en: ['Loan', 'Standard loan'], pt: ['Crédito', 'Crédito clássico', 'Crédito automóvel', 'Crédito normal'] },
    balloon: { en: ['Balloon', 'Balloon loan'], pt: ['Crédito com valor residual', 'Crédito com residual', 'Valor residual', 'Crédito balão', 'Balão'] },
    leasing: { en: ['Leasing', 'Lease'], pt: ['Leasing', 'Locação financeira'] },
  },
  customerType: {
    private: { en: ['Private'], pt: ['Particular', 'Particulares'] },
    company: { en: ['Company'], pt: ['Empresa', 'Empresas'] },
    any: { en: ['Any', 'Any customer', 'All', 'Both'], pt: ['Todos', 'Qualquer', 'Qualquer cliente', 'Ambos'] },
  },
}

/** Units and linking words, which tell no two names apart. */
const FILLERS = new Set(['de', 'do', 'da', 'os', 'em', 'on', 'of', 'in', 'months', 'meses', 'eur', 'euros', 'percent', 'pct'])

const SAME_WORDS = new Map([
  ...['minimum', 'minimo', 'minima'].map((word) => [word, 'min'] as const),
  ...['maximum', 'maximo', 'maxima'].map((word) => [word, 'max'] as const),
  ['valida', 'valido'],
  ['s', 'sobre'],
])

/** One key for `Prazo mínimo (meses)`, `PRAZO MIN.` and `min_prazo`. */
const wordsKey = (name: string) =>
  searchWords(name).filter((word) => !FILLERS.has(word)).map((word) => SAME_WORDS.get(word) ?? word).sort().join(' ')

/** A name with its spaces left out, as in `minTermMonths` or `PrazoMinimo`. */
const joinedKey = (name: string) => searchWords(name).join('')

const lookUp = <Value extends string>(namesByValue: Record<Value, Names>) => {
  const values = new Map(Object.entries<Names>(namesByValue).flatMap(([value, { en, pt }]) =>
    [value.replace(/[A-Z]/g, ' $&'), ...en, ...pt].flatMap((name) => [wordsKey(name), joinedKey(name)]).map((key) => [key, value as Value] as const)))
  return (name: string) => values.get(wordsKey(name)) ?? values.get(joinedKey(name))
}

export const findField = lookUp(COLUMNS)

export const FIND_CHOICE = { productType: lookUp(CHOICES.productType), customerType: lookUp(CHOICES.customerType) }

/** Whether a header names a column of remarks, which holds no rates. */
export const isRemarksHeader = (header: string) => /^(obs|observacoes|observacao|notas?|comentarios?|notes?|comments?|remarks?)$/.test(joinedKey(header))
