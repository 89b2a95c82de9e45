import type { Food } from '../../src/types/records';
import type { DemoPractice } from './index';
import { buildDemoMeals, type MealRow } from './plans';

const BALANCED_MEALS: MealRow[] = [
  ['Breakfast', '07:30', { egg: 100, oats: 40, banana: 118 }],
  ['Morning snack', '10:00', { yogurt: 170 }],
  ['Lunch', '12:30', { rice: 195, beans: 86, chicken: 120, oil: 13 }],
  ['Afternoon snack', '16:00', { apple: 180, almonds: 25 }],
  ['Dinner', '19:30', { salmon: 120, potato: 150, broccoli: 150 }],
];

const TRAINING_MEALS: MealRow[] = [
  ['Breakfast', '06:30', { egg: 150, oats: 80, banana: 118 }],
  ['Lunch', '12:30', { rice: 390, beans: 172, chicken: 180, oil: 13 }],
  ['Afternoon snack', '16:00', { yogurt: 170, almonds: 25 }],
  ['Dinner', '20:00', { salmon: 180, potato: 300, broccoli: 150 }],
];

export async function seedTemplates({ api }: DemoPractice): Promise<void> {
  const { items: foods } = await api.sendRequest<{ items: Food[] }>({ url: '/foods' });
  await api.saveRecord('planTemplates', {
    name: 'Balanced, five meals',
    kcalTarget: 1800,
    activeKcalTarget: 400,
    macroTargets: { unit: 'percent', protein: 25, carb: 45, fat: 30 },
    instructions: 'Drink two litres of water through the day.\nEat slowly, away from screens.',
    meals: buildDemoMeals(foods, BALANCED_MEALS),
  });
  await api.saveRecord('planTemplates', {
    name: 'Training day',
    kcalTarget: 2700,
    activeKcalTarget: 800,
    macroTargets: { unit: 'gramsPerKg', protein: 2, carb: null, fat: null },
    instructions: 'Have the afternoon snack an hour before training.',
    meals: buildDemoMeals(foods, TRAINING_MEALS),
  });
}
