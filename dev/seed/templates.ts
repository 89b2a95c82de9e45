import type { DemoPractice } from './index';

// PLACEHOLDER
export async function seedTemplates(_practice: DemoPractice): Promise<void> {}
