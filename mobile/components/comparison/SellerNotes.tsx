import { memo } from 'react'
import { changeQuote, useQuotes } from '@/services/simulation/quotes'
import NotesPanel from './NotesPanel'

interface SellerNotesProps {
  quoteId: string
}

const SellerNotes = ({ quoteId }: SellerNotesProps) => {
  const notes = useQuotes(({ [quoteId]: quote }) => quote?.input.sellerNotes)

  return <NotesPanel notes={notes} onChange={(sellerNotes) => changeQuote(quoteId, { sellerNotes })} />
}

export default memo(SellerNotes)
