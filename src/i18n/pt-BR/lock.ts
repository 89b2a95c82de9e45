import type * as en from '../en/lock';

export const lock: typeof en.lock = {};
