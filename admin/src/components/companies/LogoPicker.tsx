import { ApiError } from '@credit/types'
import { LOGO_MIME_TYPES, MAX_LOGO_BYTES } from '@credit/types/back-office'
import Button from '@mui/material/Button'
import Stack from '@mui/material/Stack'
import { useMutation } from '@tanstack/react-query'
import Failure from '@/components/ui/Failure'
import FileButton from '@/components/ui/FileButton'
import Note from '@/components/ui/Note'
import { useLocale } from '@/context/LocaleProvider'
import { api } from '@/services/api'

export const LOGO_UPLOAD = { mutationKey: ['logo'] }

interface LogoPickerProps {
  logoUrl: string
  onChange: (logoUrl: string) => void
}

const LogoPicker = ({ logoUrl, onChange }: LogoPickerProps) => {
  const { t, fileSize } = useLocale()
  const { mutate, isPending, error } = useMutation({
    ...LOGO_UPLOAD,
    mutationFn: (file: File) => file.size > MAX_LOGO_BYTES ? Promise.reject(new ApiError('fileTooLarge', file.name)) : api.prepareLogo(file),
    onSuccess: (logo) => onChange(logo.logoUrl),
  })

  return (
    <Stack spacing={1}>
      <Stack direction="row" sx={styles.buttons}>
        <FileButton label={t('LOGO_CHOOSE')} accept={LOGO_MIME_TYPES} loading={isPending} onPick={mutate} />
        {logoUrl && <Button onClick={() => onChange('')}>{t('LOGO_REMOVE')}</Button>}
      </Stack>
      <Failure error={error} />
      <Note>{t('LOGO_HINT', { size: fileSize(MAX_LOGO_BYTES) })}</Note>
    </Stack>
  )
}

const styles = { buttons: { flexWrap: 'wrap', gap: 1 } }

export default LogoPicker
