import {
  buildAccount,
  buildAppointment,
  buildMetadata,
  buildPatient,
  buildPayment,
} from '../../../tests/builders';
import { createFormatter } from '../../helpers/formatter';
import { createI18n } from '../../i18n';
import { renderReceipt, type Receipt } from './receiptDocument';

function renderMarkup(overrides: Partial<Receipt>): string {
  const { t } = createI18n('en');
  const profile = { ...buildMetadata(), ...buildAccount() };
  const receipt = {
    payment: { ...buildPayment(), paidDate: '2027-01-20' },
    patient: buildPatient(),
    appointment: null,
    profile,
    ...overrides,
  };
  const formatter = createFormatter({ ...profile, language: 'en', today: '2027-01-25', t });
  return renderReceipt(receipt, t, formatter).markup;
}

test('markup in a name stays text', () => {
  const markup = renderMarkup({ patient: buildPatient({ name: '<b>Ana</b>' }) });
  expect(markup).toContain('from &lt;b&gt;Ana&lt;/b&gt;');
  expect(markup).not.toContain('<b>');
});

test('the appointment date is in the practice time zone', () => {
  const appointment = buildAppointment({ start: '2027-01-12T01:00:00.000Z' });
  expect(renderMarkup({ appointment })).toContain('11 January 2027');
});

test('a payment with no appointment or method omits those rows', () => {
  expect(renderMarkup({})).not.toMatch(/Appointment date|Method/);
});
