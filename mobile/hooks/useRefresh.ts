import { useState } from 'react'

/** The props of a pull to refresh. Its spinner shows for the seller's own pull, and not for a refresh in the background. */
export const useRefresh = (refresh: () => Promise<unknown>) => {
  const [refreshing, setRefreshing] = useState(false)

  const onRefresh = () => {
    setRefreshing(true)
    void refresh().finally(() => setRefreshing(false))
  }

  return { refreshing, onRefresh }
}
