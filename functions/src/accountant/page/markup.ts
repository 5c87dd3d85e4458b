import {escapeMarkup} from '../../../../domain/text/escapeMarkup';

/** HTML that is safe to insert as it is. */
export interface Markup {
  html: string;
}

type Value = string | number | null | Markup | Markup[];

function renderValue(value: Value): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'object' ? value.html : escapeMarkup(String(value));
}

/** A template tag that escapes every value but nested Markup, so that none can be forgotten. */
export function markup(literals: TemplateStringsArray, ...values: Value[]): Markup {
  return {html: String.raw({raw: literals}, ...values.map(renderValue))};
}
