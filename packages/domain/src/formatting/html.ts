import escapeHtml from 'escape-html';

/** Markup in which all interpolated text is escaped. */
export interface Html {
  markup: string;
}

export type HtmlValue = string | number | false | Html | Html[];

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** Template tag that escapes strings, nests `Html` and omits `false`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
