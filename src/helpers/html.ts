import escapeHtml from 'escape-html';

/** Markup that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated value except nested `html` templates. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    strings.reduce((markup, text, index) => markup + text + renderValue(values[index]), ''),
  );
}

/** Escaped text cannot contain this comment. */
const SLOT = new Html('<!--slot-->');

/** The markup before and after `slot`, for content that is too large to build at once. */
export function splitAtSlot(render: (slot: Html) => Html): [opening: string, closing: string] {
  const [opening = '', closing = ''] = render(SLOT).markup.split(SLOT.markup);
  return [opening, closing];
}
