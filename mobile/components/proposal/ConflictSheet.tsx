import type { Proposal } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/ui/Button'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import type { Locale } from '@/lang/i18n'
import { customerFields } from '@/lang/proposalLabels'
import { canKeepMine, resolveConflict } from '@/services/proposals/draftEdits'
import type { Draft } from '@/services/proposals/draftStore'
import { showCustomerField } from '@/utils/customerForm'

const describe = ({ offer, deal, customer }: Proposal, fields: ReturnType<typeof customerFields>, locale: Locale): Record<string, string> => ({
  [locale.t('PROPOSAL_OFFER')]: `${offer.financierName}, ${locale.money(offer.monthlyPayment)} × ${deal.termMonths}`,
  [locale.t('CONSENT_TITLE')]: locale.t(customer.consent ? 'CONSENT_GIVEN' : 'CONSENT_NOT_GIVEN'),
  ...Object.fromEntries(fields.map(([field, key]) => [locale.t(key), showCustomerField(customer, field, locale)])),
})

interface ConflictSheetProps {
  draft: Draft
  mine: Proposal
  theirs: Proposal
  onClose: () => void
}

/** Shows each field as either choice would leave it. */
const ConflictSheet = ({ draft, mine, theirs, onClose }: ConflictSheetProps) => {
  const locale = useLocale()
  const { t } = locale
  const fields = customerFields(mine.deal.customerType)
  const [before, here, there] = [describe(draft.base, fields, locale), describe(mine, fields, locale), describe(theirs, fields, locale)]
  const contested = Object.keys(here).filter((label) => here[label] !== before[label] && here[label] !== there[label])
  const alsoChanged = Object.keys(here).filter((label) => here[label] === before[label] && there[label] !== before[label])
  const keepable = canKeepMine(draft)

  const footer = (
    <>
      {keepable && <Button label={t('CONFLICT_KEEP_MINE')} onPress={() => resolveConflict(mine.id, 'mine')} />}
      <Button variant="secondary" label={t('CONFLICT_KEEP_THEIRS')} onPress={() => resolveConflict(mine.id, 'theirs')} />
    </>
  )

  return (
    <Sheet visible title={t('CONFLICT_TITLE')} onClose={onClose} footer={footer}>
      <Text color="muted">{t(keepable ? 'CONFLICT_TEXT' : 'CONFLICT_CONSENT_GONE')}</Text>
      {keepable && contested.map((label) => (
        <View key={label}>
          <Text variant="strong">{label}</Text>
          <View style={styles.sides}>
            {([['CONFLICT_MINE', here], ['CONFLICT_THEIRS', there]] as const).map(([side, values]) => (
              <View key={side} accessible style={styles.side}>
                <Text variant="caption" color="muted">{t(side)}</Text>
                <Text>{values[label]}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
      {keepable && alsoChanged.length > 0 && <Text variant="label" color="muted">{t('CONFLICT_ALSO_CHANGED', { fields: alsoChanged.join(', ') })}</Text>}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACE.md },
  side: { flex: 1 },
})

export default ConflictSheet
