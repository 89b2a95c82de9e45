/** Body fat from skinfolds: a protocol's equation gives body density, and Siri's converts it. */
import { roundHalfUp, sumDecimals } from '../helpers/decimal';
import { LIMITS } from '../types/generated/limits';
import type { Schemas } from '../types/records';
import type { ReferenceSex } from './anthropometry';

export type Skinfolds = Schemas['Skinfolds'];
export type SkinfoldProtocol = Skinfolds['protocol'];
export type SkinfoldSite = Exclude<keyof Skinfolds, 'protocol' | 'coefficientSex'>;

export const SKINFOLD_PROTOCOLS = [
  'jacksonPollock3',
  'jacksonPollock7',
  'durninWomersley',
] as const satisfies readonly SkinfoldProtocol[];

const SEVEN_SITES: readonly SkinfoldSite[] = [
  'chestMm',
  'midaxillaryMm',
  'tricepsMm',
  'subscapularMm',
  'abdomenMm',
  'suprailiacMm',
  'thighMm',
];
const FOUR_SITES: readonly SkinfoldSite[] = [
  'bicepsMm',
  'tricepsMm',
  'subscapularMm',
  'suprailiacMm',
];
const SKINFOLD_SITES: readonly SkinfoldSite[] = [...SEVEN_SITES, 'bicepsMm'];

interface SkinfoldEquation {
  sites: readonly SkinfoldSite[];
  /** The ages of the study's subjects, inclusive. */
  ages: { minimum: number; maximum: number };
  /** The sum beyond which the fitted curve turns and more fat would give a lower estimate. */
  maximumSumMm: number;
  /** In g/cm³. */
  calculateDensity(sumMm: number, age: number): number;
}

type EquationCurve = Pick<SkinfoldEquation, 'maximumSumMm' | 'calculateDensity'>;

/** Density = a − b·sum + c·sum² − d·age. */
function createJacksonPollockCurve(a: number, b: number, c: number, d: number): EquationCurve {
  return {
    maximumSumMm: b / (2 * c),
    calculateDensity: (sumMm, age) => a - b * sumMm + c * sumMm ** 2 - d * age,
  };
}

/** The coefficients of each age band, youngest first. */
const DURNIN_WOMERSLEY_BANDS = [
  { belowAge: 20, F: { c: 1.1549, m: 0.0678 }, M: { c: 1.162, m: 0.063 } },
  { belowAge: 30, F: { c: 1.1599, m: 0.0717 }, M: { c: 1.1631, m: 0.0632 } },
  { belowAge: 40, F: { c: 1.1423, m: 0.0632 }, M: { c: 1.1422, m: 0.0544 } },
  { belowAge: 50, F: { c: 1.1333, m: 0.0612 }, M: { c: 1.162, m: 0.07 } },
];
const DURNIN_WOMERSLEY_OLDEST_BAND = { F: { c: 1.1339, m: 0.0645 }, M: { c: 1.1715, m: 0.0779 } };

/** Density = c − m·log₁₀(sum). */
function createDurninWomersleyCurve(sex: ReferenceSex): EquationCurve {
  return {
    maximumSumMm: Infinity,
    calculateDensity(sumMm, age) {
      const band = DURNIN_WOMERSLEY_BANDS.find(({ belowAge }) => age < belowAge);
      const { c, m } = (band ?? DURNIN_WOMERSLEY_OLDEST_BAND)[sex];
      return c - m * Math.log10(sumMm);
    },
  };
}

export const SKINFOLD_EQUATIONS: Record<
  SkinfoldProtocol,
  Record<ReferenceSex, SkinfoldEquation>
> = {
  jacksonPollock3: {
    F: {
      sites: ['tricepsMm', 'suprailiacMm', 'thighMm'],
      ages: { minimum: 18, maximum: 55 },
      ...createJacksonPollockCurve(1.0994921, 0.0009929, 0.0000023, 0.0001392),
    },
    M: {
      sites: ['chestMm', 'abdomenMm', 'thighMm'],
      ages: { minimum: 18, maximum: 61 },
      ...createJacksonPollockCurve(1.10938, 0.0008267, 0.0000016, 0.0002574),
    },
  },
  jacksonPollock7: {
    F: {
      sites: SEVEN_SITES,
      ages: { minimum: 18, maximum: 55 },
      ...createJacksonPollockCurve(1.097, 0.00046971, 0.00000056, 0.00012828),
    },
    M: {
      sites: SEVEN_SITES,
      ages: { minimum: 18, maximum: 61 },
      ...createJacksonPollockCurve(1.112, 0.00043499, 0.00000055, 0.00028826),
    },
  },
  durninWomersley: {
    F: {
      sites: FOUR_SITES,
      ages: { minimum: 16, maximum: 68 },
      ...createDurninWomersleyCurve('F'),
    },
    M: {
      sites: FOUR_SITES,
      ages: { minimum: 17, maximum: 72 },
      ...createDurninWomersleyCurve('M'),
    },
  },
};

/** Siri, 1961. */
export function convertDensityToBodyFat(density: number): number {
  return 495 / density - 450;
}

/** Keeps the sites that `protocol` uses. Null when none of them has a value. */
export function buildSkinfolds(
  protocol: SkinfoldProtocol,
  coefficientSex: ReferenceSex,
  getSiteValue: (site: SkinfoldSite) => number | null,
): Skinfolds | null {
  const { sites } = SKINFOLD_EQUATIONS[protocol][coefficientSex];
  const values = mapSkinfoldSites(site => (sites.includes(site) ? getSiteValue(site) : null));
  const isEmpty = sites.every(site => values[site] === null);
  return isEmpty ? null : { protocol, coefficientSex, ...values };
}

export function mapSkinfoldSites<Value>(
  getValue: (site: SkinfoldSite) => Value,
): Record<SkinfoldSite, Value> {
  const entries = SKINFOLD_SITES.map(site => [site, getValue(site)]);
  return Object.fromEntries(entries) as Record<SkinfoldSite, Value>;
}

export type BodyFatEstimate =
  | { status: 'outsideAges'; minimum: number; maximum: number }
  | { status: 'incomplete' }
  | { status: 'implausible'; sumMm: number }
  | { status: 'estimated'; sumMm: number; bodyFatPct: number };

/** The estimate has one decimal and lies within the range that an assessment accepts. */
export function estimateBodyFat(
  equation: SkinfoldEquation,
  age: number,
  getSiteValue: (site: SkinfoldSite) => number | null,
): BodyFatEstimate {
  if (age < equation.ages.minimum || age > equation.ages.maximum) {
    return { status: 'outsideAges', ...equation.ages };
  }
  const values = equation.sites.map(getSiteValue).filter(value => value !== null);
  if (values.length < equation.sites.length) {
    return { status: 'incomplete' };
  }
  const sumMm = sumDecimals(values).toNumber();
  const bodyFatPct = roundHalfUp(convertDensityToBodyFat(equation.calculateDensity(sumMm, age)), 1);
  const { minimum, maximum } = LIMITS.AssessmentValues.bodyFatPct;
  if (sumMm > equation.maximumSumMm || bodyFatPct < minimum || bodyFatPct > maximum) {
    return { status: 'implausible', sumMm };
  }
  return { status: 'estimated', sumMm, bodyFatPct };
}
