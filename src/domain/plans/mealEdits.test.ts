import { buildMeal, buildMealItem } from '../../../tests/builders';
import {
  copyMeal,
  copyMealsOfOtherPatient,
  listItems,
  moveEntry,
  positionMealByTime,
  revertChanges,
} from './mealEdits';

const breakfast = buildMeal({ time: '07:30' });
const lunch = buildMeal({ time: '12:30' });
const dinner = buildMeal({ time: '19:30' });

test('a meal moves to the given index', () => {
  expect(moveEntry([breakfast, lunch, dinner], breakfast, 1)).toEqual([lunch, breakfast, dinner]);
});

test('a new meal goes before the first later one', () => {
  expect(positionMealByTime([breakfast, dinner], lunch)).toEqual([breakfast, lunch, dinner]);
});

test('a meal whose time changed is moved, not repeated', () => {
  const lateMeal = { ...breakfast, time: '22:00' };
  expect(positionMealByTime([breakfast, lunch], lateMeal)).toEqual([lunch, lateMeal]);
});

test('a copied meal shares no id with its source', () => {
  const meals = [lunch, copyMeal(lunch)];
  expect(new Set([...meals, ...listItems(meals)].map(entry => entry.id)).size).toBe(4);
});

test("another patient's meals are copied without their instructions", () => {
  const meals = copyMealsOfOtherPatient([{ ...lunch, instructions: 'Take with metformin' }]);
  expect(meals).toMatchObject([{ name: 'Lunch', instructions: '', items: [{ grams: 150 }] }]);
});

test('reverting changes keeps an edit that was made after them', () => {
  const changes = [buildMealItem(), buildMealItem()].map(before => ({
    before,
    after: { ...before, grams: 200 },
  }));
  const items = changes.map(({ after }, index) => (index === 0 ? after : { ...after, grams: 90 }));
  const meals = revertChanges([buildMeal({ items })], changes);
  expect(listItems(meals).map(item => item.grams)).toEqual([150, 90]);
});
