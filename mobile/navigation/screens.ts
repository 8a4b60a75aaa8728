import type { ComponentType } from 'react'
import CompanyPickerScreen from '@/screens/CompanyPickerScreen'
import ComparisonScreen from '@/screens/ComparisonScreen'
import BudgetScreen from '@/screens/dealTools/BudgetScreen'
import TermGridScreen from '@/screens/dealTools/TermGridScreen'
import HistoryScreen from '@/screens/HistoryScreen'
import HomeScreen from '@/screens/HomeScreen'
import PdfPreviewScreen from '@/screens/PdfPreviewScreen'
import ProfileScreen from '@/screens/ProfileScreen'
import CameraScreen from '@/screens/proposal/CameraScreen'
import DocumentScreen from '@/screens/proposal/DocumentScreen'
import ProposalDetailScreen from '@/screens/proposal/ProposalDetailScreen'
import ProposalFormScreen from '@/screens/proposal/ProposalFormScreen'
import ProposalReviewScreen from '@/screens/proposal/ProposalReviewScreen'
import PasswordChangeScreen from '@/screens/session/PasswordChangeScreen'
import SimulationDetailScreen from '@/screens/SimulationDetailScreen'
import SimulationFormScreen from '@/screens/SimulationFormScreen'
import type { RouteName, ScreenProps } from '@/utils/routes'

export const SCREENS: { [Name in RouteName]: ComponentType<ScreenProps<Name>> } = {
  Home: HomeScreen,
  History: HistoryScreen,
  SimulationDetail: SimulationDetailScreen,
  CompanyPicker: CompanyPickerScreen,
  SimulationForm: SimulationFormScreen,
  Comparison: ComparisonScreen,
  Budget: BudgetScreen,
  TermGrid: TermGridScreen,
  ProposalForm: ProposalFormScreen,
  ProposalReview: ProposalReviewScreen,
  ProposalDetail: ProposalDetailScreen,
  Camera: CameraScreen,
  Document: DocumentScreen,
  PdfPreview: PdfPreviewScreen,
  Profile: ProfileScreen,
  PasswordChange: PasswordChangeScreen,
}
