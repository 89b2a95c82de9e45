export const energyNeeds = {};
