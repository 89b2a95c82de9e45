export const adherence = {};
