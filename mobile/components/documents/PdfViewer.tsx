import { useState } from 'react'
import { ScrollView } from 'react-native'
import Button from '@/components/ui/Button'
import Card from '@/components/ui/Card'
import Input from '@/components/ui/Input'
import Text from '@/components/ui/Text'
import { COLUMN } from '@/config/theme'
import { useLocale } from '@/hooks/useLocale'
import PdfView, { type PdfViewProps } from '@/services/device/PdfView'
import UnreadableFile from './UnreadableFile'

type PdfViewerProps = Pick<PdfViewProps, 'uri' | 'title'>

/** Fills a screen that does not scroll, and asks for the password of a PDF that has one. */
const PdfViewer = ({ uri, title }: PdfViewerProps) => {
  const { t } = useLocale()
  const [problem, setProblem] = useState<'locked' | 'unreadable'>()
  const [typed, setTyped] = useState('')
  const [password, setPassword] = useState<string>()

  const open = () => {
    setPassword(typed)
    setProblem(undefined)
  }

  if (problem === 'unreadable') {
    return <UnreadableFile />
  }
  if (problem === 'locked') {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={COLUMN}>
        <Card title={t('VIEWER_LOCKED')}>
          <Text color="muted">{t('VIEWER_LOCKED_TEXT')}</Text>
          <Input
            label={t('VIEWER_PASSWORD')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={open}
            error={typed === password ? t('VIEWER_WRONG_PASSWORD') : undefined}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            returnKeyType="go"
          />
          <Button label={t('VIEWER_OPEN')} onPress={open} />
        </Card>
      </ScrollView>
    )
  }
  return <PdfView uri={uri} title={title} password={password} onProblem={setProblem} />
}

export default PdfViewer
