import { DefaultTheme, NavigationContainer, type LinkingOptions, type ParamListBase } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ComponentType } from 'react'
import { Platform } from 'react-native'
import OverlayHost from '@/components/ui/OverlayHost'
import { useLocale } from '@/hooks/useLocale'
import { useTheme } from '@/hooks/useTheme'
import { navigationRef } from '@/services/navigationRef'
import { SCREENS } from './screens'

const Stack = createNativeStackNavigator<ParamListBase>()

/**
 * In a browser each screen is a history entry, so Back works. An address holds no record's id, only the depth in the
 * stack: by that the navigator finds the entry to return to when several screens close at once.
 */
const LINKING: LinkingOptions<ReactNavigation.RootParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: ({ index }) => window.location.pathname + (index ? `?depth=${index}` : ''),
  getStateFromPath: () => undefined,
}

const Navigator = () => {
  const { t } = useLocale()
  const { colors, dark } = useTheme()
  const theme = useMemo(() => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }), [dark, colors.page])

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={LINKING} documentTitle={{ formatter: () => t('APP_NAME') }}>
      <OverlayHost>
        <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS).map(([name, component]) => <Stack.Screen key={name} name={name} component={component as ComponentType} />)}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  )
}

export default Navigator
