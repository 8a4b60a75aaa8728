import { focusManager, useQueries, useQuery } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import LoadingState from '@/components/ui/LoadingState'
import Screen from '@/components/ui/Screen'
import useUser from '@/hooks/session/useUser'
import { useCompanies } from '@/hooks/useCompanies'
import { useLocale } from '@/hooks/useLocale'
import { privacyNoticeQuery, rateBookQuery } from '@/services/companies'
import { onReconnect } from '@/services/connectivity'
import { openOutbox, sendUnsent } from '@/services/offline/outbox'
import { openPersistedCache } from '@/services/offline/persistedCache'
import { retryFailedReads, useServerSilent } from '@/services/queryClient'

/** For failures that no change of network will announce the end of. */
const RETRY_MS = 15_000

/** Keeps every company's rate book and the privacy notice at hand for use offline, and sends the queue at each chance. */
const Synchronizer = () => {
  const { data: companies = [] } = useCompanies()
  const silent = useServerSilent()
  const userId = useUser().id
  useQueries({ queries: companies.map(({ id }) => rateBookQuery(id)) })
  useQuery(privacyNoticeQuery)

  useEffect(() => {
    if (!silent) {
      void sendUnsent()
    }
  }, [silent])

  useEffect(() => {
    // The device may have failed to give the queue at launch.
    const send = () => Promise.allSettled([openOutbox(userId)]).then(sendUnsent)
    const timer = setInterval(() => {
      retryFailedReads()
      void send()
    }, RETRY_MS)
    const stops = [() => clearInterval(timer), onReconnect(send), focusManager.subscribe((focused) => focused && send())]
    return () => stops.forEach((stop) => stop())
  }, [userId])

  return null
}

interface OfflineGateProps {
  children: ReactNode
}

/** Shows its children once the seller's cache and unsent work have been read from the device. */
const OfflineGate = ({ children }: OfflineGateProps) => {
  const { t } = useLocale()
  const userId = useUser().id
  const [readyFor, setReadyFor] = useState<string>()

  useEffect(() => {
    // With storage that cannot be read, the app still works online.
    void Promise.allSettled([openPersistedCache(userId), openOutbox(userId)]).then(() => setReadyFor(userId))
  }, [userId])

  if (readyFor !== userId) {
    return <Screen title={t('APP_NAME')}><LoadingState /></Screen>
  }
  return (
    <>
      <Synchronizer />
      {children}
    </>
  )
}

export default OfflineGate
