import CameraScreen from '@/screens/proposal/CameraScreen'
import DocumentScreen from '@/screens/proposal/DocumentScreen'
import ProposalDetailScreen from '@/screens/proposal/ProposalDetailScreen'
import ProposalFormScreen from '@/screens/proposal/ProposalFormScreen'
import ProposalReviewScreen from '@/screens/proposal/ProposalReviewScreen'
import type { Screens } from '@/utils/routes'

export default {
  ProposalForm: { component: ProposalFormScreen },
  ProposalReview: { component: ProposalReviewScreen },
  ProposalDetail: { component: ProposalDetailScreen },
  Camera: { component: CameraScreen },
  Document: { component: DocumentScreen },
} satisfies Screens
