export const foodImport = {};
