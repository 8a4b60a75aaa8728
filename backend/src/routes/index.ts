import authRoutes from './authRoutes'
import accessRoutes from './backOffice/accessRoutes'
import accountRoutes from './backOffice/accountRoutes'
import catalogueRoutes from './backOffice/catalogueRoutes'
import managedCompanyRoutes from './backOffice/companyRoutes'
import companyRoutes from './companyRoutes'
import healthRoutes from './healthRoutes'
import type { Route } from './route'
import simulationRoutes from './simulationRoutes'

/** Every route of the API. Nothing else is served but the two web builds. */
export const ROUTES: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...companyRoutes,
  ...simulationRoutes,
  ...accessRoutes,
  ...accountRoutes,
  ...managedCompanyRoutes,
  ...catalogueRoutes,
]
