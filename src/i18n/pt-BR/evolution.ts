import type * as en from '../en/evolution';

export const evolution: typeof en.evolution = {};
