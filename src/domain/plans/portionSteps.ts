/** Amounts that a patient can weigh: steps of 5 g, and of 1 g under 20 g. */
import { LIMITS } from '../../types/generated/limits';

const { minimum: MINIMUM_GRAMS, maximum: MAXIMUM_GRAMS } = LIMITS.MealItem.grams;
const FINE_STEP_LIMIT_GRAMS = 20;

function getStep(grams: number): number {
  return grams < FINE_STEP_LIMIT_GRAMS ? 1 : 5;
}

export function roundToStep(grams: number): number {
  const step = getStep(grams);
  return Math.min(Math.max(Math.round(grams / step) * step, MINIMUM_GRAMS), MAXIMUM_GRAMS);
}

/** Every step from `minimum` to `maximum` inclusive that an item can hold, ascending. */
export function listSteps(minimum: number, maximum: number): number[] {
  const steps = [];
  const limit = Math.min(maximum, MAXIMUM_GRAMS);
  for (let grams = roundToStep(minimum); grams <= limit; grams += getStep(grams)) {
    if (grams >= minimum) {
      steps.push(grams);
    }
  }
  return steps;
}
