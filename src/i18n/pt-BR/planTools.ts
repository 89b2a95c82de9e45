import type * as en from '../en/planTools';

export const planTools: typeof en.planTools = {};
