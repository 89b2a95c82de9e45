import type { Plan } from '../../types/records';

// PLACEHOLDER
export function PlanOutcome(_props: { plan: Plan }) {
  return null;
}
