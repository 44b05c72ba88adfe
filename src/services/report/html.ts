/** Markup that is safe to insert as it is. Only `html` creates it. */
export type Html = { readonly markup: string };

type HtmlValue = Html | Html[] | string | number;

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'object'
    ? value.markup
    : String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: values.reduce<string>(
      (markup, value, index) => markup + renderValue(value) + strings[index + 1],
      strings[0],
    ),
  };
}
