import type { DocumentKind, ProposalStatus } from '@credit/types'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

/** Every route and its params. Params hold ids only: never a name or anything else that was typed. */
export interface RouteParams {
  Home: undefined
  CompanyPicker: undefined
  Profile: undefined
  PasswordChange: undefined
  History: { status?: ProposalStatus } | undefined
  /** `useStartSimulation` opens it filled in. */
  SimulationForm: { prefillId: string } | undefined
  Comparison: { quoteId: string }
  Budget: { quoteId: string }
  TermGrid: { quoteId: string }
  SimulationDetail: { id: string }
  ProposalDetail: { id: string }
  ProposalForm: { id: string }
  ProposalReview: { id: string }
  Camera: { proposalId: string, kind: DocumentKind }
  Document: { proposalId: string, id: string }
  /** `PdfButton` opens it. */
  PdfPreview: undefined
}

export type RouteName = keyof RouteParams

/** The navigator asks for a type that it can index, which an interface is not. */
export type Routes = Pick<RouteParams, RouteName>

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
