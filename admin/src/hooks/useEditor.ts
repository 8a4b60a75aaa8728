import { ApiError } from '@credit/types'
import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import type { SyntheticEvent } from 'react'
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { useLocale } from '@/context/LocaleProvider'
import { useToast } from '@/context/ToastProvider'
import type { TextKey } from '@/lang/i18n'
import { describeIssue } from '@/models/issues'
import { refreshWork } from '@/services/queryClient'

interface EditorOptions<Typed extends FieldValues, Value extends FieldValues, Saved> {
  /** From what is typed to what is saved. */
  schema: z.ZodType<Value, Typed>
  defaultValues: NoInfer<Typed>
  save: (value: Value) => Promise<Saved>
  /** The toast that confirms a save. */
  savedText?: TextKey
  onSaved?: (saved: Saved) => void
}

/** What the frame around a form needs to know of it. */
export interface Submission {
  submit: (event: SyntheticEvent) => void
  isDirty: boolean
  isSaving: boolean
  error: Error | null
}

/** A form that saves to the server. A refusal keeps what was typed, and marks the fields that it names. */
const useEditor = <Typed extends FieldValues, Value extends FieldValues, Saved>(
  { schema, defaultValues, save, savedText, onSaved }: EditorOptions<Typed, Value, Saved>,
): UseFormReturn<Typed, unknown, Value> & { submission: Submission } => {
  const locale = useLocale()
  const toast = useToast()
  const form = useForm<Typed, unknown, Value>({
    defaultValues: defaultValues as DefaultValues<Typed>,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, locale) }),
  })

  const markFields = (error: Error) => {
    if (!(error instanceof ApiError)) {
      return
    }
    for (const field of Object.keys(error.fields ?? {}).filter((name) => name in defaultValues)) {
      const refused = field === 'currentPassword' ? 'PASSWORD_WRONG' : 'FIELD_REFUSED'
      form.setError(field as Path<Typed>, { message: locale.t(error.code === 'alreadyExists' ? 'FIELD_TAKEN' : refused) })
    }
  }

  const saving = useMutation({
    mutationFn: save,
    // The list is reloaded before the form closes, so that the next edit starts from the new revision.
    onSuccess: async (saved) => {
      await refreshWork()
      if (savedText) {
        toast.success(locale.t(savedText))
      }
      onSaved?.(saved)
    },
    onError: (error) => {
      markFields(error)
      void refreshWork()
    },
    gcTime: 0,
  })

  const submit = (event: SyntheticEvent) => {
    // React bubbles a dialog's submit to a form that it was opened from.
    event.stopPropagation()
    void form.handleSubmit((value) => saving.isPending || saving.mutate(value))(event)
  }

  return { ...form, submission: { submit, isDirty: form.formState.isDirty, isSaving: saving.isPending, error: saving.error } }
}

export default useEditor
