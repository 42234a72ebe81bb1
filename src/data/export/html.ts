const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | false | Html | HtmlValue[];

function renderValue(value: HtmlValue | undefined): string {
  if (value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'object'
    ? value.markup
    : String(value).replace(/[&<>"']/g, character => HTML_ENTITIES[character] ?? '');
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((text, index) => text + renderValue(values[index])).join('') };
}
