import Papa from 'papaparse';
import { buildPatient, buildPayment } from '../../../tests/builders';
import { createI18n } from '../../i18n';
import type { Language } from '../../i18n/languages';
import { createPaymentsCsv } from './paymentsCsv';

function exportPayment(language: Language, name: string): string {
  const patient = buildPatient({ name });
  const payment = buildPayment({
    patientId: patient.id,
    amount: 1200.5,
    dueDate: '2027-01-04',
    paidDate: '2027-01-05',
    method: 'card',
  });
  return createPaymentsCsv([payment], new Map([[patient.id, patient]]), createI18n(language).t, {
    language,
    currency: 'BRL',
    today: '2027-01-11',
  });
}

const readName = (csv: string) => Papa.parse<string[]>(csv, { delimiter: ',' }).data[1]?.[0];

test.each([
  ['en', 'Ângela,1200.50,2027-01-04,2027-01-05,Card,Paid'],
  ['pt-BR', 'Ângela;1200,50;04/01/2027;05/01/2027;Cartão;Pago'],
] as const)('a row follows the spreadsheet conventions of %s', (language, expected) => {
  expect(exportPayment(language, 'Ângela').split('\r\n')[1]).toBe(expected);
});

test('the file starts with a byte order mark', () => {
  expect(exportPayment('en', 'Ana')).toMatch(/^\uFEFFPatient,/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nAna'])('the name %j stays text', name => {
  expect(readName(exportPayment('en', name))).toBe(`'${name}`);
});

test('a name with a delimiter and quotes stays in one cell', () => {
  expect(readName(exportPayment('en', 'Lima, "Bia"'))).toBe('Lima, "Bia"');
});
