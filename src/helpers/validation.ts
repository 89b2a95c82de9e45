/** Yup schemas for form fields. Their limits come from the API, through `LIMITS`. */
import type { TFunction } from 'i18next';
import * as yup from 'yup';
import { roundHalfUp } from './decimal';
import type { Formatter } from './formatter';
import { parseNumber } from './parseNumber';

interface NumberLimits {
  minimum: number;
  maximum: number;
}

interface NumberOptions {
  unit?: string;
  /** 0 for an integer, 2 for money. Unlimited by default. */
  fractionDigits?: number;
}

export type Validators = ReturnType<typeof createValidators>;

export function createValidators(t: TFunction, formatter: Formatter) {
  /** Returns the typed number, or the message that explains why it is refused. */
  function readNumber(text: string, limits: NumberLimits, options: NumberOptions): number | string {
    const { unit = '', fractionDigits } = options;
    const value = parseNumber(text, { maximum: limits.maximum, fractionDigits });
    if (typeof value === 'string') {
      return t(`validation.${value}`);
    }
    if (value < limits.minimum || value > limits.maximum) {
      const minimum = formatter.formatDecimal(limits.minimum, 2);
      const maximum = formatter.formatDecimal(limits.maximum, 2);
      return t('validation.range', { minimum, maximum, unit }).trim();
    }
    if (fractionDigits !== undefined && roundHalfUp(value, fractionDigits) !== value) {
      return fractionDigits === 0
        ? t('validation.integer')
        : t('validation.decimals', { count: fractionDigits });
    }
    return value;
  }

  /** Casts the field's text to a number, or to null when it is empty. */
  function optionalNumber(limits: NumberLimits, options: NumberOptions = {}) {
    return yup
      .number()
      .transform((_value, text: unknown) => {
        if (typeof text !== 'string') {
          return text;
        }
        const result = text.trim() === '' ? null : readNumber(text, limits, options);
        return typeof result === 'string' ? NaN : result;
      })
      .typeError(({ originalValue }) => String(readNumber(originalValue, limits, options)))
      .nullable()
      .default(null);
  }

  function optionalText({ maxLength }: { maxLength: number }) {
    const count = formatter.formatNumber(maxLength);
    return yup
      .string()
      .trim()
      .max(maxLength, t('validation.tooLong', { maximum: count }))
      .default('');
  }

  return {
    readNumber,
    optionalNumber,
    optionalText,
    requiredNumber: (limits: NumberLimits, options?: NumberOptions) =>
      optionalNumber(limits, options).required(t('validation.required')),
    requiredText: (limits: { maxLength: number }) =>
      optionalText(limits).required(t('validation.required')),
    /** A date, a time, a record id or one option of a list. */
    requiredChoice: <Value extends string = string>() =>
      yup.string<Value>().required(t('validation.required')),
    optionalEmail: () =>
      optionalText({ maxLength: 254 }).matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
        message: t('validation.email'),
        excludeEmptyString: true,
      }),
  };
}
