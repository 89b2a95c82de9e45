import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import type { TFunction } from 'i18next';
import type { Language } from '../i18n/languages';
import type { CalendarDate, Instant } from '../types/records';
import { countDaysBetween, toLocalDate, toWallClock } from './calendar';
import { roundHalfUp } from './decimal';
import { capitalize } from './text';

const DATE_LOCALES = { en: enGB, 'pt-BR': ptBR };
const DATE_PATTERNS = {
  en: {
    short: 'd MMM',
    medium: 'd MMM yyyy',
    long: 'd MMMM yyyy',
    weekday: 'EEE, d MMM',
    weekdayOnly: 'EEE',
    month: 'MMMM',
    monthShort: 'MMM',
    monthYear: 'MMMM yyyy',
  },
  'pt-BR': {
    short: 'd MMM',
    medium: 'd MMM yyyy',
    long: "d 'de' MMMM 'de' yyyy",
    weekday: 'EEEEEE, d MMM',
    weekdayOnly: 'EEEEEE',
    month: 'MMMM',
    monthShort: 'MMM',
    monthYear: "MMMM 'de' yyyy",
  },
};
/** These stand alone as labels. The other styles can be part of a sentence. */
const CAPITALIZED_STYLES = ['weekdayOnly', 'month', 'monthShort', 'monthYear'];
const RELATIVE_DAY_KEYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

type DateStyle = keyof typeof DATE_PATTERNS.en;
export type Formatter = ReturnType<typeof createFormatter>;

interface FormatterOptions {
  language: Language;
  timeZone: string;
  currency: string;
  today: CalendarDate;
  t: TFunction;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(language: Language, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = language + JSON.stringify(options);
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(language, options);
    numberFormats.set(key, numberFormat);
  }
  return numberFormat;
}

export function createFormatter({ language, timeZone, currency, today, t }: FormatterOptions) {
  function formatDigits(value: number, minimum: number, maximum: number): string {
    const options = { minimumFractionDigits: minimum, maximumFractionDigits: maximum };
    return getNumberFormat(language, options).format(roundHalfUp(value, maximum));
  }

  /** The `short` and `weekday` styles add the year when it is not the current one. */
  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const needsYear =
      ['short', 'weekday'].includes(style) && date.slice(0, 4) !== today.slice(0, 4);
    const pattern = DATE_PATTERNS[language][style] + (needsYear ? ' yyyy' : '');
    const text = format(toLocalDate(date), pattern, { locale: DATE_LOCALES[language] })
      // date-fns abbreviates sábado without its accent.
      .replace(/^sab\b/, 'sáb');
    return CAPITALIZED_STYLES.includes(style) ? capitalize(text) : text;
  }

  function formatMoney(amount: number): string {
    return getNumberFormat(language, { style: 'currency', currency }).format(amount);
  }

  /** `Today`, `Tomorrow`, `Yesterday` or `Mon, 11 Jan`. */
  function formatDay(date: CalendarDate): string {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    return key ? t(key) : capitalize(formatDate(date, 'weekday'));
  }

  return {
    language,
    timeZone,
    currency,
    today,
    currencySymbol: formatMoney(0).replace(/[\d\s.,]/g, ''),
    formatMoney,
    formatDate,
    formatDay,
    /** Exactly `fractionDigits` decimals: `1,235` or `42.0`. */
    formatNumber: (value: number, fractionDigits = 0) =>
      formatDigits(value, fractionDigits, fractionDigits),
    /** At most `fractionDigits` decimals: `79` or `79.5`. */
    formatDecimal: (value: number, fractionDigits = 1) => formatDigits(value, 0, fractionDigits),
    /** The text that a form field starts with: every stored decimal and no grouping. */
    formatInput: (value: number | null | undefined) =>
      String(value ?? '').replace('.', language === 'en' ? '.' : ','),
    formatTime: (instant: Instant) => toWallClock(instant, timeZone).time,
    /** `Today, 10:00`. */
    formatDayAndTime(instant: Instant): string {
      const { date, time } = toWallClock(instant, timeZone);
      return `${formatDay(date)}, ${time}`;
    },
  };
}
