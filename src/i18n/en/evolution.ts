export const evolution = {};
