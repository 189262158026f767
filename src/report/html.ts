/** Markup that is safe to print. Only `html` creates it, so user text cannot pass as markup. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** `null`, `undefined` and `false` print nothing. */
export type HtmlContent = Html | string | number | null | undefined | false | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content instanceof Html) return content.toString();
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === null || content === undefined || content === false) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value except the result of another `html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeContent(values[index])).join(''),
  );
}
