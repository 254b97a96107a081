import escapeHtml from 'lodash/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === null || value === false ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes each value, unless it is a result of this tag. An array is concatenated, and null and
 * false are left out. The result's source is the HTML.
 */
export function html(strings, ...values) {
  return new Markup(strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text));
}
