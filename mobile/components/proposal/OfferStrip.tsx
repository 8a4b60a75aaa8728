import type { Proposal } from '@credit/types'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import IconButton from '@/components/ui/IconButton'
import Text from '@/components/ui/Text'
import { SPACE } from '@/config/theme'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useLocale } from '@/hooks/useLocale'

const MAX_FONT_SCALE = 1.3

interface OfferStripProps {
  proposal: Proposal
}

/** The offer in two lines, small enough to stay in view above the keyboard. */
const OfferStrip = ({ proposal }: OfferStripProps) => {
  const { t, money } = useLocale()
  const { chooseOffer } = useProposalNavigation()
  const { offer, deal, vehicleDescription } = proposal

  return (
    <Card testID="offer-strip" style={styles.strip}>
      <View accessible style={styles.texts}>
        <Text variant="label" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          <Text variant="heading" color="brandText" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>{money(offer.monthlyPayment)}</Text>
          {` × ${t('MONTHS', { count: deal.termMonths })}`}
        </Text>
        {deal.balloon > 0 && <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>{t('OFFER_FINAL_PAYMENT', { amount: money(deal.balloon) })}</Text>}
        <Text variant="label" color="muted" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>{offer.financierName} · {vehicleDescription}</Text>
      </View>
      <IconButton icon="edit" label={t('PROPOSAL_CHANGE_OFFER')} onPress={() => chooseOffer(proposal)} />
    </Card>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: SPACE.xs, paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
  texts: { flex: 1 },
})

export default OfferStrip
