import type { z } from 'zod'
import type { Locale, TextKey } from '@/lang/i18n'

/** Words a failed check for the field that it is about. */
export const describeIssue = (issue: z.core.$ZodRawIssue, { t, amount }: Locale) => {
  switch (issue.code) {
    case 'too_small':
      return issue.input === '' ? t('TYPED.empty') : t(issue.origin === 'string' ? 'FIELD_TOO_SHORT' : 'FIELD_AT_LEAST', { limit: amount(Number(issue.minimum)) })
    case 'too_big':
      return t(issue.origin === 'string' ? 'FIELD_TOO_LONG' : 'FIELD_AT_MOST', { limit: amount(Number(issue.maximum)) })
    case 'invalid_format':
      return issue.input === '' ? t('TYPED.empty') : t(issue.format === 'email' ? 'FIELD_EMAIL' : 'FIELD_COLOR')
    case 'custom':
      return t((issue.params?.text as TextKey | undefined) ?? 'FIELD_REFUSED', issue.params)
    default:
      return t('TYPED.empty')
  }
}

/** A failed check of our own, which `describeIssue` words with `text`. */
export const textIssue = (text: TextKey, path: string[] = [], values: Record<string, string | number> = {}) =>
  ({ code: 'custom' as const, path, params: { ...values, text } })
