import { buffer } from 'node:stream/consumers'
import { ZipFile } from 'yazl'
import { escapeText } from './xml'

export interface WorkbookColumn {
  header: string
  width: number
  numberFormat: string
}

type Value = string | number | null

const SCHEMAS = 'http://schemas.openxmlformats.org'
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`
const CONTENT = 'application/vnd.openxmlformats-officedocument.spreadsheetml'

/** Those below are built into every spreadsheet. */
const FIRST_FORMAT_ID = 164

/** After the plain style comes the header's, and then one for each column. */
const HEADER_STYLE = 1
const styleOf = (column: number) => HEADER_STYLE + 1 + column

const each = <Item>(items: Item[], write: (item: Item, index: number) => string) => items.map(write).join('')

const font = (weight: string) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`

const stylesXml = (columns: WorkbookColumn[]) => {
  const formats = [...new Set(columns.map(({ numberFormat }) => numberFormat))]
  return `<styleSheet ${MAIN}>
<numFmts count="${formats.length}">${each(formats, (code, at) => `<numFmt numFmtId="${FIRST_FORMAT_ID + at}" formatCode="${escapeText(code)}"/>`)}</numFmts>
<fonts count="2">${font('')}${font('<b/>')}</fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${styleOf(columns.length)}">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
${each(columns, ({ numberFormat }) => `<xf numFmtId="${FIRST_FORMAT_ID + formats.indexOf(numberFormat)}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`)}
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`
}

/** `strings` gathers each text once, and the cells refer to it by its place there. */
const worksheetXml = (columns: WorkbookColumn[], rows: Value[][], strings: Map<string, number>) => {
  const contentOf = (value: Value) => {
    if (typeof value !== 'string') {
      return value === null ? '/>' : `><v>${value}</v></c>`
    }
    if (!strings.has(value)) {
      strings.set(value, strings.size)
    }
    return ` t="s"><v>${strings.get(value)}</v></c>`
  }
  const rowXml = (values: Value[], index: number) => `<row r="${index + 1}">${each(values, (value, column) =>
    `<c r="${String.fromCharCode(65 + column)}${index + 1}" s="${index === 0 ? HEADER_STYLE : styleOf(column)}"${contentOf(value)}`)}</row>`

  return `<worksheet ${MAIN}>
<dimension ref="A1:${String.fromCharCode(64 + columns.length)}${rows.length + 1}"/>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${each(columns, ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${styleOf(at)}" customWidth="1"/>`)}</cols>
<sheetData>${each([columns.map(({ header }) => header), ...rows], rowXml)}</sheetData>
</worksheet>`
}

const linksXml = (links: { kind: string, path: string }[]) => `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${
  each(links, ({ kind, path }, at) => `<Relationship Id="rId${at + 1}" Type="${LINKS}/${kind}" Target="${path}"/>`)}</Relationships>`

/** An XLSX file of one worksheet with up to 26 columns, under a bold, frozen header. Text goes in as text, which a spreadsheet never runs. */
export const packWorkbook = (name: string, columns: WorkbookColumn[], rows: Value[][]) => {
  const strings = new Map<string, number>()
  const linked = [
    { kind: 'worksheet', path: 'worksheets/sheet1.xml', xml: worksheetXml(columns, rows, strings) },
    { kind: 'styles', path: 'styles.xml', xml: stylesXml(columns) },
    { kind: 'sharedStrings', path: 'sharedStrings.xml', xml: `<sst ${MAIN}>${each([...strings.keys()], (text) => `<si><t xml:space="preserve">${escapeText(text)}</t></si>`)}</sst>` },
  ]
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT}.sheet.main+xml"/>
${each(linked, ({ kind, path }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT}.${kind}+xml"/>`)}
</Types>`,
    '_rels/.rels': linksXml([{ kind: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${LINKS}"><workbookPr/><bookViews><workbookView/></bookViews>
<sheets><sheet name="${escapeText(name)}" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': linksXml(linked),
    ...Object.fromEntries(linked.map(({ path, xml }) => [`xl/${path}`, xml])),
  }

  const zip = new ZipFile()
  for (const [path, xml] of Object.entries(parts)) {
    zip.addBuffer(Buffer.from(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`), path)
  }
  zip.end()
  return buffer(zip.outputStream)
}
