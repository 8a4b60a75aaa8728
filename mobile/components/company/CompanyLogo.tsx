import type { Company } from '@credit/types'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/ui/Icon'
import { DEFAULT_BRAND, LOGO_GROUND, RADIUS, SPACE } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'

interface CompanyLogoProps {
  company: Pick<Company, 'name' | 'logoUrl'>
  height?: number
}

/** Wide enough for a wordmark. A square logo sits in the middle. */
const PLATE_RATIO = 2.6

/** The logo on a white plate, where any logo reads. */
const CompanyLogo = ({ company, height = 56 }: CompanyLogoProps) => {
  const { t } = useLocale()
  const label = t('COMPANY_LOGO', { name: company.name })

  return (
    <View style={[styles.plate, { height, width: company.logoUrl ? height * PLATE_RATIO : height }]}>
      {company.logoUrl
        ? <Image source={{ uri: company.logoUrl }} alt={label} accessibilityLabel={label} contentFit="contain" cachePolicy="memory" style={styles.logo} />
        : <Icon name="directions-car" size={height / 2} color={DEFAULT_BRAND.primaryColor} />}
    </View>
  )
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center', padding: SPACE.sm, borderRadius: RADIUS.control, backgroundColor: LOGO_GROUND },
  logo: { width: '100%', height: '100%' },
})

export default CompanyLogo
