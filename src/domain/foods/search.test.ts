import { putRecentFirst, searchFoods, toSearchableFood } from './search';

const NUTRIENTS = { kcal100: 0, protein100: 0, carb100: 0, fat100: 0, measures: [] };

function searchNames(names: string[], query: string): string[] {
  const foods = names.map(name => toSearchableFood({ ...NUTRIENTS, id: name, name }));
  return searchFoods(foods, query).map(food => food.name);
}

test.each([
  ['feijao', 'Feijão preto'],
  ['PRETO fei', 'Feijão preto'],
  ['strawberry', 'Strawberries, raw'],
  ['eggs', 'Egg, boiled'],
  ['peito de frango', 'Chicken breast'],
  ['pães', 'Pão francês'],
  ['pães', 'Pães sortidos'],
  ['limões', 'Lemons, raw'],
  ['amendoins', 'Amendoim torrado'],
  ['tomatoes', 'Tomato, raw'],
  ['(raw', 'Strawberries, raw'],
])('%s finds %s', (query, name) => {
  expect(searchNames(['Water', name], query)).toEqual([name]);
});

test('every prefix of a name finds it', () => {
  const name = 'Babyfood, cookies with berries and tomatoes';
  const prefixes = Array.from(name, (_, index) => name.slice(0, index + 1));

  expect(prefixes.filter(prefix => searchNames([name], prefix).length === 0)).toEqual([]);
});

test('the food itself ranks above dishes and longer words', () => {
  expect(searchNames(['Eggplant', 'Bagel, egg', 'Egg, boiled'], 'egg')).toEqual([
    'Egg, boiled',
    'Bagel, egg',
    'Eggplant',
  ]);
});

test('a whole Portuguese word is not completed to another food', () => {
  expect(searchNames(['Cassava, raw', 'Apples, raw'], 'maçã')).toEqual(['Apples, raw']);
});

test('an empty query keeps the order', () => {
  expect(searchNames(['Bagel, egg', 'Egg'], ' ')).toEqual(['Bagel, egg', 'Egg']);
});

test('recent foods come first, newest first', () => {
  const foods = ['a', 'b', 'c', 'd'].map(id => ({ id }));

  expect(putRecentFirst(foods, ['d', 'deleted', 'b']).map(food => food.id)).toEqual([...'dbac']);
});
