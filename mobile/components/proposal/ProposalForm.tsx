import type { ObstaclePath } from '@credit/rules'
import type { Proposal } from '@credit/types'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'
import DocumentChecklist from '@/components/documents/DocumentChecklist'
import Banner from '@/components/ui/Banner'
import Button from '@/components/ui/Button'
import Screen from '@/components/ui/Screen'
import { SPACE } from '@/config/theme'
import { useAnchors } from '@/hooks/proposal/useAnchors'
import { useCustomerForm } from '@/hooks/proposal/useCustomerForm'
import { useDraftLeaveGuard } from '@/hooks/proposal/useDraftLeaveGuard'
import { useObstacles } from '@/hooks/proposal/useObstacles'
import { useProposalNavigation } from '@/hooks/proposal/useProposalNavigation'
import { useLocale } from '@/hooks/useLocale'
import { useOnline } from '@/hooks/useOnline'
import { saveDraft } from '@/services/proposals/autosave'
import { draftOf, useDraftStore } from '@/services/proposals/draftStore'
import { toast } from '@/services/toast'
import { findUnreadableFields } from '@/utils/customerForm'
import ConsentFields from './ConsentFields'
import CustomerFields from './CustomerFields'
import DraftNotice from './DraftNotice'
import FormSection from './FormSection'
import ObstacleSummary from './ObstacleSummary'
import OfferStrip from './OfferStrip'
import SaveStatus from './SaveStatus'

interface ProposalFormProps {
  proposal: Proposal
}

const ProposalForm = ({ proposal }: ProposalFormProps) => {
  const { id, customer: { consent } } = proposal
  const { t } = useLocale()
  const navigation = useNavigation()
  const { showDetail } = useProposalNavigation()
  const online = useOnline()
  const form = useCustomerForm(proposal)
  const anchors = useAnchors()
  const obstacles = useObstacles(proposal)
  const paths = Object.keys(obstacles) as ObstaclePath[]
  const [attempted, setAttempted] = useState(false)
  const hasChanges = useDraftStore((drafts) => Boolean(drafts[id]?.changes.length))
  const unreadable = useWatch({ control: form.control, compute: findUnreadableFields })
  const hasUnreadable = unreadable.length > 0
  useDraftLeaveGuard(id, hasUnreadable)

  const submit = async () => {
    Keyboard.dismiss()
    void saveDraft(id)
    setAttempted(true)
    await form.handleSubmit(() => {})()
    if (paths[0]) {
      anchors.scrollTo(paths[0])
    } else if (online) {
      setAttempted(false)
      navigation.navigate('ProposalReview', { id })
    }
  }

  const saving = useMutation({
    mutationFn: () => saveDraft(id),
    onSuccess: () => {
      if (!draftOf(id)?.changes.length) {
        toast(t('PROPOSAL_DRAFT_SAVED'))
        showDetail(id)
      }
    },
  })

  const save = async () => {
    if (unreadable[0]) {
      Keyboard.dismiss()
      void saveDraft(id)
      // Marked as touched, so that each error clears as it is cured.
      unreadable.forEach((field) => form.setValue(field, form.getValues(field), { shouldTouch: true }))
      await form.trigger(unreadable)
      anchors.scrollTo(`customer.${unreadable[0]}`)
    } else {
      saving.mutate()
    }
  }

  const footer = (
    <>
      {attempted && !online && <Banner tone="danger" icon="cloud-off" title={t('PROPOSAL_SUBMIT_OFFLINE')} text={t('PROPOSAL_KEEP_OPEN_SHORT')} />}
      {attempted && online && <ObstacleSummary proposal={proposal} obstacles={obstacles} />}
      {!attempted && saving.isSuccess && hasChanges && !online && <Banner tone="warning" title={t('PROPOSAL_SAVE_FAILED')} text={t('ERROR_NETWORK')} />}
      <View style={styles.actions}>
        <Button variant="secondary" label={t('PROPOSAL_SAVE_DRAFT')} disabled={!consent && hasChanges} loading={saving.isPending} onPress={save} style={styles.action} />
        <Button label={t('PROPOSAL_SUBMIT')} onPress={submit} style={styles.action} />
      </View>
    </>
  )

  const banner = (
    <>
      <OfferStrip proposal={proposal} />
      {/* The footer says it already, and a small phone has room for only one. */}
      {(online || !attempted) && <DraftNotice proposal={proposal} />}
    </>
  )
  const isComplete = (section: string) => !paths.some((path) => path.startsWith(section))

  return (
    <Screen testID="proposal-form" title={t('PROPOSAL_TITLE')} actions={<SaveStatus id={id} hasUnreadable={hasUnreadable} />} banner={banner} footer={footer} scrollRef={anchors.attachScroll}>
      <View ref={anchors.at('top')} collapsable={false} style={styles.sections}>
        <View ref={anchors.at('customer.consent')}>
          <FormSection step={1} title={t('CONSENT_TITLE')} complete={consent}>
            <ConsentFields proposal={proposal} showObstacle={attempted} onChange={() => setAttempted(false)} />
          </FormSection>
        </View>
        <FormSection step={2} title={t('CUSTOMER_TITLE')} complete={isComplete('customer')} locked={!consent}>
          <CustomerFields proposal={proposal} form={form} anchors={anchors} />
        </FormSection>
        <FormSection step={3} title={t('DOCUMENTS_TITLE')} complete={isComplete('documents')} locked={!consent}>
          <DocumentChecklist proposal={proposal} showObstacles={attempted} anchors={anchors} />
        </FormSection>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.md },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
})

export default ProposalForm
