import { registerRootComponent } from 'expo'
import App from './App'
import { startCrashReports } from './services/crash/crashReports'
import { wipeTemporaryFiles } from './services/device/temporaryFiles'

startCrashReports()
// Whatever a killed app left behind.
wipeTemporaryFiles()
registerRootComponent(App)
