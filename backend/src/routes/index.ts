import authRoutes from './authRoutes'
import accessRoutes from './backOffice/accessRoutes'
import accountRoutes from './backOffice/accountRoutes'
import catalogueRoutes from './backOffice/catalogueRoutes'
import managedCompanyRoutes from './backOffice/companyRoutes'
import deskRoutes from './backOffice/deskRoutes'
import privacyRoutes from './backOffice/privacyRoutes'
import companyRoutes from './companyRoutes'
import documentRoutes from './documentRoutes'
import healthRoutes from './healthRoutes'
import historyRoutes from './historyRoutes'
import proposalRoutes from './proposalRoutes'
import type { Route } from './route'
import simulationRoutes from './simulationRoutes'

/** Every route of the API. Nothing else is served but the two web builds. */
export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...simulationRoutes,
  ...proposalRoutes,
  ...documentRoutes,
  ...historyRoutes,
  ...accessRoutes,
  ...accountRoutes,
  ...managedCompanyRoutes,
  ...catalogueRoutes,
  ...deskRoutes,
  ...privacyRoutes,
]
