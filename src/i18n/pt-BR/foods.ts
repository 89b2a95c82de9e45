import type * as en from '../en/foods';

export const foods: typeof en.foods = {};
