type NumberProblem = 'invalid' | 'ambiguous';

interface NumberContext {
  /** The field's upper limit. */
  maximum: number;
  /** The most decimal places that the field stores, if it limits them. */
  fractionDigits?: number;
}

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Nobody types thousands into a field whose limit is at most this, such as a weight. */
const SMALL_FIELD_MAXIMUM = 400;

/**
 * Reads a typed number with a comma or a point as its decimal separator. `1.800` is 1800 where
 * three decimals are impossible, 1.8 where thousands are, and ambiguous otherwise.
 */
export function parseNumber(input: string, context: NumberContext): number | NumberProblem {
  const text = input.trim().replace(/\s+/g, ' ');
  if (SINGLE_GROUP.test(text) && context.maximum > SMALL_FIELD_MAXIMUM) {
    const allowsThreeDecimals = (context.fractionDigits ?? 3) >= 3;
    return allowsThreeDecimals ? 'ambiguous' : Number(text.replace(/[.,]/, ''));
  }
  if (PLAIN_NUMBER.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const [, groupedDigits, , fraction] = GROUPED_NUMBER.exec(text) ?? [];
  return groupedDigits
    ? Number(`${groupedDigits.replace(/\D/g, '')}.${fraction ?? ''}`)
    : 'invalid';
}
