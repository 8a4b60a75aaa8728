import { createNavigationContainerRef } from '@react-navigation/native'
import type { Routes } from '@/utils/routes'

/** The navigator, for code that runs outside a screen. It is ready once a company is chosen. */
export const navigationRef = createNavigationContainerRef<Routes>()
