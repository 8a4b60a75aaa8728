import type { Locale } from '@/lang/i18n'
import { ERROR_KEYS } from '@/lang/labels'
import { RETRIES } from '@/services/documents/uploadQueue'
import type { DocumentProblem, ListedDocument } from '@/services/documents/uploadStore'

const PROBLEM_KEYS = { ...ERROR_KEYS, interrupted: 'UPLOAD_INTERRUPTED', imageUnreadable: 'UPLOAD_IMAGE_UNREADABLE' } as const satisfies Record<DocumentProblem, string>

/** The line under a file's name: where it stands, or why it failed. */
export const describeUpload = ({ upload, uploadState, sizeBytes, problem = 'internal' }: ListedDocument, online: boolean, { t, fileSize, percent }: Locale) => {
  const cause = t(PROBLEM_KEYS[problem])
  if (uploadState === 'done') {
    return t('UPLOAD_DONE', { size: fileSize(sizeBytes) })
  }
  if (!upload || upload.status === 'refused') {
    return cause
  }
  if (upload.status === 'failed') {
    return upload.step === 'remove' ? t('UPLOAD_REMOVE_FAILED', { cause }) : cause
  }
  if (upload.step === 'remove') {
    return t(online ? 'UPLOAD_REMOVING' : 'UPLOAD_REMOVE_WAITING')
  }
  if (upload.step === 'prepare') {
    return t('UPLOAD_PREPARING')
  }
  if (!online) {
    return t('UPLOAD_OFFLINE')
  }
  if (upload.status === 'backingOff') {
    return t('UPLOAD_RETRYING', { retry: upload.failures, retries: RETRIES })
  }
  if (uploadState !== 'uploading') {
    return t('UPLOAD_WAITING')
  }
  return upload.progress < 1 ? t('UPLOAD_SENDING', { percent: percent(Math.floor(upload.progress * 100)) }) : t('UPLOAD_FINISHING')
}
