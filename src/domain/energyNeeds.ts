/** Daily energy needs in kcal: resting energy × activity factor + goal adjustment. */
import Big from 'big.js';
import { roundHalfUp } from '../helpers/decimal';
import { LIMITS } from '../types/generated/limits';
import type { Assessment } from '../types/records';
import { ADULT_AGE, calculateLeanMass, type ReferenceSex } from './anthropometry';

export const ENERGY_EQUATIONS = [
  'mifflinStJeor',
  'harrisBenedict',
  'faoWhoUnu',
  'cunningham',
] as const;

export type EnergyEquation = (typeof ENERGY_EQUATIONS)[number];

export interface EnergyInputs {
  /** Null until the nutritionist picks the coefficients for sex `other`. */
  sex: ReferenceSex | null;
  age: number;
  weightKg: number;
  heightCm: number;
  leanMassKg: number | null;
}

type RestingEnergy =
  { status: 'calculated'; kcal: number } | { status: 'outsideAges' | 'needsSex' | 'needsLeanMass' };

/** Kcal = constant + perKg·weight + perCm·height + perYear·age. */
interface Coefficients {
  constant: number;
  perKg: number;
  perCm?: number;
  perYear?: number;
}

/** Each equation's age bands by sex, oldest first. */
const AGE_BANDS: Record<
  Exclude<EnergyEquation, 'cunningham'>,
  Record<ReferenceSex, readonly (Coefficients & { fromAge: number })[]>
> = {
  mifflinStJeor: {
    F: [{ fromAge: ADULT_AGE, constant: -161, perKg: 10, perCm: 6.25, perYear: -5 }],
    M: [{ fromAge: ADULT_AGE, constant: 5, perKg: 10, perCm: 6.25, perYear: -5 }],
  },
  // As revised by Roza and Shizgal in 1984.
  harrisBenedict: {
    F: [{ fromAge: ADULT_AGE, constant: 447.593, perKg: 9.247, perCm: 3.098, perYear: -4.33 }],
    M: [{ fromAge: ADULT_AGE, constant: 88.362, perKg: 13.397, perCm: 4.799, perYear: -5.677 }],
  },
  // The 2004 report's Schofield equations. Its bands overlap; a boundary age takes the older band.
  faoWhoUnu: {
    F: [
      { fromAge: 60, constant: 658.5, perKg: 9.082 },
      { fromAge: 30, constant: 845.6, perKg: 8.126 },
      { fromAge: 18, constant: 486.6, perKg: 14.818 },
      { fromAge: 10, constant: 692.6, perKg: 13.384 },
      { fromAge: 3, constant: 485.9, perKg: 20.315 },
      { fromAge: 0, constant: -31.1, perKg: 58.317 },
    ],
    M: [
      { fromAge: 60, constant: 587.7, perKg: 11.711 },
      { fromAge: 30, constant: 873.1, perKg: 11.472 },
      { fromAge: 18, constant: 692.2, perKg: 15.057 },
      { fromAge: 10, constant: 658.2, perKg: 17.686 },
      { fromAge: 3, constant: 504.3, perKg: 22.706 },
      { fromAge: 0, constant: -30.4, perKg: 59.512 },
    ],
  },
};

/** The recorded lean mass, or the one that the recorded body fat implies. */
export function findLeanMass({ leanMassKg, bodyFatPct, weightKg }: Assessment): number | null {
  return leanMassKg ?? (bodyFatPct === null ? null : calculateLeanMass(weightKg, bodyFatPct));
}

function calculateCunningham({ age, leanMassKg }: EnergyInputs): RestingEnergy {
  if (age < ADULT_AGE) {
    return { status: 'outsideAges' };
  }
  return leanMassKg === null
    ? { status: 'needsLeanMass' }
    : { status: 'calculated', kcal: new Big(leanMassKg).times(22).plus(500).toNumber() };
}

/** Not rounded. */
export function calculateRestingEnergy(
  equation: EnergyEquation,
  inputs: EnergyInputs,
): RestingEnergy {
  if (equation === 'cunningham') {
    return calculateCunningham(inputs);
  }
  const { sex, age, weightKg, heightCm } = inputs;
  // An equation covers the same ages for both sexes, so the age is checked even without a sex.
  const band = AGE_BANDS[equation][sex ?? 'F'].find(({ fromAge }) => age >= fromAge);
  if (!band) {
    return { status: 'outsideAges' };
  }
  if (sex === null) {
    return { status: 'needsSex' };
  }
  const { constant, perKg, perCm = 0, perYear = 0 } = band;
  const kcal = new Big(constant)
    .plus(new Big(perKg).times(weightKg))
    .plus(new Big(perCm).times(heightCm))
    .plus(new Big(perYear).times(age));
  return { status: 'calculated', kcal: kcal.toNumber() };
}

export type ActivityLevel = 'sedentary' | 'light' | 'moderate' | 'vigorous' | 'extreme';

interface ActivityFactor {
  level: ActivityLevel;
  factor: number;
}

type ActivityScale = readonly [ActivityFactor, ...ActivityFactor[]];

const CONVENTIONAL_SCALE: ActivityScale = [
  { level: 'sedentary', factor: 1.2 },
  { level: 'light', factor: 1.375 },
  { level: 'moderate', factor: 1.55 },
  { level: 'vigorous', factor: 1.725 },
  { level: 'extreme', factor: 1.9 },
];
const FAO_SCALE: ActivityScale = [
  { level: 'light', factor: 1.53 },
  { level: 'moderate', factor: 1.76 },
  { level: 'vigorous', factor: 2.25 },
];

/** FAO/WHO/UNU has its own factors, which are not interchangeable with the conventional ones. */
export function getActivityScale(equation: EnergyEquation): ActivityScale {
  return equation === 'faoWhoUnu' ? FAO_SCALE : CONVENTIONAL_SCALE;
}

/** A level that the equation's scale lacks takes the nearest level that it has. */
export function findActivityFactor(equation: EnergyEquation, level: ActivityLevel): ActivityFactor {
  const scale = getActivityScale(equation);
  const nearest = level === 'extreme' ? scale.at(-1) : undefined;
  return scale.find(entry => entry.level === level) ?? nearest ?? scale[0];
}

interface EnergyTarget {
  expenditureKcal: number;
  /** The expenditure plus the adjustment. */
  neededKcal: number;
  /** `neededKcal`, clamped to the targets that a plan accepts. */
  kcalTarget: number;
}

export function calculateEnergyTarget(
  restingKcal: number,
  activityFactor: number,
  adjustmentKcal: number,
): EnergyTarget {
  const { minimum, maximum } = LIMITS.PlanValues.kcalTarget;
  const expenditureKcal = roundHalfUp(new Big(restingKcal).times(activityFactor));
  const neededKcal = expenditureKcal + adjustmentKcal;
  const kcalTarget = Math.min(Math.max(neededKcal, minimum), maximum);
  return { expenditureKcal, neededKcal, kcalTarget };
}
