import type { Language } from '@credit/rules'
import type { SheetProblem } from '@credit/types/back-office'
import { SHEET_PROBLEM_TEXTS } from '../../lang/sheetProblems'
import type { Fault } from './grid'
import { CHOICES, COLUMNS } from './vocabulary'

const MAX_QUOTED_LENGTH = 80

/** Enough of a cell to find it by. */
export const excerpt = (text: string) => text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text

export const describeFault = ({ cause, field, limit, sheet, row, column, value }: Fault, language: Language): SheetProblem => {
  const choices = field === 'productType' || field === 'customerType' ? Object.values(CHOICES[field]) : []
  const blanks: Record<string, string> = {
    name: field ? COLUMNS[field][language][0] : '',
    choices: choices.map((names) => names[language][0]).join(', '),
    limit: excerpt(String(limit)),
  }
  return {
    cause,
    message: SHEET_PROBLEM_TEXTS[language][cause].replace(/\{(\w+)\}/g, (_, blank: string) => blanks[blank] ?? ''),
    sheet: sheet ?? null,
    row: row ?? null,
    column: column ? excerpt(column) : null,
    value: value ? excerpt(value) : null,
  }
}
