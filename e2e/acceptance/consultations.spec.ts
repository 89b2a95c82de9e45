import type { ApiSession } from '../../dev/seed/apiSession';
import type { Consultation } from '../../src/types/records';
import {
  AUDIO_UPLOAD_URL,
  buildLongTranscript,
  countAudioFiles,
  openLatestConsultation,
  openNewConsultation,
  setTranscriberMode,
  startRecording,
} from '../support/consultations';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { damageStoredValue } from '../support/storage';

const ANA = { name: 'Ana Ribeiro', birthDate: '1990-03-15', sex: 'F', heightCm: 170 } as const;

async function expectSampleTranscript(phone: Phone) {
  await expect(phone.getField('Transcript')).toHaveValue(/^This is a sample transcript/);
}

async function listConsultations(account: ApiSession): Promise<Consultation[]> {
  return (await account.sendRequest<{ items: Consultation[] }>({ url: '/consultations' })).items;
}

async function launchAndOpenNewConsultation(phone: Phone, account: ApiSession, controls = {}) {
  await account.saveRecord('patients', ANA);
  await phone.launch(account, controls);
  await openNewConsultation(phone, ANA.name);
}

async function launchAndRecord(phone: Phone, account: ApiSession) {
  await launchAndOpenNewConsultation(phone, account);
  await startRecording(phone);
}

async function launchAndStallTranscription(phone: Phone, account: ApiSession) {
  await setTranscriberMode(account, 'stall');
  await launchAndRecord(phone, account);
  await phone.tap('Stop');
  await phone.expectText('Transcribing…');
}

async function launchAndOpenTranscript(phone: Phone, account: ApiSession, transcript: string) {
  const { id: patientId } = await account.saveRecord('patients', ANA);
  const startedAt = '2026-03-02T13:00:00.000Z';
  const fields = { patientId, startedAt, consentedAt: startedAt, summary: 'Eats late.' };
  await account.saveRecord('consultations', { ...fields, transcript });
  await phone.launch(account);
  await openLatestConsultation(phone, ANA.name);
}

test('check 12: a recording stopped offline waits, fails on a refusal, and Retry transcribes it', async ({
  phone,
  account,
}) => {
  await launchAndRecord(phone, account);
  await phone.setControl('connection', 'offline');
  await phone.tap('Stop');
  await phone.expectText('Waiting for a connection');

  await setTranscriberMode(account, 'fail');
  await phone.setControl('connection', 'online');
  await phone.expectText('Transcription failed');
  expect(await listConsultations(account)).toMatchObject([{ status: 'failed' }]);
  expect(await countAudioFiles(phone)).toBe(1);

  await setTranscriberMode(account, 'work');
  await phone.tap('Retry');
  await expectSampleTranscript(phone);
  await expect(phone.getField('Summary')).toHaveValue(/^This is a sample summary/);
  await expect.poll(() => countAudioFiles(phone)).toBe(0);
  expect(await listConsultations(account)).toMatchObject([{ status: 'ready', audioDeleted: true }]);
});

test('a recording made offline fails while the whole server refuses, and Retry transcribes it', async ({
  phone,
  account,
}) => {
  await launchAndOpenNewConsultation(phone, account);
  await phone.setControl('connection', 'offline');
  await startRecording(phone);
  await phone.tap('Stop');
  await phone.expectText('Waiting for a connection');

  await phone.page.route('**/api/**', route => route.fulfill({ status: 503 }));
  await phone.setControl('connection', 'online');
  await phone.expectText('Transcription failed');

  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await expectSampleTranscript(phone);
});

test('a refused upload is still failed, with Retry, after a restart', async ({
  phone,
  account,
}) => {
  await launchAndRecord(phone, account);
  await phone.page.route(AUDIO_UPLOAD_URL, route => route.fulfill({ status: 503 }));
  await phone.tap('Stop');
  await phone.expectText(/^The server did not accept the recording/);
  await phone.page.unrouteAll();

  await phone.restart();
  await openLatestConsultation(phone, ANA.name);
  await phone.tap('Retry');
  await expectSampleTranscript(phone);
});

test('the screen shows Transcribing… until the transcript arrives', async ({ phone, account }) => {
  await launchAndStallTranscription(phone, account);
  await setTranscriberMode(account, 'work');
  await expectSampleTranscript(phone);
});

test('a transcript that arrives on another screen is announced', async ({ phone, account }) => {
  await launchAndStallTranscription(phone, account);
  await phone.tap('Back');
  await setTranscriberMode(account, 'work');
  await phone.expectText('A transcript is ready');
  await phone.tap('Open');
  await expectSampleTranscript(phone);
});

test('the upload names the chosen language', async ({ phone, account }) => {
  await launchAndOpenNewConsultation(phone, account);
  await phone.chooseRadio('Português (Brasil)');
  await startRecording(phone);
  await phone.tap('Stop');
  await expect(phone.getField('Transcript')).toHaveValue(/^Esta é uma transcrição de exemplo/);
});

test('a recording cut off by a restart is offered for transcription', async ({
  phone,
  account,
}) => {
  await launchAndRecord(phone, account);
  await phone.restart();
  await phone.tapRow('A recording was interrupted');
  await phone.tap('Transcribe');
  await expectSampleTranscript(phone);
});

test('audio is found again when the list of recordings is damaged', async ({ phone, account }) => {
  await launchAndRecord(phone, account);
  await damageStoredValue(phone, account, 'recordings');
  await phone.restart();
  await phone.tapRow('A recording was interrupted');
  await phone.expectText(/of audio was recovered/);
});

test('a phone call pauses the recording, which resumes in a new segment', async ({
  phone,
  account,
}) => {
  await launchAndRecord(phone, account);
  await phone.setControl('phoneCall', 'active');
  await phone.expectText(/^A call or another app took the microphone/);
  await phone.setControl('phoneCall', 'none');
  await phone.tap('Resume');
  await phone.expectText('Recording');
  await expect.poll(() => countAudioFiles(phone)).toBe(2);
});

test('the recording stops by itself at 90 minutes', async ({ phone, account }) => {
  await phone.page.clock.install();
  await launchAndRecord(phone, account);
  await phone.page.clock.fastForward('01:31:00');
  await expectSampleTranscript(phone);
  await expect.poll(() => listConsultations(account)).toMatchObject([{ durationSec: 5400 }]);
});

test('the bar leads back to a recording that continues on another screen', async ({
  phone,
  account,
}) => {
  await launchAndRecord(phone, account);
  await phone.tap('Assessment');
  await phone.tapRow('Recording · Ana Ribeiro');
  await phone.expectText('Stops by itself at 90:00');
});

test('starting a second consultation leads to the running one', async ({ phone, account }) => {
  await account.saveRecord('patients', { ...ANA, name: 'Bruno Lima' });
  await launchAndRecord(phone, account);
  await phone.tap('Back');
  await phone.tap('Back');
  await openNewConsultation(phone, 'Bruno Lima');
  await phone.expectText(/^Ana Ribeiro · consent given/);
});

test('a denied microphone is explained, with a link to the settings', async ({
  phone,
  account,
}) => {
  await launchAndOpenNewConsultation(phone, account, { microphone: 'denied' });
  await phone.tap('Start recording');
  await phone.tap('Yes, start recording');
  await phone.expectText('Microphone is off');
  await phone.tap('Open settings');
  expect(await phone.takeSharedItem()).toMatchObject({ kind: 'url' });
});

test('a patient who declines gets a typed consultation in the history', async ({
  phone,
  account,
}) => {
  await launchAndOpenNewConsultation(phone, account);
  await phone.tap('Start recording');
  await phone.tap('Cancel');
  await phone.tapRow('Type notes instead');
  await phone.fillFields({ Notes: 'Skips breakfast.' });
  await phone.tap('Save to history');
  await phone.openTab('History');
  await phone.expectText('Skips breakfast.');
  await expect
    .poll(() => listConsultations(account))
    .toMatchObject([{ consentedAt: null, status: 'ready', summary: 'Skips breakfast.' }]);
});

test('deleting a running consultation removes its audio', async ({ phone, account }) => {
  await launchAndRecord(phone, account);
  await phone.tap('Delete consultation');
  await phone.tap('Delete');
  await expect.poll(() => countAudioFiles(phone)).toBe(0);
  await expect.poll(() => listConsultations(account)).toEqual([]);
});

test('unsaved edits survive a restart', async ({ phone, account }) => {
  await launchAndOpenTranscript(phone, account, 'I eat late.');
  await phone.fillFields({ Transcript: 'I eat late on Fridays.' });
  await phone.tap('Back');
  await phone.tapRow('Consultation ');
  await phone.expectText('Your unsaved changes were kept.');

  await phone.restart();
  await openLatestConsultation(phone, ANA.name);
  await expect(phone.getField('Transcript')).toHaveValue('I eat late on Fridays.');
});

test('discarding edits restores the saved transcript', async ({ phone, account }) => {
  await launchAndOpenTranscript(phone, account, 'I eat late.');
  await phone.fillFields({ Transcript: 'I eat early.' });
  await phone.tap('Discard changes');
  await phone.tap('Discard');
  await expect(phone.getField('Transcript')).toHaveValue('I eat late.');
});

test('an edit found by search in a 100,000-character transcript changes nothing else', async ({
  phone,
  account,
}) => {
  const transcript = buildLongTranscript(100_000);
  await launchAndOpenTranscript(phone, account, transcript);
  await phone.fillFields({ 'Find in transcript': 'line 1200 of' });
  const field = phone.getField('Transcript');
  await expect(field).toHaveValue(/Line 1200 of/);
  await field.fill((await field.inputValue()).replace('Line 1200 of', 'Edited part of'));
  await phone.tap('Save to history');
  await expect
    .poll(async () => (await listConsultations(account))[0]?.transcript)
    .toBe(transcript.replace('Line 1200 of', 'Edited part of'));
});
