import { brandColors } from '@credit/rules'
import type { Company } from '@credit/types'
import Box from '@mui/material/Box'
import { useLocale } from '@/context/LocaleProvider'

const WHITE = '#ffffff'
const SAMPLE_PAYMENT = 386.66

type BrandPreviewProps = Pick<Company, 'name' | 'logoUrl' | 'primaryColor' | 'secondaryColor'>

/** The brand as the app wears it. */
const BrandPreview = ({ name, logoUrl, ...colors }: BrandPreviewProps) => {
  const { t, money } = useLocale()
  const { brand, onBrand, brandText, gradient } = brandColors(colors)
  const filled = { bgcolor: brand, color: onBrand }

  return (
    <Box role="img" aria-label={t('BRAND_PREVIEW')} sx={styles.frame}>
      <Box sx={[styles.header, filled]}>{name}</Box>
      <Box sx={[styles.hero, { background: `linear-gradient(${gradient.join(', ')})` }]}>
        {logoUrl && <Box component="img" src={logoUrl} alt="" sx={styles.logo} />}
      </Box>
      <Box sx={styles.offer}>
        <Box sx={[styles.payment, { color: brandText }]}>{money(SAMPLE_PAYMENT)}</Box>
        <Box sx={[styles.button, filled]}>{t('BRAND_PREVIEW_BUTTON')}</Box>
      </Box>
    </Box>
  )
}

const styles = {
  frame: { border: 1, borderColor: 'divider', borderRadius: 1, overflow: 'hidden' },
  header: { px: 2, height: 44, lineHeight: '44px', fontWeight: 600, whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis' },
  hero: { height: 88, px: 2, display: 'flex', alignItems: 'center' },
  logo: { height: 56, maxWidth: 180, p: 1, objectFit: 'contain', bgcolor: WHITE, borderRadius: 2 },
  offer: { p: 2, display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 1, bgcolor: WHITE },
  payment: { fontSize: '1.375rem', fontWeight: 700 },
  button: { px: 2, py: 1, borderRadius: 2, fontSize: '0.8125rem', fontWeight: 600, textTransform: 'uppercase' },
}

export default BrandPreview
