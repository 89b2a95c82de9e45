import { describeMeasureCount } from './measureCount';

test.each([
  [25, 'slice', '1 slice'],
  [50, 'slice', '2 slices'],
  [12.5, 'cup', '½ cup'],
  [37.5, 'cup, chopped', '1½ cups, chopped'],
  [50, 'large', '2 large'],
  [50, 'large slice', '2 large slices'],
  [75, 'colher de sopa', '3 colheres de sopa'],
  [50, 'fatia média', '2 fatias médias'],
  [50, 'tapioca', '2 × tapioca'],
  [25, '3 oz', '1 × 3 oz'],
])('%d g at 25 g per %s reads %s', (grams, name, expected) => {
  expect(describeMeasureCount(grams, { name, grams: 25 })).toEqual({
    text: expected,
    isApproximate: false,
  });
});

test('a count between quarters is approximate', () => {
  expect(describeMeasureCount(30, { name: 'cup', grams: 80 })?.isApproximate).toBe(true);
});

test('less than an eighth of a measure has no count', () => {
  expect(describeMeasureCount(5, { name: 'cup', grams: 80 })).toBeNull();
});
