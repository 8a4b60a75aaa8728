import { MAX_NOTES_LENGTH } from '@credit/types'
import { memo } from 'react'
import Accordion from '@/components/ui/Accordion'
import Input from '@/components/ui/Input'
import { useLocale } from '@/hooks/useLocale'
import { changeQuote } from '@/services/simulation/quotes'

interface SellerNotesProps {
  quoteId: string
  notes: string | null
}

const SellerNotes = ({ quoteId, notes }: SellerNotesProps) => {
  const { t } = useLocale()

  return (
    <Accordion title={t('COMPARISON_NOTES')}>
      <Input
        label={t('COMPARISON_NOTES_FIELD')}
        hint={t('COMPARISON_SELLER_ONLY')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        value={notes ?? ''}
        onChangeText={(sellerNotes: string) => changeQuote(quoteId, { sellerNotes })}
      />
    </Accordion>
  )
}

export default memo(SellerNotes)
