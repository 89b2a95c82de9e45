import type { TFunction } from 'i18next';
import { createMeasureFormatter } from '../../../components/assessments/measureFormatter';
import { createPlanFormatter } from '../../../components/plans/planFormatter';
import type { Formatter } from '../../../helpers/formatter';

export type DocumentContext = ReturnType<typeof createDocumentContext>;

function memoizeText<Format extends (...values: never) => unknown>(formatText: Format): Format {
  const texts = new Map<string, unknown>();
  function getText(...values: never) {
    const key = JSON.stringify(values);
    let text = texts.get(key);
    if (text === undefined) {
      text = Reflect.apply(formatText, undefined, values);
      texts.set(key, text);
    }
    return text;
  }
  return getText as Format;
}

/**
 * The texts and formats of one export. A practice repeats the same labels, numbers and dates in
 * every record, and i18next, Intl and date-fns are slow, so each is formatted once.
 */
export function createDocumentContext(appT: TFunction, appFormatter: Formatter) {
  const t = memoizeText(appT);
  const formatter: Formatter = {
    ...appFormatter,
    formatDate: memoizeText(appFormatter.formatDate),
    formatDecimal: memoizeText(appFormatter.formatDecimal),
    formatMoney: memoizeText(appFormatter.formatMoney),
    formatNumber: memoizeText(appFormatter.formatNumber),
  };
  return {
    t,
    formatter,
    measureFormatter: createMeasureFormatter(t, formatter),
    planFormatter: createPlanFormatter(t, formatter),
  };
}
