import { readFileSync } from 'node:fs'
import path from 'node:path'
import ExcelJS from 'exceljs'
import iconv from 'iconv-lite'
import JSZip from 'jszip'
import { readSheet } from '../../src/services/rateSheet/readSheet'
import { writeCsv, writeWorkbook } from '../../src/services/rateSheet/writeSheet'

const FINANCIERS = [{ id: 'alianca', name: 'Crédito Aliança', active: true }, { id: 'banco', name: 'Banco Inventado', active: true }]

const TABLES = [
  {
    financierId: 'alianca', productType: 'loan', customerType: 'private', minTermMonths: 12, maxTermMonths: 48, minAmount: 1000, maxAmount: 50_000,
    tanPercent: 6.25, openingFee: 250, monthlyFee: 2.5, stampDutyPercent: 1.76, interestDutyPercent: 4, commissionPercent: 1.5,
    maxFinancedPercent: 100, maxBalloonPercent: 0, validFrom: '2027-01-31', validTo: '2027-12-13',
  },
  {
    financierId: 'alianca', productType: 'balloon', customerType: 'any', minTermMonths: 54, maxTermMonths: 84, minAmount: 2500.5, maxAmount: 75_000,
    tanPercent: 0.99, openingFee: 1000, monthlyFee: 0, stampDutyPercent: 1.76, interestDutyPercent: 4,
    maxFinancedPercent: 110, maxBalloonPercent: 35, validFrom: '2027-01-31', validTo: null,
  },
  {
    financierId: 'banco', productType: 'leasing', customerType: 'company', minTermMonths: 24, maxTermMonths: 96, minAmount: 10_000, maxAmount: 250_000,
    tanPercent: 4.125, openingFee: 300, monthlyFee: 3.75, stampDutyPercent: 0, commissionPercent: 2,
    maxFinancedPercent: 90, maxBalloonPercent: 20, validFrom: '2027-02-14', validTo: null,
  },
]

const CLEAN = readFileSync(path.join(__dirname, '../fixtures/rates.csv'), 'utf8')
const CLEAN_ROWS = CLEAN.trim().split('\n').map((line) => line.split(','))

const PORTUGUESE = [
  'FINANCEIRA;Produto;tipo de cliente;Prazo mín.;Prazo Máximo (meses);Montante mínimo (€);Montante máximo;TAN (%);Comissão de abertura;Comissão mensal;Imposto de Selo;Imposto do selo s/ juros;Comissão;Financiamento máx.;Valor residual máximo;Válido de;Válido até',
  'CRÉDITO ALIANÇA;Crédito clássico;Particular;12;48 meses;1.000,00 €;50.000,00 €;6,25%;250,00 €;2,5;1,76;4%;1,5;100%;0;31/01/2027;13/12/2027',
  'Credito Alianca;Crédito com residual;Qualquer cliente;54;84;2 500,50;75.000;0,99;1.000,00 €;0,00 €;1,76 %;4;-;110;35%;31-01-2027;',
  'Banco Inventado;Locação financeira;Empresas;24;96;10000;250 000 €;4,125;300;3,75;0;;2;90;20;14.02.2027 00:00;',
].join('\r\n')

const csv = (rows, delimiter = ',') => rows.map((cells) => cells.join(delimiter)).join('\n')
const read = (content, financierId = undefined) => readSheet(Buffer.from(content), FINANCIERS, financierId)

const expectTables = async (content, tables = TABLES, financierId = undefined) => {
  const { rows, faults } = await read(content, financierId)
  expect(faults).toEqual([])
  expect(rows.map(({ terms }) => terms)).toEqual(tables)
}

const withCell = (header, value) => csv(CLEAN_ROWS.map((cells, row) => cells.map((cell, at) => row === 1 && CLEAN_ROWS[0][at] === header ? value : cell)), ';')
const withoutColumn = (header) => CLEAN_ROWS.map((cells) => cells.filter((_, at) => CLEAN_ROWS[0][at] !== header))

const workbook = async (edit) => {
  const book = new ExcelJS.Workbook()
  const sheet = book.addWorksheet('Taxas')
  sheet.addRows(CLEAN_ROWS.map((cells) => cells.map((cell) => cell === '' ? null : Number.isNaN(Number(cell)) ? cell : Number(cell))))
  edit(sheet, book)
  return book.xlsx.writeBuffer()
}

const withWorksheet = async (xml) => (await JSZip.loadAsync(await workbook(() => {}))).file('xl/worksheets/sheet1.xml', xml)
  .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE', compressionOptions: { level: 1 } })

describe('the same tables come from', () => {
  test.each([
    ['a clean sheet', CLEAN],
    ['semicolons', csv(CLEAN_ROWS, ';')],
    ['tabs', csv(CLEAN_ROWS, '\t')],
    ['columns in another order', csv(CLEAN_ROWS.map((cells) => [...cells].reverse()))],
    ['the API\'s field names as headers', csv([Object.keys(TABLES[0]), ...CLEAN_ROWS.slice(1)])],
    ['Portuguese headers, words, decimal commas, units and dates', PORTUGUESE],
    ['a title, empty rows and a footnote', `sep=;\r\nTabela de taxas, janeiro de 2027;;\r\n\r\n;;;\r\n${PORTUGUESE.replaceAll('\r\n', '\r\n;;;;\r\n\r\n')}\r\nValores com IVA;;`],
    ['a byte-order mark', `\ufeff${PORTUGUESE}`],
    ['Windows-1252', iconv.encode(PORTUGUESE, 'windows-1252')],
    ['Windows-1252 with English headers', iconv.encode(CLEAN, 'windows-1252')],
    ['Excel\'s Unicode text', iconv.encode(PORTUGUESE.replaceAll(';', '\t'), 'utf16')],
    ['sections, each under a header', csv([CLEAN_ROWS[0], CLEAN_ROWS[1], CLEAN_ROWS[2], [], ['Leasing'], CLEAN_ROWS[0], CLEAN_ROWS[3]])],
    ['a row pasted twice', csv([...CLEAN_ROWS, CLEAN_ROWS[1]])],
    ['a column of remarks', csv(CLEAN_ROWS.map((cells, row) => [...cells, row ? 'ver anexo' : 'Observações']))],
  ])('%s', (_, content) => expectTables(content))

  test('a workbook with percent formats, dates, formulas, merged cells and a cover sheet', async () => {
    await expectTables(await workbook((sheet, book) => {
      Object.assign(sheet.getCell('H2'), { value: 0.0625, numFmt: '0.00%' })
      Object.assign(sheet.getCell('H3'), { value: 0.0099, numFmt: '0.00%' })
      Object.assign(sheet.getCell('H4'), { value: 4.125, numFmt: '0.000"%"' })
      Object.assign(sheet.getCell('P2'), { value: new Date('2027-01-31'), numFmt: 'dd/mm/yyyy' })
      sheet.getCell('J2').value = { formula: '0.1*25', result: 2.5000000000000004 }
      sheet.getCell('B2').value = { richText: [{ text: 'Lo' }, { text: 'an', font: { bold: true } }] }
      sheet.insertRows(1, [['Tabela de taxas'], []])
      sheet.getCell('J5').value = { formula: '1-1', result: 0 }
      sheet.getCell('Q5').value = { formula: 'IF(TRUE,"",P5)', result: '' }
      sheet.mergeCells('A1:H1')
      sheet.mergeCells('A4:A5')
      book.addWorksheet('Capa').addRow(['Confidencial'])
    }))
  })

  test('a workbook that counts its days from 1904, beside a hidden worksheet of other rates', async () => {
    await expectTables(await workbook((sheet, book) => {
      book.properties.date1904 = true
      sheet.getCell('P2').value = new Date('2027-01-31T23:30Z')
      Object.assign(sheet.getCell('F2'), { numFmt: '#,##0.00\\ [$€-816];[Red]-0' })
      book.addWorksheet('Antigas', { state: 'hidden' }).addRows([CLEAN_ROWS[0], CLEAN_ROWS[1].with(7, '9')])
    }))
  })

  test('a workbook with a filter and a name over every cell that a worksheet can have', async () => {
    const zip = await JSZip.loadAsync(await workbook(() => {}))
    const names = ['_xlnm._FilterDatabase', 'Tudo'].map((name) => `<definedName name="${name}" localSheetId="0">Taxas!$A$1:$XFD$1048576</definedName>`)
    const xml = (await zip.file('xl/workbook.xml').async('string')).replace('</sheets>', () => `</sheets><definedNames>${names.join('')}</definedNames>`)
    await expectTables(await zip.file('xl/workbook.xml', xml).generateAsync({ type: 'nodebuffer' }))
  })

  test('a workbook with its text inline', async () => {
    const cell = (text, address) => text && `<c r="${address}" t="inlineStr"><is><t>${text.replace('é', '&#233;')}</t></is></c>`
    const rows = CLEAN_ROWS.map((cells, row) =>
      `<row r="${row + 1}">${cells.map((text, column) => cell(text, `${String.fromCharCode(65 + column)}${row + 1}`)).join('')}</row>`)
    await expectTables(await withWorksheet(`<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`))
  })

  test('a sheet whose first accent comes after many plain rows', async () => {
    const plain = `${CLEAN_ROWS[0].join(';')}\n${`${CLEAN_ROWS[3].join(';')}\n`.repeat(1000)}`
    for (const encoding of ['utf8', 'windows-1252']) {
      await expectTables(iconv.encode(plain + CLEAN_ROWS[1].join(';'), encoding), [TABLES[2], TABLES[0]])
    }
  })

  test('one financier\'s sheet, without that column', () =>
    expectTables(csv(withoutColumn('Financier').slice(0, 3)), TABLES.slice(0, 2), 'alianca'))

  test.each(['pt', 'en'])('an export in %s', async (language) => {
    await expectTables(writeCsv(TABLES, FINANCIERS, language))
    await expectTables(await writeWorkbook(TABLES, FINANCIERS, language))
  })
})

test('an exported workbook has its values, formats and header', async () => {
  const name = 'A & <B> 🚗'
  const book = await new ExcelJS.Workbook().xlsx.load(await writeWorkbook([TABLES[1]], [{ id: 'alianca', name, active: true }], 'pt') as never)
  const sheet = book.getWorksheet('Tabelas')

  expect(['A2', 'F2', 'H2', 'M2', 'P2'].map((address) => [sheet.getCell(address).value, sheet.getCell(address).numFmt])).toEqual([
    [name, '@'], [2500.5, '#,##0.00 "€"'], [0.0099, '0.00##%'], [null, '0.00##%'], [new Date('2027-01-31'), 'dd/mm/yyyy'],
  ])
  expect([sheet.getCell('H1').value, sheet.getCell('H1').font.bold, sheet.views[0].state]).toEqual(['TAN', true, 'frozen'])
})

test.each(['=HYPERLINK("http://example.invalid")', '+1', '-1', '@SUM(A1)', '\'quoted'])('a financier called %s is exported as text, and read back', async (name) => {
  const financiers = [{ id: 'alianca', name, active: true }]
  const exported = writeCsv([TABLES[0]], financiers, 'en')
  expect(exported.toString().split('\r\n')[1]).toMatch(/^"'/)

  const book = await writeWorkbook([TABLES[0]], financiers, 'en')
  expect(await (await JSZip.loadAsync(book)).file('xl/worksheets/sheet1.xml').async('string')).not.toContain('<f>')
  for (const bytes of [exported, book]) {
    expect((await readSheet(bytes, financiers)).rows.map(({ terms }) => terms)).toEqual([TABLES[0]])
  }
})

describe('a refusal names the row, the column and the cause', () => {
  test.each([
    ['TAN', '0,0625', 'ambiguousPercent'],
    ['Max financed', '1', 'ambiguousPercent'],
    ['Stamp duty', '0.0176', 'ambiguousPercent'],
    ['TAN', '625', 'outOfRange'],
    ['TAN', '6,25 €', 'notANumber'],
    ['Opening fee', '2%', 'notANumber'],
    ['Opening fee', '', 'empty'],
    ['Opening fee', '-250', 'negative'],
    ['Monthly fee', '2,500', 'outOfRange'],
    ['Min amount', '1.00.0', 'misplacedSeparator'],
    ['Max amount', '900', 'belowRangeStart'],
    ['Max term (months)', '48,5', 'notWholeMonths'],
    ['Valid from', '01/31/2027', 'noSuchDay'],
    ['Valid from', '31/01/27', 'shortYear'],
    ['Valid from', '46418', 'notADate'],
    ['Valid to', '30/01/2027', 'belowRangeStart'],
    ['Product', 'Renting', 'unknownChoice'],
    ['Financier', 'Crédito', 'unknownFinancier'],
  ])('%s as %j: %s', async (column, value, cause) => {
    expect((await read(withCell(column, value))).faults).toEqual([expect.objectContaining({ cause, row: 2, column, value })])
  })

  test.each([
    ['a fee column left out', csv(withoutColumn('Monthly fee')), { cause: 'missingColumn', row: 1, field: 'monthlyFee' }],
    ['a misspelt optional column', CLEAN.replace('Duty on interest', 'Duty on intrest'), { cause: 'unknownColumn', column: 'Duty on intrest' }],
    ['a column twice', CLEAN.replace('Valid to', 'Taxa nominal'), { cause: 'duplicateColumn', column: 'Taxa nominal' }],
    ['an unquoted decimal comma', CLEAN.replace('6.25', '6,25'), { cause: 'extraCells', row: 2 }],
    ['an open quotation mark', CLEAN.replace('Banco', '"Banco'), { cause: 'brokenQuotes', row: 4 }],
    ['one table with two rates', CLEAN + CLEAN.split('\n')[1].replace('6.25', '6.5'), { cause: 'duplicateTable', row: 5, limit: 2 }],
    ['only a header', csv([CLEAN_ROWS[0]]), { cause: 'noRows' }],
    ['no header', csv(CLEAN_ROWS.slice(1)), { cause: 'noHeader' }],
    ['an empty file', '', { cause: 'noHeader' }],
    ['a PDF', '%PDF-1.7\n\u0000\u0001', { cause: 'noHeader' }],
    ['text in ISO-2022-JP', 'a;\x1b$B$"\x1b(B\n'.repeat(3), { cause: 'unknownEncoding' }],
    ['an XLS file', Buffer.from('d0cf11e0a1b11ae10000', 'hex'), { cause: 'oldExcelFormat' }],
    ['20,001 rows', csv([CLEAN_ROWS[0], ...Array(20_001).fill(CLEAN_ROWS[1])]), { cause: 'tooManyRows' }],
  ])('%s', async (_, content, fault) => {
    expect((await read(content)).faults).toEqual([expect.objectContaining(fault)])
  })

  test('another financier than the chosen one', async () => {
    expect((await read(CLEAN, 'alianca')).faults).toEqual([expect.objectContaining({ cause: 'otherFinancier', row: 4 })])
  })

  test.each([
    ['H2', 0.0625, 'ambiguousPercent'],
    ['J2', 2.125, 'tooManyDecimals'],
    ['L2', { formula: 'A1*2' }, 'notANumber'],
    ['L2', { error: '#REF!' }, 'notANumber'],
  ])('a workbook with %s as %j: %s', async (address, value, cause) => {
    const content = await workbook((sheet) => Object.assign(sheet.getCell(address), { value }))
    expect((await read(content)).faults).toEqual([expect.objectContaining({ cause, sheet: 'Taxas', row: 2 })])
  })

  test('a workbook that is cut off', async () => {
    expect((await read(Buffer.from(await workbook(() => {})).subarray(0, -100))).faults).toEqual([{ cause: 'unreadableFile' }])
  })

  const header = `<row>${CLEAN_ROWS[0].map((title) => `<c t="str"><v>${title}</v></c>`).join('')}</row>`

  test.each([
    ['stops halfway', `<worksheet><sheetData>${header}`, 'unreadableFile'],
    ['unpacks to 40 MB', Buffer.alloc(40 * 1024 * 1024, ' '), 'tooManyRows'],
    ['has 20,001 rows', `<sheetData>${header}${`<row>${'<c><v>1</v></c>'.repeat(17)}</row>`.repeat(20_001)}</sheetData>`, 'tooManyRows'],
    ['is one merged cell', `<worksheet>${header}<mergeCell ref="A1:XFD1048576"/></worksheet>`, 'tooManyMerges'],
    ['is one merged cell, spelt another way', `<worksheet>${header}<mergeCell  ref='$A$1:$XFD$1048576'/></worksheet>`, 'tooManyMerges'],
    ['has 5,001 merged ranges', `<worksheet>${header}${'<mergeCell ref="A2:B2"/>'.repeat(5001)}</worksheet>`, 'tooManyMerges'],
  ])('a worksheet that %s', async (_, xml, cause) => {
    expect((await read(await withWorksheet(xml))).faults).toEqual([{ cause }])
  })
})
