import { randomUUID } from 'node:crypto';
import { addSubstitution } from '../../src/domain/plans/substitutions';
import type { Food, FoodPortion, Meal, MealItem } from '../../src/types/records';
import type { DemoPractice } from './index';

// Name; kcal, protein, carbohydrate and fat per 100 g; a household measure and its grams.
const FOODS = {
  egg: ['Egg, boiled', 155, 12.6, 1.1, 10.6, 'large', 50],
  oats: ['Oats, rolled', 379, 13.2, 67.7, 6.5, 'cup', 80],
  banana: ['Banana', 89, 1.1, 22.8, 0.3, 'medium', 118],
  rice: ['Rice, brown', 123, 2.7, 25.6, 1, 'cup', 195],
  beans: ['Feijão preto', 132, 8.9, 23.7, 0.5, 'ladle', 86],
  chicken: ['Chicken breast, grilled', 165, 31, 0, 3.6, 'fillet', 120],
  oil: ['Olive oil', 884, 0, 0, 100, 'tablespoon', 13],
  apple: ['Apple', 52, 0.3, 13.8, 0.2, 'medium', 180],
  almonds: ['Almonds', 579, 21.2, 21.6, 49.9, 'handful', 25],
  salmon: ['Salmon, baked', 206, 22.1, 0, 12.4, 'fillet', 120],
  potato: ['Sweet potato, baked', 90, 2, 20.7, 0.2, 'medium', 150],
  broccoli: ['Broccoli, steamed', 35, 2.4, 7.2, 0.4, 'cup', 150],
  yogurt: ['Yogurt, plain', 61, 3.5, 4.7, 3.3, 'pot', 170],
} as const;

type FoodKey = keyof typeof FOODS;

export type MealRow = [name: string, time: string, gramsByFood: Partial<Record<FoodKey, number>>];

const MEALS: MealRow[] = [
  ['Breakfast', '07:30', { egg: 100, oats: 40, banana: 118 }],
  ['Lunch', '12:30', { rice: 195, beans: 86, chicken: 120, oil: 13 }],
  ['Afternoon snack', '16:00', { apple: 180, almonds: 25 }],
  ['Dinner', '19:30', { salmon: 120, potato: 150, broccoli: 150 }],
];

const SUBSTITUTES: Partial<Record<FoodKey, FoodKey[]>> = {
  oats: ['potato'],
  rice: ['potato'],
  chicken: ['salmon', 'egg'],
};

function buildPortion(foods: Food[], key: FoodKey, grams: number): FoodPortion {
  const food = foods.find(({ name }) => name === FOODS[key][0]) as Food;
  const { id: foodId, name: foodName, kcal100, protein100, carb100, fat100, measures } = food;
  const snapshot = { foodId, foodName, kcal100, protein100, carb100, fat100 };
  return { ...snapshot, grams, measure: measures[0] ?? null };
}

function buildItem(foods: Food[], key: FoodKey, grams: number): MealItem {
  const portion = buildPortion(foods, key, grams);
  const item: MealItem = { ...portion, id: randomUUID(), isLocked: false, substitutions: [] };
  return (SUBSTITUTES[key] ?? [])
    .map(substituteKey => buildPortion(foods, substituteKey, grams))
    .reduce(addSubstitution, item);
}

/** `foods` are the records that `seedPlans` created. */
export function buildDemoMeals(foods: Food[], rows: MealRow[]): Meal[] {
  return rows.map(([name, time, gramsByFood]) => ({
    id: randomUUID(),
    name,
    time,
    instructions: name === 'Lunch' ? 'Fill half the plate with salad.' : '',
    items: Object.entries(gramsByFood).map(([key, grams]) =>
      buildItem(foods, key as FoodKey, grams),
    ),
  }));
}

export async function seedPlans({ api, patients, getDate }: DemoPractice): Promise<void> {
  const foods: Food[] = [];
  for (const row of Object.values(FOODS)) {
    const [name, kcal100, protein100, carb100, fat100, measureName, grams] = row;
    const measures = [{ name: measureName, grams }];
    foods.push(
      await api.saveRecord('foods', { name, kcal100, protein100, carb100, fat100, measures }),
    );
  }

  // Patient, name, start offset, kcal target, active-energy target, meal count.
  const rows = [
    [patients.ana, 'Weight loss', -132, 1500, 400, 3],
    [patients.ana, 'Weight loss, phase 2', -62, 1800, 500, 4],
    [patients.diego, 'Steady glucose', -70, 1800, 0, 4],
    [patients.elisa, 'Heart health', -45, 1750, 450, 4],
  ] as const;
  for (const [patient, name, dayOffset, kcalTarget, activeKcalTarget, mealCount] of rows) {
    await api.saveRecord('plans', {
      patientId: patient.id,
      name,
      startDate: getDate(dayOffset),
      kcalTarget,
      activeKcalTarget,
      instructions: 'Drink two litres of water through the day.',
      meals: buildDemoMeals(foods, MEALS.slice(0, mealCount)),
    });
  }
}
