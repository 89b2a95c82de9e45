import Big from 'big.js';

/** Rounds half up in decimal arithmetic, where 4.05 gives 4.1 and `toFixed` gives 4.0. */
export function roundHalfUp(value: Big | number, fractionDigits = 0): number {
  return new Big(value).round(fractionDigits, Big.roundHalfUp).toNumber();
}

export function sumDecimals(values: readonly (Big | number)[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

const Quotient = Big();

/** Calculates only `fractionDigits` decimals, where `div` calculates 20 and is many times slower. */
export function divideHalfUp(
  dividend: Big | number,
  divisor: Big | number,
  fractionDigits = 0,
): number {
  Quotient.DP = fractionDigits;
  return new Quotient(dividend).div(divisor).toNumber();
}
