import { parseDay, parseMoney, parsePercent, type Parsed } from '@credit/rules'
import { z } from 'zod'
import { textIssue } from './issues'

const typed = <Value>(parse: (text: string) => Parsed<Value>) => z.string().transform((text, context) => {
  const parsed = parse(text)
  if (parsed.ok) {
    return parsed.value
  }
  context.addIssue(textIssue(`TYPED.${parsed.problem}`))
  return z.NEVER
})

export const typedMoney = typed(parseMoney)
export const typedPercent = typed(parsePercent)
export const typedDay = typed(parseDay)

/** Months or days. It is read as money is, so that `1.825` is a number of days here too. */
export const typedCount = typedMoney.superRefine((count, context) => {
  if (!Number.isInteger(count)) {
    context.addIssue(textIssue('FIELD_WHOLE'))
  }
})

/** A field that may be left empty, which gives null. */
export const orEmpty = <Value>(schema: z.ZodType<Value, string>) => z.string().transform((text) => text.trim() || null).pipe(schema.nullable())
