import { writeTemporaryFile } from './temporaryFiles'

// A browser makes the PDF in its print dialog, so until then the file is the page itself.

export const PDF_HANDOVER = 'print'

export const renderPdf = async (html: string, name: string) => writeTemporaryFile(new TextEncoder().encode(html), `${name}.html`)

/** Prints the frame that previews the file, and so none of the app around it. */
export const handOverPdf = async (uri: string) => {
  const frame = [...document.querySelectorAll('iframe')].find(({ src }) => src.startsWith(uri))
  frame?.contentWindow?.print()
}
