import isEqual from 'fast-deep-equal';
import type { CalendarDate, Plan } from '../types/records';

type Versioned = Pick<Plan, 'version'>;

/** Oldest first. */
export function sortPlanVersions<P extends Versioned>(plans: readonly P[]): P[] {
  return [...plans].sort((left, right) => left.version - right.version);
}

/** The highest version. A queued version is active before the server has set its `isActive`. */
export function findActivePlan<P extends Versioned>(plans: readonly P[]): P | undefined {
  return sortPlanVersions(plans).at(-1);
}

/** What a plan and a template have in common. */
export type PlanContent = Pick<
  Plan,
  'name' | 'kcalTarget' | 'activeKcalTarget' | 'macroTargets' | 'instructions' | 'meals'
>;

export function pickPlanContent(source: PlanContent): PlanContent {
  const { name, kcalTarget, activeKcalTarget, macroTargets, instructions, meals } = source;
  return { name, kcalTarget, activeKcalTarget, macroTargets, instructions, meals };
}

export function getNextVersion(activePlan: Versioned | undefined): number {
  return (activePlan?.version ?? 0) + 1;
}

/** A start date that was left at its default is not a change. */
export function isNewVersion(
  edited: PlanContent & Pick<Plan, 'startDate'>,
  activePlan: Plan,
  defaultStartDate: CalendarDate,
): boolean {
  return (
    ![defaultStartDate, activePlan.startDate].includes(edited.startDate) ||
    !isEqual(pickPlanContent(edited), pickPlanContent(activePlan))
  );
}
