import type * as en from '../en/adherence';

export const adherence: typeof en.adherence = {};
