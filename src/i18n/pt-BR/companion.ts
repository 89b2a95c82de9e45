import type * as en from '../en/companion';

export const companion: typeof en.companion = {};
