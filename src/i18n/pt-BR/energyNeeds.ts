import type * as en from '../en/energyNeeds';

export const energyNeeds: typeof en.energyNeeds = {};
