import { MAX_NOTES_LENGTH } from '@credit/types'
import { memo } from 'react'
import Accordion from '@/components/ui/Accordion'
import Input from '@/components/ui/Input'
import { useLocale } from '@/hooks/useLocale'
import { changeQuote, useQuotes } from '@/services/simulation/quotes'

interface SellerNotesProps {
  quoteId: string
}

const SellerNotes = ({ quoteId }: SellerNotesProps) => {
  const { t } = useLocale()
  const notes = useQuotes(({ [quoteId]: quote }) => quote?.input.sellerNotes)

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
