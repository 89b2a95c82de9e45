import type * as en from '../en/foodImport';

export const foodImport: typeof en.foodImport = {};
