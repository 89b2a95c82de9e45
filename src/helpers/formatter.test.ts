import { createI18n } from '../i18n';
import type { Language } from '../i18n/languages';
import { createFormatter } from './formatter';

function buildFormatter(language: Language) {
  const { t } = createI18n(language);
  return createFormatter({
    language,
    timeZone: 'America/Sao_Paulo',
    currency: 'BRL',
    today: '2027-01-11',
    t,
  });
}

test.each([
  ['en', '1,235'],
  ['pt-BR', '1.235'],
] as const)('1235 in %s is %s', (language, expected) => {
  expect(buildFormatter(language).formatNumber(1235)).toBe(expected);
});

test('a half rounds up', () => {
  expect(buildFormatter('en').formatNumber(4.05, 1)).toBe('4.1');
});

test.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-14', 'Thu, 14 Jan'],
  ['2026-12-07', 'Mon, 7 Dec 2026'],
])('%s is shown as %s', (date, expected) => {
  expect(buildFormatter('en').formatDay(date)).toBe(expected);
});

test('a Portuguese weekday is capitalised as a label', () => {
  expect(buildFormatter('pt-BR').formatDay('2027-01-14')).toBe('Qui, 14 jan');
});

test('a Portuguese weekday is in lower case for a sentence', () => {
  expect(buildFormatter('pt-BR').formatDate('2027-01-14', 'weekday')).toBe('qui, 14 jan');
});

test('Saturday keeps its Portuguese accent', () => {
  expect(buildFormatter('pt-BR').formatDate('2027-01-16', 'weekdayOnly')).toBe('Sáb');
});
