import { LinearGradient } from 'expo-linear-gradient'
import type { ViewProps } from 'react-native'
import { useTheme } from '@/hooks/useTheme'

interface BrandGradientProps extends ViewProps {
  /** Runs straight down, to continue from the header. */
  vertical?: boolean
}

/** The company's two colours. Text on it takes `onGradient`. */
const BrandGradient = ({ vertical, style, ...props }: BrandGradientProps) => {
  const { colors } = useTheme()

  return (
    <LinearGradient
      {...props}
      colors={colors.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: vertical ? 0 : 1, y: 1 }}
      style={[{ backgroundColor: colors.brand }, style]}
    />
  )
}

export default BrandGradient
