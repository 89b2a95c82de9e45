import { buildMealItem } from '../../../tests/builders';
import { addSubstitution, changeItemGrams } from './substitutions';

const rice = buildMealItem({ grams: 150, kcal100: 130 });
const potato = buildMealItem({ foodName: 'Potato', grams: 100, kcal100: 87 });

test('a substitution starts at the practical step nearest to equal energy', () => {
  expect(addSubstitution(rice, potato).substitutions).toMatchObject([{ grams: 225 }]);
});

test('a substitution without energy keeps its own amount', () => {
  const item = addSubstitution(rice, { ...potato, kcal100: 0 });
  expect(item.substitutions).toMatchObject([{ grams: 100 }]);
});

test('a suggestion stays within the range of an item', () => {
  const item = addSubstitution(rice, { ...potato, kcal100: 1 });
  expect(item.substitutions).toMatchObject([{ grams: 2000 }]);
});

test('a suggested substitution follows the grams of its item', () => {
  const item = changeItemGrams(addSubstitution(rice, potato), 300);
  expect(item.substitutions).toMatchObject([{ grams: 450 }]);
});

test('a substitution that was set by hand keeps its grams', () => {
  const item = changeItemGrams({ ...rice, substitutions: [potato] }, 300);
  expect(item.substitutions).toMatchObject([{ grams: 100 }]);
});
