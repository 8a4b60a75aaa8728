import { decode, Parser } from 'saxen'

/** As they are written, with their entities. */
export type Attributes = Record<string, string | undefined>

interface Visitor {
  open?: (name: string, attributes: () => Attributes) => void
  /** `text` is what stood between this tag and the one before it. */
  close?: (name: string, text: string) => void
}

/** Some programs write `x:row` for `row`. */
const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1)

/** Visits each element in turn and builds no tree, which for a large worksheet would take most of the time. */
export const walkXml = (xml: string, { open, close }: Visitor) => {
  let text = ''
  new Parser()
    .on('text', (more) => {
      text += decode(more)
    })
    .on('cdata', (more) => {
      text += more
    })
    .on('openTag', (name, attributes) => {
      text = ''
      open?.(withoutPrefix(name), attributes)
    })
    .on('closeTag', (name) => close?.(withoutPrefix(name), text))
    .parse(xml)
}

/** The attributes of each `name` directly inside a `parent`, without prefixes or entities. */
export const listElements = (xml: string, parent: string, name: string) => {
  const found: Attributes[] = []
  const path: string[] = []
  walkXml(xml, {
    open: (opened, attributes) => {
      if (opened === name && path.at(-1) === parent) {
        found.push(Object.fromEntries(Object.entries(attributes()).map(([key, value = '']) => [withoutPrefix(key), decode(value)])))
      }
      path.push(opened)
    },
    close: () => path.pop(),
  })
  return found
}

/** A workbook writes a character that XML cannot hold as `_x000D_`, and text that looks like that with `_x005F_` for its first sign. */
export const unescapeText = (text: string) => text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(Number.parseInt(code, 16)))

/** Any text, made safe inside an element or an attribute. */
export const escapeText = (text: string) => text
  .replace(/_(?=x[\dA-Fa-f]{4}_)|[\p{Cc}\p{Cs}\ufffe\uffff]/gu, (sign) => `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`)
  .replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`)
