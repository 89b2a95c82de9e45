import type * as en from '../en/invites';

export const invites: typeof en.invites = {};
