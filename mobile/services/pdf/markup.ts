import escapeHtml from 'escape-html'

/** HTML that is safe to put into a page as it stands. */
export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | false | Part[]

const render = (part: Part): string => {
  if (Array.isArray(part)) {
    return part.map(render).join('')
  }
  return part instanceof Markup ? part.text : escapeHtml(part || '')
}

/** A template tag under which every string is text, and only other markup is markup. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(literals.reduce((text, literal, index) => text + render(parts[index - 1] ?? '') + literal))
