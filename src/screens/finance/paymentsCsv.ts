import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getPaymentStatus } from '../../domain/payments';
import type { Formatter } from '../../helpers/formatter';
import { compareText } from '../../helpers/text';
import type { CalendarDate, Patient, Payment } from '../../types/records';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const CONVENTIONS = {
  en: { delimiter: ',', decimalSeparator: '.', formatDate: (date: CalendarDate) => date },
  'pt-BR': {
    delimiter: ';',
    decimalSeparator: ',',
    formatDate: (date: CalendarDate) => date.split('-').reverse().join('/'),
  },
};

export function createPaymentsCsv(
  payments: readonly Payment[],
  patientsById: ReadonlyMap<string, Patient>,
  t: TFunction,
  { language, currency, today }: Pick<Formatter, 'language' | 'currency' | 'today'>,
): string {
  const { delimiter, decimalSeparator, formatDate } = CONVENTIONS[language];
  const fields = [
    t('finance.fields.patientId'),
    `${t('finance.fields.amount')} (${currency})`,
    t('finance.fields.dueDate'),
    t('finance.fields.paidDate'),
    t('finance.fields.method'),
    t('finance.fields.status'),
  ];
  const data = [...payments]
    .sort((left, right) =>
      compareText(left.paidDate ?? left.dueDate, right.paidDate ?? right.dueDate),
    )
    .map(payment => [
      patientsById.get(payment.patientId)?.name,
      payment.amount.toFixed(2).replace('.', decimalSeparator),
      formatDate(payment.dueDate),
      payment.paidDate && formatDate(payment.paidDate),
      payment.method && t(`finance.method.${payment.method}`),
      t(`finance.status.${getPaymentStatus(payment, today)}`),
    ]);
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_PATTERN })
  );
}
