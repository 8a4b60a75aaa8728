import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useQuote } from './useQuote'

/** The quote of a screen that is nothing without it. A browser's Forward button can lead there after it was closed. */
export const useOpenQuote = (quoteId: string) => {
  const navigation = useNavigation()
  const quote = useQuote(quoteId)
  const isClosed = quote === undefined

  useFocusEffect(useCallback(() => {
    if (isClosed) {
      navigation.goBack()
    }
  }, [isClosed, navigation]))

  return quote
}
