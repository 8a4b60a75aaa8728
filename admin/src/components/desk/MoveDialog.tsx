import { statusMoveSchema, type DeskMove } from '@credit/types/back-office'
import Typography from '@mui/material/Typography'
import Field from '@/components/form/Field'
import FormDialog from '@/components/form/FormDialog'
import { useLocale } from '@/context/LocaleProvider'
import useEditor from '@/hooks/useEditor'

const schema = statusMoveSchema.pick({ note: true })

interface MoveDialogProps {
  move: DeskMove
  onSend: (note: string) => Promise<void>
  onClose: () => void
}

const MoveDialog = ({ move, onSend, onClose }: MoveDialogProps) => {
  const { t } = useLocale()
  const { control, submission } = useEditor({
    schema,
    defaultValues: { note: '' },
    save: ({ note }) => onSend(note),
    savedText: 'MOVE_DONE',
    onSaved: onClose,
  })
  const label = t(`MOVE.${move}`)

  return (
    <FormDialog title={label} submitLabel={label} destructive={move === 'rejected'} submission={submission} onClose={onClose}>
      <Typography>{t(move === 'underReview' ? 'MOVE_REVIEW_MESSAGE' : 'MOVE_FINAL_MESSAGE')}</Typography>
      <Field control={control} name="note" label={t('MOVE_NOTE')} hint={t('MOVE_NOTE_HINT')} multiline minRows={3} autoFocus />
    </FormDialog>
  )
}

export default MoveDialog
