import { create } from 'zustand'
import { onSessionEnd } from '@/services/session/sessionEnd'
import type { PdfDocument } from './documents'

/** What the preview screen shows. It is kept out of the route's params, which hold ids only. */
export const usePreviewedPdf = create<{ document: PdfDocument | null }>(() => ({ document: null }))

export const previewPdf = (document: PdfDocument | null) => usePreviewedPdf.setState({ document })

onSessionEnd(() => previewPdf(null))
