import type * as en from '../en/overview';

export const overview: typeof en.overview = {};
