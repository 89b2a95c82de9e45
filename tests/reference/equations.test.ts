/** Reproduces published and peer-tested worked examples of the clinical equations. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  calculateBmi,
  calculateWaistHipRatio,
  classifyLipschitzBmi,
  classifyWaistHipRisk,
  classifyWaistRisk,
  classifyWhoBmi,
  type ReferenceSex,
} from '../../src/domain/anthropometry';
import {
  calculateEnergyTarget,
  calculateRestingEnergy,
  type EnergyEquation,
} from '../../src/domain/energyNeeds';
import {
  convertDensityToBodyFat,
  SKINFOLD_EQUATIONS,
  type SkinfoldProtocol,
} from '../../src/domain/skinfolds';

/** A case has only the inputs of its equation. */
interface Inputs {
  sex: ReferenceSex;
  age_years: number;
  weight_kg: number;
  height_cm: number;
  lean_mass_kg: number;
  resting_kcal_per_day: number;
  activity_factor: number;
  skinfolds_mm: Record<string, number>;
  skinfold_sum_mm: number;
  body_density: number;
  bmi: number;
  waist_cm: number;
  hip_cm: number;
}

type Results = Record<string, number | string>;

interface EquationCase {
  equation: string;
  inputs: Inputs;
  expected: Results;
  tolerance: number;
}

/** Equations and variants in the case file that the app does not offer. */
const UNUSED_EQUATIONS = ['katch_mcardle'];
const UNUSED_RESULTS = ['class_sisvan'];
/** For a case that gives no age because its equation has no age term. */
const DEFAULT_AGE = 30;

function loadCases(): EquationCase[] {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REFERENCE_DATA_DIRECTORY is not set');
  }
  return JSON.parse(readFileSync(join(directory, 'equations/equation_cases.json'), 'utf8')).cases;
}

/** `obesity1` gives `obesity_class_1`, and `notIncreased` gives `not_increased`. */
function toCaseLabel(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`).replace(/\d/, '_class_$&');
}

function evaluateEnergy(equation: EnergyEquation, inputs: Inputs): Results {
  const energy = calculateRestingEnergy(equation, {
    sex: inputs.sex,
    age: inputs.age_years ?? DEFAULT_AGE,
    weightKg: inputs.weight_kg,
    heightCm: inputs.height_cm ?? 0,
    leanMassKg: inputs.lean_mass_kg,
  });
  return { kcal_per_day: energy.status === 'calculated' ? energy.kcal : energy.status };
}

function evaluateSkinfolds(protocol: SkinfoldProtocol, inputs: Inputs): Results {
  const { sites, calculateDensity } = SKINFOLD_EQUATIONS[protocol][inputs.sex];
  const siteNames = sites.map(site => site.replace('Mm', '').replace('abdomen', 'abdominal'));
  const sumMm =
    inputs.skinfold_sum_mm ?? siteNames.reduce((sum, name) => sum + inputs.skinfolds_mm[name], 0);
  const density = calculateDensity(sumMm, inputs.age_years);
  return { body_density: density, body_fat_percent: convertDensityToBodyFat(density) };
}

const EVALUATORS: Record<string, (inputs: Inputs) => Results> = {
  mifflin_st_jeor: inputs => evaluateEnergy('mifflinStJeor', inputs),
  harris_benedict_1984: inputs => evaluateEnergy('harrisBenedict', inputs),
  fao_who_unu_2004: inputs => evaluateEnergy('faoWhoUnu', inputs),
  cunningham_1980: inputs => evaluateEnergy('cunningham', inputs),
  total_energy_expenditure: ({ resting_kcal_per_day, activity_factor }) => ({
    kcal_per_day: calculateEnergyTarget(resting_kcal_per_day, activity_factor, 0).expenditureKcal,
  }),
  jackson_pollock_3_site: inputs => evaluateSkinfolds('jacksonPollock3', inputs),
  jackson_pollock_7_site: inputs => evaluateSkinfolds('jacksonPollock7', inputs),
  durnin_womersley: inputs => evaluateSkinfolds('durninWomersley', inputs),
  siri: inputs => ({ body_fat_percent: convertDensityToBodyFat(inputs.body_density) }),
  who_adult_bmi(inputs) {
    const bmi =
      inputs.bmi ?? calculateBmi({ weightKg: inputs.weight_kg, heightCm: inputs.height_cm });
    return { bmi, class: toCaseLabel(classifyWhoBmi(bmi)) };
  },
  lipschitz_bmi: ({ bmi }) => ({ class: toCaseLabel(classifyLipschitzBmi(bmi)) }),
  who_waist: ({ waist_cm, sex }) => ({ risk: toCaseLabel(classifyWaistRisk(waist_cm, sex)) }),
  who_waist_hip_ratio({ waist_cm, hip_cm, sex }) {
    const ratio = calculateWaistHipRatio(waist_cm, hip_cm);
    return { ratio, risk: toCaseLabel(classifyWaistHipRisk(ratio, sex)) };
  },
};

test.each(loadCases().filter(({ equation }) => !UNUSED_EQUATIONS.includes(equation)))(
  '$equation reproduces $expected from $inputs',
  ({ equation, inputs, expected, tolerance }) => {
    const results = EVALUATORS[equation](inputs);
    for (const name of Object.keys(expected).filter(key => !UNUSED_RESULTS.includes(key))) {
      const expectedValue = expected[name];
      if (typeof expectedValue === 'number') {
        expect(Math.abs(Number(results[name]) - expectedValue)).toBeLessThanOrEqual(tolerance);
      } else {
        expect(results[name]).toBe(expectedValue);
      }
    }
  },
);
