import { useCallback, useDeferredValue } from 'react'
import Comparison from '@/components/comparison/Comparison'
import { useOpenQuote } from '@/hooks/simulation/useOpenQuote'
import type { ScreenProps } from '@/utils/routes'

const ComparisonScreen = ({ navigation, route }: ScreenProps<'Comparison'>) => {
  // A keystroke redraws its field and the offers at once, and the rest of the screen straight after.
  const quote = useDeferredValue(useOpenQuote(route.params.quoteId))
  const goHome = useCallback(() => navigation.popToTop(), [navigation])

  return quote && <Comparison quote={quote} onHome={goHome} />
}

export default ComparisonScreen
