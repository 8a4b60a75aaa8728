import type { Company } from '@credit/types'
import { createTheme, LOGO_GROUND } from '@/config/theme'
import type { Locale } from '@/lang/i18n'
import { html, Markup } from './markup'

/** A4 and its margin, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 }

/** The colours are the theme's own shades of two checked hex values. On a screen, the page scales to its frame. */
const styleSheet = (company: Company) => {
  const { colors } = createTheme(company, false)
  return new Markup(`
    @page { size: A4; margin: ${PAPER.margin}pt }
    html { font-size: 9.5pt; background: ${colors.card}; -webkit-print-color-adjust: exact; print-color-adjust: exact }
    @media screen { html { font-size: min(9.5pt, 1.75vw) } body { max-width: 55rem; margin: auto; padding: 2rem } }
    * { box-sizing: border-box; margin: 0 }
    body { font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; line-height: 1.35; color: ${colors.text}; overflow-wrap: anywhere }
    header { display: flex; align-items: center; justify-content: space-between; gap: 2rem; padding: 1.6rem; border-radius: .5rem;
      color: ${colors.onBrand}; background: linear-gradient(100deg, ${colors.gradient.join(', ')}) }
    header img { flex: none; width: 13rem; height: 5rem; padding: .7rem; object-fit: contain; border-radius: .5rem; background: ${LOGO_GROUND} }
    h1 { font-size: 2rem }
    h2 { margin: 2rem 0 .7rem; font-size: 1.2rem; color: ${colors.brandText}; break-after: avoid }
    dl { display: flex; flex-wrap: wrap; gap: .9rem 2.6rem; break-inside: avoid }
    dt, small, footer, thead { font-size: .88rem; color: ${colors.muted} }
    dd { font-size: 1.1rem; font-weight: 600 }
    table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
    tr { break-inside: avoid }
    th, td { padding: .6rem .5rem; border-bottom: 1px solid ${colors.border}; text-align: right; overflow-wrap: normal }
    td { white-space: nowrap }
    thead th { font-weight: 400; vertical-align: bottom }
    th:first-child, .words { text-align: left; white-space: normal; overflow-wrap: anywhere }
    th:first-child { width: 22% }
    small { display: block; font-weight: 400 }
    .payment { font-size: 1.25rem; font-weight: 700; color: ${colors.brandText} }
    .selected { background: ${colors.brandSoft} }
    .note { margin-top: .7rem }
    footer { margin-top: 2rem; break-inside: avoid }
    footer p { margin-top: .4rem }
  `)
}

/** Labelled values in a row. One without a value is left out. */
export const facts = (entries: [label: string, value: string | false | null][]) =>
  html`<dl>${entries.map(([label, value]) => !!value && html`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`

interface Page {
  company: Company
  title: string
  subtitle: string
  body: Markup
  smallPrint: string[]
}

/** A whole document in the company's colours. It loads nothing, so it prints offline. */
export const brandedPage = ({ company, title, subtitle, body, smallPrint }: Page, { language }: Locale) => html`<!DOCTYPE html>
  <html lang="${language}">
    <head>
      <meta charset="utf-8">
      <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
      <title>${title}</title>
      <style>${styleSheet(company)}</style>
    </head>
    <body>
      <header>
        <div><h1>${title}</h1><p>${company.name} · ${subtitle}</p></div>
        ${company.logoUrl !== '' && html`<img src="${company.logoUrl}" alt="${company.name}">`}
      </header>
      <main>${body}</main>
      <footer>${smallPrint.map((text) => html`<p>${text}</p>`)}</footer>
    </body>
  </html>`.text
