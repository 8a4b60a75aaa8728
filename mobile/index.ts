import { registerRootComponent } from 'expo'
import App from './App'
import { startCrashReports } from './services/crash/crashReports'

startCrashReports()
registerRootComponent(App)
