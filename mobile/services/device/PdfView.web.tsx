import type { PdfViewProps } from './PdfView'

// The browser's own viewer, which asks for a password and reports a broken file by itself.
const PdfView = ({ uri, title }: PdfViewProps) => <iframe src={`${uri}#toolbar=0&view=FitH`} title={title} style={FRAME} />

const FRAME = { flex: 1, width: '100%', border: 0 }

export default PdfView
