import CssBaseline from '@mui/material/CssBaseline'
import { ThemeProvider } from '@mui/material/styles'
import { QueryClientProvider } from '@tanstack/react-query'
import { RouterProvider } from 'react-router/dom'
import { theme } from '@/config/theme'
import LocaleProvider from '@/context/LocaleProvider'
import ToastProvider from '@/context/ToastProvider'
import { router } from '@/router'
import { queryClient } from '@/services/queryClient'

const App = () => (
  <ThemeProvider theme={theme}>
    <CssBaseline />
    <LocaleProvider>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <RouterProvider router={router} />
        </ToastProvider>
      </QueryClientProvider>
    </LocaleProvider>
  </ThemeProvider>
)

export default App
