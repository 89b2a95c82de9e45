import { normalizeText } from './text';

const MAXIMUM_STEM_LENGTH = 80;

/** `('Meal plan', 'Ângela Sá')` gives `meal-plan-angela-sa`, which is safe in any path. */
export function createFileStem(...parts: string[]): string {
  return normalizeText(parts.join(' '))
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAXIMUM_STEM_LENGTH)
    .replace(/^-|-$/g, '');
}
