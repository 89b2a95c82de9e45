import { buildAssessment } from '../../../tests/builders';
import { createFormatter } from '../../helpers/formatter';
import { createI18n } from '../../i18n';
import type { Language } from '../../i18n/languages';
import { renderProgressReport, type ProgressReport } from './progressReport';

function renderReport(overrides: Partial<ProgressReport> = {}, language: Language = 'en'): string {
  const { t } = createI18n(language);
  const settings = { timeZone: 'America/Sao_Paulo', currency: 'BRL', today: '2027-01-11' };
  const report = {
    author: { name: 'Marina Costa', registerNumber: 'CRN-3 12345' },
    patientName: 'Ângela Sá',
    assessments: [
      buildAssessment({ date: '2026-12-01', weightKg: 75.5, notes: 'Confidential remark' }),
      buildAssessment({ date: '2027-01-04', weightKg: 72, waistCm: 79 }),
    ],
    plans: [],
    ...overrides,
  };
  return renderProgressReport(report, t, createFormatter({ ...settings, language, t })).markup;
}

test('the letterhead names the nutritionist and the register number', () => {
  expect(renderReport()).toMatch(/Marina Costa[^]*CRN-3 12345/);
});

test('only measures recorded twice have a chart', () => {
  const chartTitles = [...renderReport().matchAll(/<figcaption>\s*<strong>(.*?)</g)];
  expect(chartTitles.map(([, title]) => title)).toEqual(['Weight', 'BMI']);
});

test('assessment notes are left out', () => {
  expect(renderReport()).not.toContain('Confidential remark');
});

test('markup in a name stays text', () => {
  expect(renderReport({ patientName: '<b>Ana</b>' })).toContain('&lt;b&gt;Ana&lt;/b&gt;');
});

test('numbers follow the language', () => {
  expect(renderReport({}, 'pt-BR')).toContain('↓\u00a03,5\u00a0kg');
});
