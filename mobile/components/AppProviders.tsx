import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo, useState, type ReactNode } from 'react'
import { Platform, useColorScheme } from 'react-native'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ThemeProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { FONT_FILES } from '@/config/fonts'
import { createTheme } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import { useBrand } from '@/services/brand'
import { restoreLanguage } from '@/services/language'
import { queryClient } from '@/services/queryClient'
import OverlayHost from './ui/OverlayHost'
import Toasts from './ui/Toasts'

interface AppProvidersProps {
  children: ReactNode
}

/** What every screen needs, signed in or not. It draws nothing until the fonts and the language are known. */
const AppProviders = ({ children }: AppProvidersProps) => {
  const [fontsLoaded, fontsError] = useFonts(FONT_FILES)
  const [languageKnown, setLanguageKnown] = useState(false)
  const { language } = useLocale()
  const brand = useBrand()
  const dark = useColorScheme() === 'dark'
  const theme = useMemo(() => createTheme(brand, dark), [brand, dark])

  useEffect(() => {
    void restoreLanguage().finally(() => setLanguageKnown(true))
  }, [])

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language
    }
  }, [language])

  return (fontsLoaded || fontsError) && languageKnown && (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider theme={theme}>
            <StatusBar style={theme.statusBar} />
            <OverlayHost>{children}</OverlayHost>
            <Toasts />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}

export default AppProviders
