import { allowsBalloon, checkDeal, compareOffers } from '@credit/engine'
import { parseMoney } from '@credit/rules'
import type { Deal, IneligibleOffer, RateTable } from '@credit/types'
import TextField from '@mui/material/TextField'
import { useState } from 'react'
import Columns from '@/components/ui/Columns'
import Facts from '@/components/ui/Facts'
import Note from '@/components/ui/Note'
import Section from '@/components/ui/Section'
import { useLocale } from '@/context/LocaleProvider'

const LABELS = { price: 'PRICE', downPayment: 'DOWN_PAYMENT', termMonths: 'TERM', balloon: 'BALLOON' } as const
type SampleField = keyof typeof LABELS

const readNumber = (text: string) => {
  const parsed = parseMoney(text.trim() || '0')
  return parsed.ok ? parsed.value : Number.NaN
}

/** What a seller would be offered on the table's first day, if it were the financier's only one. */
const offerOn = (table: RateTable, deal: Deal) =>
  compareOffers(deal, { financiers: [{ id: table.financierId, name: '', active: true }], rateTables: [table], addOns: [] }, { on: table.validFrom })[0]

interface SampleOfferProps {
  /** Undefined while the form cannot be read. */
  table?: RateTable
}

const SampleOffer = ({ table }: SampleOfferProps) => {
  const { t, money, amount, percent } = useLocale()
  const [edits, setEdits] = useState<Partial<Record<SampleField, string>>>({})

  if (!table) {
    return <Section title={t('SAMPLE')}><Note>{t('SAMPLE_WAITING')}</Note></Section>
  }

  const usualTerm = Math.min(Math.max(60, table.minTermMonths), table.maxTermMonths)
  const typed = { price: amount(20_000), downPayment: amount(4000), termMonths: String(usualTerm), balloon: '0', ...edits }
  const hasBalloon = allowsBalloon(table.productType)
  const deal: Deal = {
    price: readNumber(typed.price),
    downPayment: readNumber(typed.downPayment),
    termMonths: readNumber(typed.termMonths),
    balloon: hasBalloon ? readNumber(typed.balloon) : 0,
    productType: table.productType,
    customerType: table.customerType === 'any' ? 'private' : table.customerType,
  }
  const problems = checkDeal(deal)
  const offer = Object.keys(problems).length === 0 ? offerOn(table, deal) : undefined
  const refusal = ({ reason, reasonLimit }: IneligibleOffer) => t(`SAMPLE_REFUSED.${reason}`, { limit: amount(reasonLimit ?? 0) })

  const field = (name: SampleField) => (
    <TextField
      size="small"
      label={t(LABELS[name])}
      value={typed[name]}
      error={name in problems}
      helperText={problems[name] && t(`SAMPLE_PROBLEM.${problems[name].problem}`, { limit: amount(problems[name].limit) })}
      onChange={({ target }) => setEdits({ ...edits, [name]: target.value })}
      // Enter here must not publish the table.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
    />
  )

  return (
    <Section title={t('SAMPLE')}>
      <Columns least={320}>
        <Columns least={150}>
          {field('price')}
          {field('downPayment')}
          {field('termMonths')}
          {hasBalloon && field('balloon')}
        </Columns>
        <div aria-live="polite">
          {offer?.eligible && (
            <Facts facts={[
              [t('MONTHLY_PAYMENT'), <strong key="payment">{money(offer.monthlyPayment)}</strong>],
              ['TAEG', percent(offer.taegPercent, 1)],
              [t('FINANCED_AMOUNT'), money(offer.financedAmount)],
              [t('TOTAL_DUE'), money(offer.totalDue)],
            ]}
            />
          )}
          {offer?.eligible === false && <Note>{refusal(offer)}</Note>}
        </div>
      </Columns>
    </Section>
  )
}

export default SampleOffer
