import type * as en from '../en/consultations';

export const consultations: typeof en.consultations = {};
