import type { BudgetAnswer, BudgetFit } from '@credit/engine'
import type { Deal } from '@credit/types'
import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/ui/Card'
import Divider from '@/components/ui/Divider'
import Icon from '@/components/ui/Icon'
import Text from '@/components/ui/Text'
import Touchable from '@/components/ui/Touchable'
import { SPACE } from '@/config/theme'
import type { DealAnswer } from '@/hooks/simulation/useDealTool'
import { useLocale } from '@/hooks/useLocale'

interface BudgetAnswersProps {
  deal: Deal
  answers: BudgetAnswer[]
  way: 'shortestTerm' | 'smallestDownPayment'
  onApply: (answer: DealAnswer) => void
}

/** One way of meeting a budget: the financiers that fit, best first, and then those that do not. */
const BudgetAnswers = ({ deal, answers, way, onApply }: BudgetAnswersProps) => {
  const { t, money, shortMoney } = useLocale()
  const byTerm = way === 'shortestTerm'
  const title = t(byTerm ? 'BUDGET_BY_TERM' : 'BUDGET_BY_DOWN_PAYMENT')
  const fits = answers
    .flatMap(({ financierId, financierName, [way]: fit }) => fit ? [{ financierId, financierName, ...fit }] : [])
    .sort((a, b) => a.termMonths - b.termMonths || a.downPayment - b.downPayment || a.monthlyPayment - b.monthlyPayment)
  const misses = answers.filter((answer) => !answer[way]).map((answer) => answer.financierName)

  const headline = ({ termMonths, downPayment }: BudgetFit) => {
    if (byTerm) {
      return t('MONTHS', { count: termMonths })
    }
    return downPayment > 0 ? t('BUDGET_DOWN', { amount: shortMoney(downPayment) }) : t('BUDGET_NO_DOWN')
  }

  return (
    <Card role="group" aria-label={title} testID={way} style={styles.card}>
      <View>
        <Text variant="title" role="heading" aria-level={2}>{title}</Text>
        <Text variant="label" color="muted">
          {byTerm
            ? t('BUDGET_BY_TERM_DETAIL', { downPayment: shortMoney(deal.downPayment) })
            : t('BUDGET_BY_DOWN_PAYMENT_DETAIL', { term: t('MONTHS', { count: deal.termMonths }) })}
        </Text>
      </View>
      {fits.map((fit) => (
        <Fragment key={fit.financierId}>
          <Divider />
          <Touchable onPress={() => onApply(fit)} style={styles.row}>
            <View style={styles.texts}>
              <View style={styles.line}>
                <Text variant="strong" color="brandText">{headline(fit)}</Text>
                <Text variant="strong" tabular>{`${money(fit.monthlyPayment)}${t('OFFER_PER_MONTH')}`}</Text>
              </View>
              <View style={styles.line}>
                <Text variant="label" color="muted">{fit.financierName}</Text>
                <Text variant="label" color="muted">{t('BUDGET_TOTAL', { amount: money(fit.totalDue) })}</Text>
              </View>
            </View>
            <Icon name="chevron-right" />
          </Touchable>
        </Fragment>
      ))}
      {misses.length > 0 && (
        <>
          <Divider />
          <Text variant="label" color="muted">{t('BUDGET_NO_FIT', { names: misses.join(', ') })}</Text>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginRight: -SPACE.sm },
  texts: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
})

export default BudgetAnswers
