import Button from '@mui/material/Button'
import Stack from '@mui/material/Stack'
import type { PropsWithChildren } from 'react'
import Failure from '@/components/ui/Failure'
import type { Submission } from '@/hooks/useEditor'

interface FormProps extends PropsWithChildren {
  submission: Submission
  submitLabel: string
}

/** A form on a page of its own. */
const Form = ({ submission, submitLabel, children }: FormProps) => (
  <Stack component="form" noValidate spacing={2} useFlexGap onSubmit={submission.submit} sx={styles.form}>
    {children}
    <Failure error={submission.error} />
    <Button type="submit" variant="contained" loading={submission.isSaving} sx={styles.button}>{submitLabel}</Button>
  </Stack>
)

const styles = {
  form: { maxWidth: 760 },
  button: { alignSelf: 'flex-end', minWidth: 140 },
}

export default Form
