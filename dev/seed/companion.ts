import type { DemoPractice } from './index';

// PLACEHOLDER
export async function seedCompanion(_practice: DemoPractice): Promise<void> {}
