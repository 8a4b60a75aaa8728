import UploadFile from '@mui/icons-material/UploadFile'
import Button from '@mui/material/Button'
import { useRef, type ChangeEvent } from 'react'

interface FileButtonProps {
  label: string
  accept: readonly string[]
  loading: boolean
  onPick: (file: File) => void
}

const FileButton = ({ label, accept, loading, onPick }: FileButtonProps) => {
  const input = useRef<HTMLInputElement>(null)

  const pick = ({ target }: ChangeEvent<HTMLInputElement>) => {
    const file = target.files?.[0]
    // Without this, choosing the same file again after correcting it would raise no event.
    target.value = ''
    if (file) {
      onPick(file)
    }
  }

  return (
    <>
      <Button variant="outlined" startIcon={<UploadFile />} loading={loading} onClick={() => input.current?.click()}>{label}</Button>
      <input ref={input} type="file" hidden accept={accept.join()} onChange={pick} />
    </>
  )
}

export default FileButton
