import { findAllergyMatches } from './allergies';

test.each([
  ['milk', 'Cheese, cheddar'],
  ['Milk', 'Iogurte natural'],
  ['leite', 'Yogurt, plain'],
  ['Intolerância à lactose', 'Queijo minas'],
  ['APLV', 'Requeijão cremoso'],
  ['eggs', 'Omelete de queijo'],
  ['Peanuts', 'Paçoca'],
  ['tree nuts', 'Castanha-do-Brasil, crua'],
  ['frutos do mar', 'Crustaceans, shrimp, cooked'],
  ['doença celíaca', 'Bread, whole-wheat'],
  ['allergic to strawberries', 'Morango, cru'],
  ['morango', 'Strawberries, raw'],
  ['vegetarian', 'Frango, peito, grelhado'],
  ['gluten', 'Molho de soja'],
  ['milk', 'Milk, lactose-free'],
  ['milk', 'Peanut butter and cheese crackers'],
])('%s flags %s', (allergies, foodName) => {
  expect(findAllergyMatches(foodName, allergies)).toEqual([allergies]);
});

test.each([
  ['egg', 'Eggplant, raw'],
  ['nuts', 'Squash, butternut'],
  ['nuts', 'Coconut, raw'],
  ['milk', 'Peanut butter'],
  ['milk', 'Leite de coco'],
  ['leite', 'Couve, manteiga, crua'],
  ['peanuts', 'Peas, green'],
  ['gluten', 'Bread, gluten-free'],
  ['lactose', 'Leite sem lactose'],
  ['wheat', 'Buckwheat'],
  ['fish', 'Chocolate, dark, 70-85% cacao solids'],
  ['red wine', 'Beans, red kidney'],
  ['carne de porco', 'Carne, bovina, patinho'],
  ['No known food allergies', 'Fast food, no salt'],
  ['', 'Milk'],
])('%s does not flag %s', (allergies, foodName) => {
  expect(findAllergyMatches(foodName, allergies)).toEqual([]);
});

test('only the matching entries are returned, as written', () => {
  expect(findAllergyMatches('Cheese omelet', 'Lactose, shrimp and Eggs')).toEqual([
    'Lactose',
    'Eggs',
  ]);
});
