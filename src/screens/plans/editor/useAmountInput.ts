import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, useValidators } from '../../../context/FormatterContext';
import { roundHalfUp } from '../../../helpers/decimal';
import { parseNumber } from '../../../helpers/parseNumber';
import { LIMITS } from '../../../types/generated/limits';
import type { FoodPortion, HouseholdMeasure } from '../../../types/records';

const limits = LIMITS.MealItem.grams;
const FRACTION_DIGITS = 2;
/** Small enough that `1.500` slices is read as one and a half. */
const MEASURE_COUNT_CONTEXT = { maximum: 100 };

interface Options<P> {
  portion: P;
  /** The field holds a count of this measure instead of grams. */
  measure?: HouseholdMeasure | null;
  /** Invalid text from earlier, which is shown instead of the portion's amount. */
  invalidText?: string;
  changeGrams(portion: P, grams: number): P;
  /** With invalid text, `portion` is the portion as it was before the typing began. */
  onChange(portion: P, invalidText: string | undefined): void;
}

interface Typing<P> {
  text: string;
  /** Each keystroke starts from this, so that `2500` does not leave 250 g behind. */
  original: P;
  result: P;
}

/** A field that applies its amount on every keystroke. */
export function useAmountInput<P extends FoodPortion>(options: Options<P>) {
  const { portion, measure, invalidText, changeGrams, onChange } = options;
  const { t } = useTranslation();
  const { formatInput, formatNumber } = useFormatter();
  const { readNumber } = useValidators();
  const [lastTyping, setLastTyping] = useState<Typing<P> | null>(null);
  // A change from elsewhere, such as an undo, ends the typing.
  const typing = lastTyping?.result === portion ? lastTyping : null;

  /** Returns grams, or the message that explains why `text` is refused. */
  function readGrams(text: string): number | string {
    if (!measure) {
      return readNumber(text, limits, { unit: t('units.g'), fractionDigits: FRACTION_DIGITS });
    }
    const count = parseNumber(text, MEASURE_COUNT_CONTEXT);
    if (typeof count === 'string') {
      return t(`validation.${count}`);
    }
    const grams = roundHalfUp(count * measure.grams, FRACTION_DIGITS);
    const range = { minimum: formatNumber(limits.minimum), maximum: formatNumber(limits.maximum) };
    return grams < limits.minimum || grams > limits.maximum
      ? t('plans.item.measureRange', range)
      : grams;
  }

  function changeText(text: string): void {
    const original = typing?.original ?? portion;
    const grams = readGrams(text);
    const isValid = typeof grams === 'number';
    const result = isValid ? changeGrams(original, grams) : original;
    setLastTyping({ text, original, result });
    onChange(result, isValid ? undefined : text);
  }

  const typedText = invalidText ?? typing?.text;
  const reading = typedText === undefined ? portion.grams : readGrams(typedText);
  const isClearedForTyping = typing?.text === '';
  const amount = roundHalfUp(portion.grams / (measure?.grams ?? 1), FRACTION_DIGITS);
  return {
    error: typeof reading === 'string' && !isClearedForTyping ? reading : undefined,
    inputProps: {
      value: typedText ?? formatInput(amount),
      inputMode: 'decimal',
      selectTextOnFocus: true,
      maxLength: 8,
      onChangeText: changeText,
      onBlur: () => setLastTyping(null),
    } as const,
  };
}
