import PdfPreviewScreen from '@/screens/PdfPreviewScreen'
import type { Screens } from '@/utils/routes'

export default {
  PdfPreview: { component: PdfPreviewScreen },
} satisfies Screens
