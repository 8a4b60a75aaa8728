import CssBaseline from '@mui/material/CssBaseline'
import { ThemeProvider } from '@mui/material/styles'
import { createRoot } from 'react-dom/client'
import { theme } from '@/config/theme'

createRoot(document.getElementById('root') as HTMLElement).render(<ThemeProvider theme={theme}><CssBaseline /></ThemeProvider>)
