import { en } from './en';
import { ptBR } from './pt-BR';

/** Each key with the names of the values that its text interpolates. */
function describeTexts(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return describeTexts(value, `${prefix}${key}.`);
    }
    const names = new Set(value.match(/{{(?!count}})\w+}}/g));
    return [`${prefix}${key} ${[...names].sort().join()}`];
  });
}

test('both languages have the same keys and interpolated values', () => {
  expect(describeTexts(ptBR).sort()).toEqual(describeTexts(en).sort());
});
