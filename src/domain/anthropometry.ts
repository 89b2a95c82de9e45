/** Body indices and their classes. Classify the rounded index, so that figure and label agree. */
import Big from 'big.js';
import { divideHalfUp } from '../helpers/decimal';
import type { Patient } from '../types/records';

/** The sexes for which coefficients and cut-offs are published. */
export const REFERENCE_SEXES = ['F', 'M'] as const;

export type ReferenceSex = (typeof REFERENCE_SEXES)[number];

export type BmiClass =
  | 'severeThinness'
  | 'moderateThinness'
  | 'mildThinness'
  | 'underweight'
  | 'normal'
  | 'overweight'
  | 'obesity1'
  | 'obesity2'
  | 'obesity3';

type MetabolicRisk = 'notIncreased' | 'increased' | 'substantiallyIncreased';

export const ADULT_AGE = 19;
export const LIPSCHITZ_AGE = 60;

/** Each class with its inclusive lower bound, highest first. */
const WHO_BMI_CLASSES: readonly [number, BmiClass][] = [
  [40, 'obesity3'],
  [35, 'obesity2'],
  [30, 'obesity1'],
  [25, 'overweight'],
  [18.5, 'normal'],
  [17, 'mildThinness'],
  [16, 'moderateThinness'],
];
const LIPSCHITZ_NORMAL_BMI = { minimum: 22, maximum: 27 };

/** WHO expert consultation, 2008. The waist bounds are exclusive and the ratio's is inclusive. */
const RISK_CUTOFFS = {
  F: { increasedWaistCm: 80, substantialWaistCm: 88, waistHipRatio: 0.85 },
  M: { increasedWaistCm: 94, substantialWaistCm: 102, waistHipRatio: 0.9 },
};

/** In kg/m², with one decimal. */
export function calculateBmi({ weightKg, heightCm }: { weightKg: number; heightCm: number }) {
  return divideHalfUp(weightKg, new Big(heightCm).times(0.01).pow(2), 1);
}

/** With two decimals. */
export function calculateWaistHipRatio(waistCm: number, hipCm: number): number {
  return divideHalfUp(waistCm, hipCm, 2);
}

export function classifyWhoBmi(bmi: number): BmiClass {
  return WHO_BMI_CLASSES.find(([minimum]) => bmi >= minimum)?.[1] ?? 'severeThinness';
}

export function classifyLipschitzBmi(bmi: number): BmiClass {
  if (bmi < LIPSCHITZ_NORMAL_BMI.minimum) {
    return 'underweight';
  }
  return bmi > LIPSCHITZ_NORMAL_BMI.maximum ? 'overweight' : 'normal';
}

/** Null under `ADULT_AGE`, where a BMI is read on a growth chart. */
export function classifyBmi(bmi: number, age: number): BmiClass | null {
  if (age < ADULT_AGE) {
    return null;
  }
  return age >= LIPSCHITZ_AGE ? classifyLipschitzBmi(bmi) : classifyWhoBmi(bmi);
}

/** The sex whose risk cut-offs apply. WHO publishes none for children or for sex `other`. */
export function findRiskReferenceSex(sex: Patient['sex'], age: number): ReferenceSex | null {
  return sex === 'other' || age < ADULT_AGE ? null : sex;
}

export function classifyWaistRisk(waistCm: number, sex: ReferenceSex): MetabolicRisk {
  const { increasedWaistCm, substantialWaistCm } = RISK_CUTOFFS[sex];
  if (waistCm > substantialWaistCm) {
    return 'substantiallyIncreased';
  }
  return waistCm > increasedWaistCm ? 'increased' : 'notIncreased';
}

export function classifyWaistHipRisk(
  ratio: number,
  sex: ReferenceSex,
): Exclude<MetabolicRisk, 'increased'> {
  return ratio >= RISK_CUTOFFS[sex].waistHipRatio ? 'substantiallyIncreased' : 'notIncreased';
}

/** With one decimal. */
export function calculateLeanMass(weightKg: number, bodyFatPct: number): number {
  return divideHalfUp(new Big(100).minus(bodyFatPct).times(weightKg), 100, 1);
}
