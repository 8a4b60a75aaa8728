import { MAX_NOTES_LENGTH } from '@credit/types'
import type { ReactNode } from 'react'
import Accordion from '@/components/ui/Accordion'
import Input from '@/components/ui/Input'
import { useLocale } from '@/hooks/useLocale'

interface NotesPanelProps {
  notes: string | null | undefined
  onChange: (notes: string) => void
  children?: ReactNode
}

/** The seller's notes, folded away since the customer is often watching. */
const NotesPanel = ({ notes, onChange, children }: NotesPanelProps) => {
  const { t } = useLocale()

  return (
    <Accordion title={t('COMPARISON_NOTES')}>
      <Input label={t('COMPARISON_NOTES_FIELD')} hint={t('COMPARISON_SELLER_ONLY')} multiline maxLength={MAX_NOTES_LENGTH} value={notes ?? ''} onChangeText={onChange} />
      {children}
    </Accordion>
  )
}

export default NotesPanel
