import type { Plan } from '../types/records';

type Versioned = Pick<Plan, 'version'>;

/** Oldest first. */
export function sortPlanVersions<P extends Versioned>(plans: readonly P[]): P[] {
  return [...plans].sort((left, right) => left.version - right.version);
}

/** The highest version. A queued version is active before the server has set its `isActive`. */
export function findActivePlan<P extends Versioned>(plans: readonly P[]): P | undefined {
  return sortPlanVersions(plans).at(-1);
}
