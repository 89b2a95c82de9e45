/** Three real sync clients, random edits and random faults, then a check of the outcome. */
import isEqual from 'fast-deep-equal';
import { compareText } from '../../src/helpers/text';
import { PATIENT_RESOURCES } from '../../src/sync/collections';
import type { SyncedRecord } from '../../src/types/records';
import { createPractice } from './practice';
import {
  discardFailedMutations,
  EditLog,
  listTextMarkers,
  makeRandomEdit,
  pickItem,
  type Random,
} from './simulatedUser';
import type { NetworkFault, TestPhone } from './testPhone';

const FAULT_PROBABILITY = 0.12;
const FAULTS: NetworkFault[] = ['dropRequest', 'dropResponse', 'rejectToken'];
const MAXIMUM_SETTLE_ROUNDS = 100;
/** Short enough that most edits are checked before a user deletes their patient. */
const CHECK_INTERVAL = 250;

export interface SimulationOptions {
  apiUrl: string;
  seed: number;
  operationCount: number;
  /** Runs while the phones sync, to disturb the server. */
  disturbServer?(operationIndex: number): Promise<void>;
}

export interface SimulationResult {
  savedCount: number;
  appliedCount: number;
  failedCount: number;
  /** Edits of a record that a user deleted afterwards. */
  deletedCount: number;
  /** Empty when every replica converged and each edit was applied once or shown as failed. */
  violations: string[];
}

/** The Park-Miller generator. */
function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

async function readAllRecords(phone: TestPhone): Promise<SyncedRecord[]> {
  const patients = await phone.readRecords('patients');
  const records: SyncedRecord[] = [...patients, ...(await phone.readRecords('foods'))];
  for (const patient of patients) {
    for (const resource of PATIENT_RESOURCES) {
      records.push(...(await phone.readRecords(resource, patient.id)));
    }
  }
  return records.sort((left, right) => compareText(left.id, right.id));
}

async function drainQueues(phones: TestPhone[], log: EditLog): Promise<void> {
  for (
    let round = 0;
    round < MAXIMUM_SETTLE_ROUNDS && phones.some(phone => phone.queue.length > 0);
    round += 1
  ) {
    for (const phone of phones) {
      await phone.synchronize();
      await discardFailedMutations(phone, log);
    }
  }
  await Promise.all(phones.map(phone => phone.synchronize()));
}

/** Adds to `result` the outcome of the edits that were saved since the last check. */
function checkEdits(serverRecords: SyncedRecord[], log: EditLog, result: SimulationResult): void {
  const occurrenceCounts = new Map<string, number>();
  for (const marker of serverRecords.flatMap(record => [record.id, ...listTextMarkers(record)])) {
    occurrenceCounts.set(marker, (occurrenceCounts.get(marker) ?? 0) + 1);
  }
  for (const { marker, resource, patientId = '' } of log.savedEdits.slice(result.savedCount)) {
    const occurrenceCount = occurrenceCounts.get(marker) ?? 0;
    const hasFailed = log.failedMarkers.has(marker);
    const isDeleted = log.deletedIds.has(marker) || log.deletedIds.has(patientId);
    if (occurrenceCount !== (isDeleted || hasFailed ? 0 : 1)) {
      result.violations.push(
        `${resource} ${marker}: ${occurrenceCount} on the server, failed=${hasFailed}, deleted=${isDeleted}`,
      );
    }
    result[hasFailed ? 'failedCount' : isDeleted ? 'deletedCount' : 'appliedCount'] += 1;
  }
  result.savedCount = log.savedEdits.length;
}

async function checkConvergence(
  phones: TestPhone[],
  serverRecords: SyncedRecord[],
  result: SimulationResult,
): Promise<void> {
  for (const [index, phone] of phones.entries()) {
    if (phone.queue.length > 0 || !isEqual(await readAllRecords(phone), serverRecords)) {
      result.violations.push(
        `Phone ${index} differs from a fresh download; ${phone.queue.length} mutations are queued`,
      );
    }
  }
}

export async function runSimulation(options: SimulationOptions): Promise<SimulationResult> {
  const { apiUrl, seed, operationCount, disturbServer } = options;
  const random = createRandom(seed);
  const log = new EditLog();
  const result: SimulationResult = {
    savedCount: 0,
    appliedCount: 0,
    failedCount: 0,
    deletedCount: 0,
    violations: [],
  };
  const { first, second, addPhone } = await createPractice(apiUrl);
  const phones = [first, second, await addPhone()];
  let isSettling = false;
  phones.forEach((phone, index) => {
    // Each phone has its own sequence, so that the order of concurrent requests changes no choice.
    const faultRandom = createRandom(seed + index + 1);
    phone.chooseFault = () =>
      !isSettling && faultRandom() < FAULT_PROBABILITY ? pickItem(faultRandom, FAULTS) : undefined;
  });

  async function settleAndCheck(): Promise<void> {
    isSettling = true;
    phones.forEach(phone => phone.adapters.device.setOnline(true));
    await drainQueues(phones, log);
    const serverRecords = await readAllRecords(await addPhone());
    checkEdits(serverRecords, log, result);
    await checkConvergence(phones, serverRecords, result);
    isSettling = false;
  }

  for (let index = 0; index < operationCount; index += 1) {
    const phone = pickItem(random, phones) ?? first;
    await makeRandomEdit(phone, log, random);
    const event = random();
    if (event < 0.04) {
      await phone.restart();
    } else if (event < 0.1) {
      phone.adapters.device.setOnline(random() < 0.7);
    } else if (event < 0.2) {
      await discardFailedMutations(phone, log);
    }
    const syncingPhones = phones.filter(() => random() < 0.2);
    await Promise.all([...syncingPhones.map(other => other.synchronize()), disturbServer?.(index)]);
    if ((index + 1) % CHECK_INTERVAL === 0 || index + 1 === operationCount) {
      await settleAndCheck();
    }
  }
  return result;
}
