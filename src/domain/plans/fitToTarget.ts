/**
 * Fit to target: a bounded least-squares fit of the grams, rounded to practical steps. Energy has
 * priority over the macros, and the plan's own proportions decide among equally good fits.
 */
import type { Meal, MealItem } from '../../types/records';
import { calculateDayTotals, KCAL_PER_GRAM, MACROS, type Nutrient } from '../nutrients';
import { applyChanges, listItems, type GramsChange } from './mealEdits';
import { listSteps } from './portionSteps';
import { changeItemGrams } from './substitutions';
import { findIndexesWithSum } from './sumSearch';
import type { DailyTargets } from './targets';

const ENERGY_TOLERANCE = 0.02;
const MACRO_TOLERANCE = 0.1;
/** Keeps a sum that is exactly at the tolerance inside it despite floating-point error. */
const KCAL_EPSILON = 1e-6;
/** The weights of the squared errors, which are all fractions of the energy target. */
const ENERGY_WEIGHT = 10;
const MACRO_WEIGHT = 1;
const PROPORTION_WEIGHT = 0.004;
/** Without it, a food with little energy would double or halve at almost no cost. */
const MINIMUM_ENERGY_SHARE = 0.03;
const CONTINUOUS_SWEEP_COUNT = 1000;
const DISCRETE_SWEEP_COUNT = 5;

export type FitTargets = DailyTargets & { kcal: number };

export interface FitResult {
  changes: GramsChange[];
  reachesEnergy: boolean;
  reachesMacros: boolean;
}

interface Objective {
  nutrient: Nutrient;
  weight: number;
  /** The current total minus the target, in the nutrient's unit. */
  error: number;
}

interface Term {
  objective: Objective;
  amountPerGram: number;
}

interface Variable {
  item: MealItem;
  grams: number;
  /** The amounts that the item may take, ascending. Its current amount is always one. */
  options: number[];
  /** The weight of the squared distance from the item's current grams. */
  stiffness: number;
  terms: Term[];
  /** How fast the cost's slope grows with `grams`. */
  curvature: number;
}

const getAmountPerGram = (item: MealItem, nutrient: Nutrient) => item[`${nutrient}100`] / 100;

function createObjectives(items: MealItem[], targets: FitTargets): Objective[] {
  return (['kcal', ...MACROS] as const).flatMap(nutrient => {
    const target = targets[nutrient];
    if (target === null) {
      return [];
    }
    const [weight, kcalPerUnit] =
      nutrient === 'kcal' ? [ENERGY_WEIGHT, 1] : [MACRO_WEIGHT, KCAL_PER_GRAM[nutrient]];
    const total = items.reduce(
      (sum, item) => sum + item.grams * getAmountPerGram(item, nutrient),
      0,
    );
    return { nutrient, weight: weight * (kcalPerUnit / targets.kcal) ** 2, error: total - target };
  });
}

function createVariable(item: MealItem, objectives: Objective[], kcalTarget: number): Variable {
  const { grams } = item;
  const steps = item.isLocked || item.kcal100 === 0 ? [] : listSteps(grams / 2, grams * 2);
  const energyShare = (grams * getAmountPerGram(item, 'kcal')) / kcalTarget;
  const stiffness = (PROPORTION_WEIGHT * Math.max(energyShare, MINIMUM_ENERGY_SHARE)) / grams ** 2;
  const terms = objectives.map(objective => ({
    objective,
    amountPerGram: getAmountPerGram(item, objective.nutrient),
  }));
  return {
    item,
    grams,
    options: [...new Set([...steps, grams])].sort((left, right) => left - right),
    stiffness,
    terms,
    curvature: terms.reduce(
      (sum, { objective, amountPerGram }) => sum + objective.weight * amountPerGram ** 2,
      stiffness,
    ),
  };
}

// This and the next function are the inner loop, where `for…of` would allocate an iterator.
function setGrams(variable: Variable, grams: number): void {
  const { terms } = variable;
  for (let index = 0; index < terms.length; index += 1) {
    const { objective, amountPerGram } = terms[index] as Term;
    objective.error += (grams - variable.grams) * amountPerGram;
  }
  variable.grams = grams;
}

/** The grams that minimise the cost while every other variable stays as it is. */
function findOptimalGrams({ item, grams, stiffness, terms, curvature }: Variable): number {
  let slope = stiffness * (grams - item.grams);
  for (let index = 0; index < terms.length; index += 1) {
    const { objective, amountPerGram } = terms[index] as Term;
    slope += objective.weight * amountPerGram * objective.error;
  }
  return grams - slope / curvature;
}

function clampToOptions({ options }: Variable, grams: number): number {
  return Math.min(Math.max(grams, options[0] ?? grams), options[options.length - 1] ?? grams);
}

function findNearestOption({ options }: Variable, grams: number): number {
  return options.reduce((nearest, option) =>
    Math.abs(option - grams) < Math.abs(nearest - grams) ? option : nearest,
  );
}

/** Coordinate descent, with each move restricted by `constrain`. */
function minimizeCost(
  variables: Variable[],
  sweepCount: number,
  constrain: (variable: Variable, grams: number) => number,
): void {
  for (let sweep = 0; sweep < sweepCount; sweep += 1) {
    for (const variable of variables) {
      setGrams(variable, constrain(variable, findOptimalGrams(variable)));
    }
  }
}

const getKcal = ({ item }: Variable, grams: number) => grams * getAmountPerGram(item, 'kcal');

const sumKcal = (variables: Variable[]) =>
  variables.reduce((sum, variable) => sum + getKcal(variable, variable.grams), 0);

/** Starts the descent from one scale factor for every adjustable item. */
function scaleUniformly(variables: Variable[], kcalTarget: number): void {
  const adjustable = variables.filter(variable => variable.options.length > 1);
  const factor = 1 + (kcalTarget - sumKcal(variables)) / sumKcal(adjustable);
  for (const variable of adjustable) {
    setGrams(variable, clampToOptions(variable, variable.grams * factor));
  }
}

/** Searches all steps when the descent missed the energy target. Returns whether it is met. */
function enforceEnergyTarget(variables: Variable[], kcalTarget: number): boolean {
  const tolerance = kcalTarget * ENERGY_TOLERANCE + KCAL_EPSILON;
  if (Math.abs(sumKcal(variables) - kcalTarget) <= tolerance) {
    return true;
  }
  const kcalOptions = variables.map(variable =>
    variable.options.map(grams => getKcal(variable, grams)),
  );
  const indexes = findIndexesWithSum(kcalOptions, kcalTarget, tolerance);
  indexes?.forEach((optionIndex, variableIndex) => {
    const variable = variables[variableIndex] as Variable;
    setGrams(variable, variable.options[optionIndex] as number);
  });
  return indexes !== null;
}

function meetsMacroTargets(meals: Meal[], targets: FitTargets): boolean {
  const totals = calculateDayTotals(meals);
  return MACROS.every(macro => {
    const target = targets[macro];
    return target === null || Math.abs(totals[macro] - target) <= target * MACRO_TOLERANCE;
  });
}

export function fitToTarget(meals: readonly Meal[], targets: FitTargets): FitResult {
  const items = listItems(meals);
  const objectives = createObjectives(items, targets);
  const variables = items.map(item => createVariable(item, objectives, targets.kcal));

  scaleUniformly(variables, targets.kcal);
  minimizeCost(variables, CONTINUOUS_SWEEP_COUNT, clampToOptions);
  minimizeCost(variables, DISCRETE_SWEEP_COUNT, findNearestOption);
  const reachesEnergy = enforceEnergyTarget(variables, targets.kcal);

  const changes = variables
    .filter(({ item, grams }) => grams !== item.grams)
    .map(({ item, grams }) => ({ before: item, after: changeItemGrams(item, grams) }));
  const reachesMacros = meetsMacroTargets(applyChanges(meals, changes), targets);
  return { changes, reachesEnergy, reachesMacros };
}
