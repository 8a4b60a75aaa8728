import { useIsFocused } from '@react-navigation/native'
import { use, type ReactNode } from 'react'
import { Freeze } from 'react-freeze'
import { Platform } from 'react-native'
import { CollapsedContext } from '@/context/CollapsedContext'

interface WhileLaidOutProps {
  children: ReactNode
}

/**
 * Holds a list still while its screen has no size: under a cover or, in a browser, under another screen. FlashList would
 * find that rows of no height all fit, lose its place, and ask for every page there is.
 */
const WhileLaidOut = ({ children }: WhileLaidOutProps) => {
  const isCollapsed = use(CollapsedContext)
  const isFocused = useIsFocused()

  return <Freeze freeze={isCollapsed || (Platform.OS === 'web' && !isFocused)}>{children}</Freeze>
}

export default WhileLaidOut
