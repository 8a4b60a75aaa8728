import { findPasswordProblem, MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '@credit/rules'
import { passwordChangeSchema } from '@credit/types'
import { z } from 'zod'
import { textIssue } from '@/models/issues'
import { api } from '@/services/api'
import { setSession } from '@/services/queryClient'
import useEditor from './useEditor'

const schema = passwordChangeSchema.extend({ repeated: z.string() }).superRefine(({ currentPassword, newPassword, repeated }, context) => {
  const problem = findPasswordProblem(newPassword, currentPassword)
  if (problem) {
    context.addIssue(textIssue(`PASSWORD_PROBLEM.${problem}`, ['newPassword'], { least: MIN_PASSWORD_LENGTH, most: MAX_PASSWORD_BYTES }))
  } else if (repeated !== newPassword) {
    context.addIssue(textIssue('PASSWORD_MISMATCH', ['repeated']))
  }
})

/** The form that changes the signed-in administrator's own password. */
const usePasswordEditor = (onSaved?: () => void) => useEditor({
  schema,
  defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  save: async ({ repeated, ...change }) => setSession({ administrator: await api.changePassword(change) }),
  savedText: 'PASSWORD_CHANGED',
  onSaved,
})

export default usePasswordEditor
