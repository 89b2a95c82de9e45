import type { HouseholdMeasure } from '../../src/types/records';

/** By a measure's whole name, or else by the part before its comma. */
const TRANSLATIONS = new Map(
  Object.entries({
    cup: 'xícara',
    tbsp: 'colher de sopa',
    tablespoon: 'colher de sopa',
    tsp: 'colher de chá',
    small: 'unidade pequena',
    medium: 'unidade média',
    large: 'unidade grande',
    serving: 'porção',
    'serving, small': 'porção pequena',
    'serving, medium': 'porção média',
    'serving, packet': 'sachê',
    'serving, 1 packet': 'sachê',
    'ear, small': 'espiga pequena',
    'ear, medium': 'espiga média',
    portion: 'porção',
    packet: 'sachê',
    slice: 'fatia',
    piece: 'pedaço',
    square: 'quadrado',
    fillet: 'filé',
    steak: 'bife',
    link: 'gomo',
    container: 'pote',
    can: 'lata',
    scoop: 'dose',
    clove: 'dente',
    leaf: 'folha',
  }),
);

/** Measures that name the food itself, such as one beet. */
const UNIT_NAMES = new Set(
  `beet cake chop cracker cucumber date drumstick egg fruit grape kernel leek liver olive pita pod
  pomegranate prune roll spear sprout thigh`.split(/\s+/),
);

function translateName(name: string): string | undefined {
  const [noun = ''] = name.split(',');
  return TRANSLATIONS.get(name) ?? (UNIT_NAMES.has(noun) ? 'unidade' : TRANSLATIONS.get(noun));
}

/** Leaves out the measures that have no translation. */
export function translateMeasures(measures: HouseholdMeasure[]): HouseholdMeasure[] {
  return measures.flatMap(({ name, grams }) => {
    const translation = translateName(name);
    return translation ? { name: translation, grams } : [];
  });
}
