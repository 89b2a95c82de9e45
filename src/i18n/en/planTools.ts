export const planTools = {};
