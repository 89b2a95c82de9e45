import type { TFunction } from 'i18next';
import { colors, tones } from '../../constants/theme';
import { toWallClock } from '../../helpers/calendar';
import type { Formatter } from '../../helpers/formatter';
import { html, type Html } from '../../helpers/html';
import { renderPrintDocument } from '../../helpers/printDocument';
import type { Appointment, CalendarDate, Patient, Payment, Profile } from '../../types/records';

const STYLES = `
  .amount { margin: 16pt 0; padding: 14pt 16pt; border-radius: 10pt; background: ${tones.success.tint}; }
  .amount strong { font-size: 26pt; color: ${colors.primary}; }
  table { margin-top: 16pt; }
  td:first-child { width: 34%; color: ${colors.secondaryText}; }
  .signature { width: 60%; margin: 72pt auto 0; padding-top: 6pt; border-top: 1px solid ${colors.text}; text-align: center; }
`;

export interface Receipt {
  payment: Payment & { paidDate: CalendarDate };
  patient: Patient;
  appointment: Appointment | null;
  profile: Profile;
}

export function renderReceipt(
  { payment, patient, appointment, profile }: Receipt,
  t: TFunction,
  { language, timeZone, today, formatDate, formatMoney }: Formatter,
): Html {
  const title = t('finance.receipt.title');
  const amount = formatMoney(payment.amount);
  const appointmentDate = appointment && toWallClock(appointment.start, timeZone).date;
  const rows = [
    [t('finance.fields.patientId'), patient.name],
    [t('finance.receipt.serviceDate'), appointmentDate && formatDate(appointmentDate, 'long')],
    [t('finance.fields.paidDate'), formatDate(payment.paidDate, 'long')],
    [t('finance.fields.method'), payment.method && t(`finance.method.${payment.method}`)],
    [t('finance.receipt.issueDate'), formatDate(today, 'long')],
  ].filter(([, value]) => value);
  const body = html`
    <h1>${title}</h1>
    <div class="amount">
      <p class="secondary">${t('finance.receipt.amount')}</p>
      <strong>${amount}</strong>
    </div>
    <p>${t('finance.receipt.statement', { amount, patient: patient.name })}</p>
    <table>
      ${rows.map(
        ([label, value]) =>
          html`<tr>
            <td>${label}</td>
            <td>${value}</td>
          </tr>`,
      )}
    </table>
    <div class="signature">
      <strong>${profile.name}</strong>
      <p class="secondary">${profile.registerNumber}</p>
    </div>
  `;
  return renderPrintDocument({ language, title, author: profile, body, styles: STYLES });
}
