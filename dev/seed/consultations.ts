import type { DemoPractice } from './index';

// PLACEHOLDER
export async function seedConsultations(_practice: DemoPractice): Promise<void> {}
