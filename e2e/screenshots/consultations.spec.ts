import type { Route } from '@playwright/test';
import {
  AUDIO_UPLOAD_URL,
  buildLongTranscript,
  openLatestConsultation,
  openNewConsultation,
  setTranscriberMode,
  startRecording,
} from '../support/consultations';
import { defineScene } from '../support/screenshots';

defineScene('consultation-record', async ({ phone, t, demo, capture }) => {
  await phone.page.clock.install();
  await phone.launch(demo.api);
  await openNewConsultation(phone, 'Ana Ribeiro');
  await phone.expectText(t('consultations.brief.title'));
  await capture('start');
  await phone.tapRow(t('consultations.brief.lastSummary'));
  await capture('last-summary');
  await phone.tap(t('common.close'));

  await startRecording(phone);
  await phone.page.clock.fastForward('23:30');
  await phone.page.clock.runFor('00:08');
  await capture('recording');
  await phone.tap(t('consultations.assessment'));
  await capture('bar');
  await phone.tap(t('consultations.bar.pause'));
  await capture('bar-paused');
  await phone.tapRow(t('consultations.recorder.paused'));
  await phone.getText(t('consultations.recorder.paused')).scrollIntoViewIfNeeded();
  await capture('paused');
  await phone.tap(t('consultations.recorder.resume'));
  await phone.expectText(t('consultations.status.recording'));
  await phone.setControl('phoneCall', 'active');
  await phone.expectText(t('consultations.recorder.paused'));
  await capture('call');

  await phone.restart();
  await phone.expectText(t('consultations.bar.recovered'));
  await capture('bar-recovered');
  await phone.tapRow(t('consultations.bar.recovered'));
  await phone.expectText(t('consultations.recovered.title'));
  await capture('recovered');
  await phone.tap(t('consultations.deletion.action'));
  await capture('delete');
});

defineScene('consultation-transcribe', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await openNewConsultation(phone, 'Diego Souza');
  await startRecording(phone);
  await phone.setControl('connection', 'offline');
  await phone.tap(t('consultations.recorder.stop'));
  await phone.expectText(t('consultations.waiting.title'));
  await capture('waiting');

  const heldUpload = new Promise<Route>(resolve => {
    void phone.page.route(AUDIO_UPLOAD_URL, resolve, { times: 1 });
  });
  await setTranscriberMode(demo.api, 'fail');
  await phone.setControl('connection', 'online');
  await phone.expectText(t('consultations.uploading.title'));
  await capture('uploading');
  await (await heldUpload).continue();
  await phone.expectText(t('consultations.failed.title'));
  await capture('failed');
  await phone.tap(t('common.back'));
  await phone.openTab(t('patients.tabs.history'));
  await phone.expectText(t('consultations.status.failed'));
  await capture('history');
  await phone.getText(t('consultations.status.failed')).click();

  await setTranscriberMode(demo.api, 'stall');
  await phone.tap(t('common.retry'));
  await phone.expectText(t('consultations.transcribing.title'));
  await capture('transcribing');
  await setTranscriberMode(demo.api, 'work');
  await phone.expectText(t('consultations.editor.summaryHint'));
  await capture('ready');
});

defineScene('consultation-edit', async ({ phone, t, demo, capture }) => {
  const startedAt = new Date().toISOString();
  const fields = { startedAt, consentedAt: startedAt, durationSec: 5212 };
  await demo.api.saveRecord('consultations', {
    ...fields,
    patientId: demo.patients.maria.id,
    transcript: buildLongTranscript(100_000),
    summary: 'Eats six small meals a day.',
  });
  await phone.launch(demo.api);
  await openLatestConsultation(phone, 'Maria');
  await phone.fillFields({ [t('consultations.fields.summary')]: 'Eats five small meals a day.' });
  await phone.tap(t('common.back'));
  await phone.getText('Eats six small meals a day.').click();
  await phone.expectText(t('consultations.editor.draftRestored'));
  await capture('draft');
  await phone.fillFields({ [t('consultations.editor.search')]: 'line 120' });
  await phone.getButton(t('consultations.editor.nextPage')).click();
  await capture('search');
});

defineScene('consultation-long-name', async ({ phone, t, demo, capture }) => {
  await phone.launch(demo.api);
  await openNewConsultation(phone, 'Maria');
  await phone.setControl('connection', 'offline');
  await capture('start-offline');
  await startRecording(phone);
  await phone.tap(t('common.back'));
  await capture('bar');
});

defineScene('consultation-first', async ({ phone, t, demo, capture }) => {
  const startedAt = new Date().toISOString();
  const patientId = demo.patients.felipe.id;
  await demo.api.saveRecord('consultations', { patientId, startedAt, consentedAt: startedAt });
  await phone.launch(demo.api, { microphone: 'denied' });
  await openNewConsultation(phone, 'Clara Nunes');
  await phone.tap(t('consultations.start.record'));
  await capture('consent');
  await phone.tap(t('consultations.consent.confirm'));
  await phone.expectText(t('consultations.permission.title'));
  await capture('denied');
  await phone.tapRow(t('consultations.start.type'));
  await phone.expectText(t('consultations.editor.notesHint'));
  await capture('typed');
  await phone.tap(t('consultations.editor.save'));
  await capture('typed-error');

  await phone.restart();
  await openLatestConsultation(phone, 'Felipe Melo');
  await phone.expectText(t('consultations.remote.title'));
  await capture('remote');
  await phone.tap(t('common.back'));
  await phone.setControl('storage', 'stalled');
  await phone.openTab(t('patients.tabs.overview'));
  await phone.tap(t('overview.actions.consult'));
  await phone.tapRow(t('consultations.start.type'));
  await capture('loading');
});
