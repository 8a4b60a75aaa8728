import { useQuery } from '@tanstack/react-query'
import { View } from 'react-native'
import Sheet from '@/components/ui/Sheet'
import Text from '@/components/ui/Text'
import { useCompany } from '@/hooks/useCompany'
import { useLocale } from '@/hooks/useLocale'
import { privacyNoticeQuery } from '@/services/companies'

const TOPICS = ['WHO', 'WHAT', 'WHY', 'RECIPIENTS', 'RETENTION', 'RIGHTS', 'CONTACT'] as const

interface PrivacyNoticeSheetProps {
  visible: boolean
  financier: string
  onClose: () => void
}

/** Readable offline too: until the group's name has been fetched, it names the company. */
const PrivacyNoticeSheet = ({ visible, financier, onClose }: PrivacyNoticeSheetProps) => {
  const { t } = useLocale()
  const company = useCompany()
  const { data: notice } = useQuery(privacyNoticeQuery)
  const values = { group: notice?.groupName || company.name, financier }

  return (
    <Sheet visible={visible} title={t('NOTICE_TITLE')} onClose={onClose}>
      {visible && TOPICS.map((topic) => (
        <View key={topic}>
          <Text variant="strong" role="heading" aria-level={3}>{t(`NOTICE_${topic}_TITLE`)}</Text>
          <Text>{topic === 'CONTACT' ? notice?.privacyContact || t('NOTICE_CONTACT_SELLER') : t(`NOTICE_${topic}`, values)}</Text>
        </View>
      ))}
    </Sheet>
  )
}

export default PrivacyNoticeSheet
