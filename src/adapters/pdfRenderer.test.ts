import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { html } from '../helpers/html';
import { renderPrintDocument } from '../helpers/printDocument';
import { renderPdf } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/cache/document.pdf' })),
}));

async function getNativeOptions(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const author = { name: 'Marina Costa', registerNumber: '' };
  await renderPdf(renderPrintDocument({ language: 'en', title: 'Plan', author, body: html`Oats` }));
  return jest.mocked(generatePDF).mock.lastCall?.[0];
}

test('iOS takes its margins only from the native padding', async () => {
  const options = await getNativeOptions('ios');
  expect(options?.padding).toBe(45);
  expect(options?.html).not.toContain('@page');
});

test('the iOS background has the six hex digits that the library parses', async () => {
  expect((await getNativeOptions('ios'))?.bgColor).toMatch(/^#[\da-f]{6}$/i);
});

test('Android takes its margins from the page rule', async () => {
  expect((await getNativeOptions('android'))?.html).toContain('@page');
});

test("Android resolves fonts against the app's assets", async () => {
  expect(await getNativeOptions('android')).toMatchObject({
    baseURL: 'file:///android_asset/fonts/',
    html: expect.stringContaining("url('Literata-Regular.ttf')"),
  });
});

test("the part of the document that fits Android's system log is blank", async () => {
  expect((await getNativeOptions('android'))?.html.slice(0, 4096).trim()).toBe('');
});
