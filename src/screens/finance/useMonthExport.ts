import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import type { Month } from '../../domain/periods';
import { createFileStem } from '../../helpers/fileName';
import { useAction } from '../../hooks/useAction';
import { getPrimaryCollection, PRACTICE_KEYS } from '../../sync/collections';
import type { Payment } from '../../types/records';
import { createPaymentsCsv } from './paymentsCsv';

/** Returns an action that shares a month's payments as CSV. Only then are all patients read. */
export function useMonthExport() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const formatter = useFormatter();
  const { state } = useSyncClient();

  return useAction(async (month: Month, payments: readonly Payment[]) => {
    const patients = await state.loadEntries(getPrimaryCollection('patients'), PRACTICE_KEYS);
    const patientsById = new Map(patients.map(patient => [patient.id, patient]));
    await sharing.shareFile({
      fileName: `${createFileStem(t('finance.payments'), month)}.csv`,
      mimeType: 'text/csv',
      content: createPaymentsCsv(payments, patientsById, t, formatter),
    });
  }).run;
}
