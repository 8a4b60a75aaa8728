import { memo } from 'react'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useTheme } from '@/hooks/useTheme'

export type IconName = keyof typeof MaterialIcons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** Decoration only: whatever holds it carries the label. */
const Icon = ({ name, size = 24, color }: IconProps) => {
  const { colors } = useTheme()

  return <MaterialIcons name={name} size={size} color={color ?? colors.muted} aria-hidden />
}

export default memo(Icon)
