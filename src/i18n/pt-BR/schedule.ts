import type * as en from '../en/schedule';

export const schedule: typeof en.schedule = {};
