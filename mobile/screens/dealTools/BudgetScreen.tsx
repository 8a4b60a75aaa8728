import { searchBudget } from '@credit/engine'
import { parseMoney } from '@credit/rules'
import { useForm, useWatch } from 'react-hook-form'
import BudgetAnswers from '@/components/dealTools/BudgetAnswers'
import RatesBanner from '@/components/offline/RatesBanner'
import Card from '@/components/ui/Card'
import EmptyState from '@/components/ui/EmptyState'
import MoneyField from '@/components/ui/MoneyField'
import Screen from '@/components/ui/Screen'
import Text from '@/components/ui/Text'
import { useDealTool } from '@/hooks/simulation/useDealTool'
import { useLocale } from '@/hooks/useLocale'
import { TYPED_PROBLEM_KEYS } from '@/lang/labels'
import { recallBudget, rememberBudget } from '@/services/simulation/lastBudget'
import type { ScreenProps } from '@/utils/routes'
import { ERROR_DELAY_MS } from '@/utils/simulationForm'

const validate = (text: string) => {
  const budget = parseMoney(text)
  return budget.ok || budget.problem === 'empty' || TYPED_PROBLEM_KEYS[budget.problem]
}

const BudgetScreen = ({ route: { params: { quoteId } } }: ScreenProps<'Budget'>) => {
  const { t, money, shortMoney } = useLocale()
  const tool = useDealTool(quoteId)
  const { control, formState } = useForm({ defaultValues: { budget: recallBudget(quoteId) }, mode: 'onChange', delayError: ERROR_DELAY_MS })
  const budget = parseMoney(useWatch({ control, name: 'budget' }))

  if (!tool) {
    return null
  }
  const { deal, book, options, apply } = tool
  const answers = budget.ok ? searchBudget(deal, book, { ...options, budget: budget.value }) : []
  const hasFit = answers.some((answer) => answer.shortestTerm ?? answer.smallestDownPayment)

  return (
    <Screen title={t('BUDGET')} testID="budget">
      <RatesBanner />
      <Card>
        <MoneyField
          control={control}
          name="budget"
          rules={{ validate }}
          label={t('BUDGET_FIELD')}
          hint={t('BUDGET_HINT')}
          autoFocus={!formState.defaultValues?.budget}
          returnKeyType="done"
          onChangeText={(text: string) => rememberBudget(quoteId, text)}
        />
        {deal.balloon > 0 && <Text variant="label">{t('OFFER_FINAL_PAYMENT', { amount: money(deal.balloon) })}</Text>}
      </Card>
      {!budget.ok && <EmptyState icon="savings" title={t('BUDGET_EMPTY_TITLE')} text={t('BUDGET_EMPTY_TEXT')} />}
      {budget.ok && !hasFit && <EmptyState icon="search-off" title={t('BUDGET_NONE_TITLE', { budget: shortMoney(budget.value) })} text={t('BUDGET_NONE_TEXT')} />}
      {hasFit && (
        <>
          <BudgetAnswers deal={deal} answers={answers} way="shortestTerm" onApply={apply} />
          <BudgetAnswers deal={deal} answers={answers} way="smallestDownPayment" onApply={apply} />
        </>
      )}
    </Screen>
  )
}

export default BudgetScreen
