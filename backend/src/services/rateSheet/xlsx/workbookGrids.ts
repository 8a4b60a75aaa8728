import { posix } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { fromBufferPromise, type Entry } from 'yauzl'
import { SheetFault, type Grid } from '../grid'
import { createNumberReaders } from './numbers'
import { createWorksheetReader, readSharedStrings } from './worksheetRows'
import { listElements, type Attributes } from './xml'

/** The most rows allowed unpack to about half of this. */
const MAX_UNPACKED_BYTES = 32 * 1024 * 1024

/** Gives what reads a part by its path. yauzl stops at the size that a part declares, so the limit holds whatever is in it. */
const openArchive = async (bytes: Buffer) => {
  const zip = await fromBufferPromise(bytes)
  const entries = new Map<string, Entry>()
  for await (const entry of zip.eachEntry()) {
    entries.set(`/${entry.fileName}`, entry)
  }
  let unpacked = 0
  return async (path: string) => {
    const entry = entries.get(path)
    if (!entry) {
      throw new SheetFault({ cause: 'unreadableFile' })
    }
    unpacked += entry.uncompressedSize
    if (unpacked > MAX_UNPACKED_BYTES) {
      throw new SheetFault({ cause: 'tooManyRows' })
    }
    return (await buffer(await zip.openReadStreamPromise(entry))).toString()
  }
}

const isHidden = ({ state }: Attributes) => state === 'hidden' || state === 'veryHidden'

const readGrids = async (bytes: Buffer) => {
  const readPart = await openArchive(bytes)
  const workbook = await readPart('/xl/workbook.xml')
  const links = listElements(await readPart('/xl/_rels/workbook.xml.rels'), 'Relationships', 'Relationship')
  const readLinked = ({ Target = '' }: Attributes = {}) => readPart(posix.resolve('/xl', Target))
  const readIfAny = (kind: string) => {
    const link = links.find(({ Type }) => Type?.endsWith(`/${kind}`))
    return link ? readLinked(link) : '<none/>'
  }

  const countsFrom1904 = listElements(workbook, 'workbook', 'workbookPr').some(({ date1904 }) => date1904 === '1' || date1904 === 'true')
  const readRows = createWorksheetReader({
    strings: readSharedStrings(await readIfAny('sharedStrings')),
    readerOfStyle: createNumberReaders(await readIfAny('styles'), countsFrom1904),
  })

  const grids: Grid[] = []
  for (const { name = '', id } of listElements(workbook, 'sheets', 'sheet').filter((sheet) => !isHidden(sheet))) {
    grids.push({ name, rows: readRows(await readLinked(links.find(({ Id }) => Id === id))) })
  }
  return grids
}

/** One grid for each worksheet that is not hidden. */
export const readWorkbookGrids = (bytes: Buffer) => readGrids(bytes).catch((error: unknown) => {
  throw error instanceof SheetFault ? error : new SheetFault({ cause: 'unreadableFile' })
})
