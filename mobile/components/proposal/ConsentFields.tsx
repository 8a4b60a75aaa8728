import type { Proposal } from '@credit/types'
import { useState } from 'react'
import { View } from 'react-native'
import Banner from '@/components/ui/Banner'
import FieldMessage from '@/components/ui/FieldMessage'
import ListRow from '@/components/ui/ListRow'
import SwitchRow from '@/components/ui/SwitchRow'
import { useDraft } from '@/hooks/proposal/useProposal'
import { useConfirm } from '@/hooks/useConfirm'
import { useLocale } from '@/hooks/useLocale'
import { giveConsent, withdrawConsent } from '@/services/proposals/draftEdits'
import { awaitsConsent } from '@/services/proposals/draftStore'
import PrivacyNoticeSheet from './PrivacyNoticeSheet'

interface ConsentFieldsProps {
  proposal: Proposal
  showObstacle: boolean
  onChange: () => void
}

const ConsentFields = ({ proposal: { id, customer, offer }, showObstacle, onChange }: ConsentFieldsProps) => {
  const { t } = useLocale()
  const confirm = useConfirm()
  const draft = useDraft(id)
  const [reading, setReading] = useState(false)

  const change = async (consent: boolean) => {
    if (consent) {
      onChange()
      giveConsent(id)
    } else if (await confirm({ title: t('CONSENT_WITHDRAW_TITLE'), message: t('CONSENT_WITHDRAW_MESSAGE'), confirmLabel: t('CONSENT_WITHDRAW'), destructive: true })) {
      onChange()
      withdrawConsent(id)
    }
  }

  return (
    <>
      {draft && awaitsConsent(draft) && <Banner tone="info" text={t('CONSENT_FOR_DUPLICATE')} />}
      <View>
        <ListRow icon="privacy-tip" title={t('NOTICE_READ')} onPress={() => setReading(true)} />
        <SwitchRow label={t('CONSENT_LABEL')} detail={t('CONSENT_DETAIL')} value={customer.consent} onChange={change} />
        <FieldMessage error={showObstacle && !customer.consent ? t('OBSTACLE_CONSENT') : undefined} />
      </View>
      <PrivacyNoticeSheet visible={reading} financier={offer.financierName} onClose={() => setReading(false)} />
    </>
  )
}

export default ConsentFields
