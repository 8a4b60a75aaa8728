import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { PAPER } from '@/services/pdf/page'
import { keepTemporaryFile } from './temporaryFiles'

const { width, height, margin } = PAPER

/** What the main button does with the file on this platform. */
export const PDF_HANDOVER: 'share' | 'print' = 'share'

/** Renders a page to a temporary PDF of that name, and gives its URI. */
export const renderPdf = async (html: string, name: string) => {
  // iOS takes its margins from here, and Android from the page's own style.
  const { uri } = await printToFileAsync({ html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin }, textZoom: 100 })
  return keepTemporaryFile(uri, `${name}.pdf`)
}

/** Resolves when the share sheet closes, shared or not. Android throws if one is already open. */
export const handOverPdf = (uri: string, title: string) => shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title })
