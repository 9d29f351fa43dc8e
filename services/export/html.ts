/** Markup that is safe to insert as it is. Only `html` creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return new Markup(
    literals.map((literal, index) => literal + serializeContent(values[index])).join(''),
  );
}
