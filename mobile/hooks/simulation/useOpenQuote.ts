import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useQuote } from './useQuote'

/** The quote of a screen that is nothing without it. A browser's Forward button can lead there after it was closed. */
export const useOpenQuote = (quoteId: string) => {
  const navigation = useNavigation()
  const quote = useQuote(quoteId)
  const isClosed = quote === undefined

  useEffect(() => {
    if (isClosed && navigation.isFocused()) {
      navigation.goBack()
    }
  }, [isClosed, navigation])

  return quote
}
