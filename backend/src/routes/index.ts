import healthRoutes from './healthRoutes'
import type { Route } from './route'

/** Every route of the API. Nothing else is served but the two web builds. */
export const ROUTES: Route[] = [
  ...healthRoutes,
]
