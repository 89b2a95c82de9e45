/**
 * How the replica is partitioned. A partition is one stored value and the unit of loading, so a
 * screen reads a few small partitions however large the practice is.
 */
import type { Plan, RecordOf, Resource, SyncedRecord } from '../types/records';

export interface Entry {
  id: string;
  patientId?: string;
}

export interface Collection<E extends Entry = Entry> {
  name: string;
  resource: Resource;
  /** The keys of the partitions that list `record`. */
  getKeys(record: SyncedRecord): string[];
  toEntry(record: SyncedRecord): E;
}

/** In dependency order: a record refers only to resources before its own. */
export const RESOURCES = [
  'profiles',
  'patients',
  'foods',
  'planTemplates',
  'plans',
  'assessments',
  'appointments',
  'payments',
  'consultations',
  'activityDays',
] as const satisfies readonly Resource[];

export const PATIENT_RESOURCES = RESOURCES.slice(RESOURCES.indexOf('plans'));

/** Records that belong to no patient are spread over 16 partitions by their id's first digit. */
export const PRACTICE_KEYS = [...'0123456789abcdef'];

export function getPrimaryKey({
  id,
  patientId,
}: {
  id: string;
  patientId?: string | null;
}): string {
  return patientId ?? id.charAt(0);
}

function defineCollection<R extends Resource>(
  name: string,
  resource: R,
  getKeys: (record: RecordOf<R>) => string[],
): Collection<RecordOf<R>> {
  return {
    name,
    resource,
    getKeys: record => getKeys(record as RecordOf<R>),
    toEntry: record => record as RecordOf<R>,
  };
}

const PRIMARY_COLLECTIONS = new Map<Resource, Collection>(
  RESOURCES.map(resource => [
    resource,
    defineCollection(resource, resource, record => [getPrimaryKey(record)]),
  ]),
);

/** The collection that holds each record of `resource` exactly once. */
export function getPrimaryCollection<R extends Resource>(resource: R): Collection<RecordOf<R>> {
  return PRIMARY_COLLECTIONS.get(resource) as Collection<RecordOf<R>>;
}

/** Keyed by the start's month in UTC, as `YYYY-MM`. */
export const APPOINTMENTS_BY_MONTH = defineCollection(
  'appointmentsByMonth',
  'appointments',
  appointment => [appointment.start.slice(0, 7)],
);

export const UNPAID_KEY = 'unpaid';

/** Keyed by the due month and by the paid month, as `YYYY-MM`, or `UNPAID_KEY` while unpaid. */
export const PAYMENTS_BY_MONTH = defineCollection('paymentsByMonth', 'payments', payment => [
  payment.dueDate.slice(0, 7),
  payment.paidDate?.slice(0, 7) ?? UNPAID_KEY,
]);

export const ACTIVITY_BY_DATE = defineCollection('activityByDate', 'activityDays', day => [
  day.date,
]);

export type PlanTarget = Pick<
  Plan,
  'id' | 'patientId' | 'version' | 'startDate' | 'activeKcalTarget'
>;

/** Plan versions without their meals, keyed by the first digit of the patient id. */
export const PLAN_TARGETS: Collection<PlanTarget> = {
  ...defineCollection('planTargets', 'plans', plan => [plan.patientId.charAt(0)]),
  toEntry(record) {
    const { id, patientId, version, startDate, activeKcalTarget } = record as Plan;
    return { id, patientId, version, startDate, activeKcalTarget };
  },
};

const ALL_COLLECTIONS: Collection[] = [
  ...PRIMARY_COLLECTIONS.values(),
  APPOINTMENTS_BY_MONTH,
  PAYMENTS_BY_MONTH,
  ACTIVITY_BY_DATE,
  PLAN_TARGETS,
];

const COLLECTIONS_BY_RESOURCE = new Map(
  RESOURCES.map(resource => [
    resource,
    ALL_COLLECTIONS.filter(collection => collection.resource === resource),
  ]),
);

export function getCollections(resource: Resource): Collection[] {
  return COLLECTIONS_BY_RESOURCE.get(resource) ?? [];
}

export function getPartitionName(collection: Collection, key: string): string {
  return `${collection.name}/${key}`;
}

export function getPrimaryPartitionName(
  resource: Resource,
  record: { id: string; patientId?: string | null },
): string {
  return getPartitionName(getPrimaryCollection(resource), getPrimaryKey(record));
}
