import type { Download } from '@credit/types/back-office'

/** Hands the file to the browser's downloads. */
export const saveFile = ({ fileName, mimeType, bytes }: Download) => {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  URL.revokeObjectURL(href)
}
