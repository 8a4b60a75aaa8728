import ProposalLoader from '@/components/proposal/ProposalLoader'
import DocumentCamera from '@/components/documents/DocumentCamera'
import { useLocale } from '@/hooks/useLocale'
import { documentKeys } from '@/lang/proposalLabels'
import type { ScreenProps } from '@/utils/routes'

const CameraScreen = ({ route: { params } }: ScreenProps<'Camera'>) => {
  const { t } = useLocale()
  return (
    <ProposalLoader id={params.proposalId}>
      {(proposal) => <DocumentCamera {...params} title={t(documentKeys(proposal)[params.kind])} />}
    </ProposalLoader>
  )
}

export default CameraScreen
