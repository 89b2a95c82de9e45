import type * as en from '../en/plans';

export const plans: typeof en.plans = {};
