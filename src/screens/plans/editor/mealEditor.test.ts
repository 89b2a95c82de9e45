import { buildMeal, buildMealItem } from '../../../../tests/builders';
import { MealEditor } from './mealEditor';

const rice = buildMealItem();
const beans = buildMealItem({ foodName: 'Beans' });
const lunch = buildMeal({ items: [rice, beans] });
const dinner = buildMeal({ name: 'Dinner' });

const createEditor = () => new MealEditor({ meals: [lunch, dinner], invalidAmounts: {} });

test('editing an item keeps the identity of the other items and meals, so they skip rendering', () => {
  const editor = createEditor();
  editor.replaceItem(lunch.id, { ...rice, grams: 200 });
  const [editedLunch, otherMeal] = editor.getMeals();
  expect(editedLunch?.items[1]).toBe(beans);
  expect(otherMeal).toBe(dinner);
});

test('a valid amount that stays valid notifies no subscriber', () => {
  const editor = createEditor();
  const listener = jest.fn();
  editor.state.subscribe(listener);
  editor.setInvalidAmount(rice.id, undefined);
  expect(listener).not.toHaveBeenCalled();
});

test('the invalid amount of a removed item does not block saving', () => {
  const editor = createEditor();
  editor.setInvalidAmount(rice.id, '2500');
  editor.updateItems(lunch.id, () => [beans]);
  expect(editor.findInvalidItem()).toBeUndefined();
});
