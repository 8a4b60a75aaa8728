import { useState } from 'react'
import Sheet from '@/components/ui/Sheet'
import Breakdown, { type BreakdownProps } from './Breakdown'
import BreakdownLink from './BreakdownLink'

/** A link for an offer's card, which opens its breakdown and schedule in a sheet. */
const BreakdownButton = ({ deal, offer }: BreakdownProps) => {
  const [isOpen, setOpen] = useState(false)

  return (
    <>
      <BreakdownLink onOpen={setOpen} />
      {isOpen && (
        <Sheet visible title={offer.financierName} onClose={() => setOpen(false)}>
          <Breakdown deal={deal} offer={offer} />
        </Sheet>
      )}
    </>
  )
}

export default BreakdownButton
