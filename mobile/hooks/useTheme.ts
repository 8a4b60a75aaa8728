import { useTheme as usePaperTheme } from 'react-native-paper'
import type { Theme } from '@/config/theme'

/** The colours of the current company, in light or dark. */
export const useTheme = () => usePaperTheme<Theme>()
