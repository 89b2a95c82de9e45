import type * as en from '../en/finance';

export const finance: typeof en.finance = {};
