import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ApiSession } from '../../dev/seed/apiSession';
import type { Phone } from './phone';

export const AUDIO_UPLOAD_URL = '**/consultations/*/audio';

/** Makes the dev worker's fake transcriber work, fail or stall for `account`. */
export async function setTranscriberMode(account: ApiSession, mode: 'work' | 'fail' | 'stall') {
  const directory = join(process.env.E2E_DATA_DIRECTORY as string, 'fake-transcriber');
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, account.credentials.user.id), mode);
}

export async function openNewConsultation(phone: Phone, patientName: string) {
  await phone.openPatient(patientName);
  await phone.tap(phone.t('overview.actions.consult'));
}

export async function openLatestConsultation(phone: Phone, patientName: string) {
  await phone.openPatient(patientName);
  await phone.openTab(phone.t('patients.tabs.history'));
  const name = new RegExp(`^${phone.t('consultations.title')} `);
  await phone.page.getByRole('button', { name }).first().click();
}

export async function startRecording(phone: Phone) {
  await phone.tap(phone.t('consultations.start.record'));
  await phone.tap(phone.t('consultations.consent.confirm'));
  await phone.page.getByRole('timer').filter({ hasNotText: '00:00' }).waitFor();
}

export function countAudioFiles(phone: Phone): Promise<number> {
  return phone.page.evaluate(
    () => Object.keys(localStorage).filter(key => key.startsWith('audio:')).length,
  );
}

/** Numbered lines, so that a test can name one: `Line 1200 of the conversation…`. */
export function buildLongTranscript(minimumLength: number): string {
  const lines: string[] = [];
  for (let length = 0; length < minimumLength; length += (lines.at(-1) as string).length) {
    lines.push(`Line ${lines.length + 1} of the conversation is about meals, sleep and training.`);
  }
  return lines.join('\n');
}
