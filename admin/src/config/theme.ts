import { DEFAULT_BRAND, LIGHT_TONES, type Tone } from '@credit/rules'
import { createTheme } from '@mui/material/styles'

export const toneStyle = (tone: Tone) => ({ color: LIGHT_TONES[tone].text, bgcolor: LIGHT_TONES[tone].ground })

export const HEADER_HEIGHT = 52

const heading = (fontSize: string) => ({ fontSize, fontWeight: 600, lineHeight: 1.3 })

export const theme = createTheme({
  palette: {
    primary: { main: DEFAULT_BRAND.primaryColor },
    secondary: { main: DEFAULT_BRAND.secondaryColor },
    error: { main: '#c62828' },
    background: { default: '#f5f5f5' },
    text: { primary: '#212121', secondary: '#5f6368' },
    divider: '#d9d8d9',
  },
  shape: { borderRadius: 5 },
  typography: {
    fontFamily: 'Inter Variable, system-ui, sans-serif',
    h1: heading('1.5rem'),
    h2: heading('1.125rem'),
    h3: heading('1rem'),
    body1: { fontSize: '0.9375rem' },
    button: { fontWeight: 600 },
  },
  components: {
    MuiCssBaseline: { styleOverrides: { body: { fontVariantNumeric: 'tabular-nums' } } },
    MuiButton: { defaultProps: { disableElevation: true }, styleOverrides: { root: { minHeight: 44, borderRadius: 10, paddingInline: 16 } } },
    MuiIconButton: { styleOverrides: { root: { minWidth: 44, minHeight: 44 } } },
    MuiCard: { defaultProps: { variant: 'outlined' } },
    // Autocomplete would keep each customer's name and tax ID that was searched for, past any erasure.
    MuiTextField: { defaultProps: { fullWidth: true, autoComplete: 'off' } },
    MuiOutlinedInput: { styleOverrides: { root: { borderRadius: 10, backgroundColor: '#fff' }, notchedOutline: { borderColor: '#8a8a8e' } } },
  },
})
