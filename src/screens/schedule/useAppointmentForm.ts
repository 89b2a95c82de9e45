import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useFormatter, useValidators } from '../../context/FormatterContext';
import {
  suggestAppointmentType,
  type AppointmentStatus,
  type AppointmentType,
  type TimeSlot,
} from '../../domain/appointments';
import { listLinkedPayments } from '../../domain/payments';
import { toInstant, toWallClock, type WallClock } from '../../helpers/calendar';
import { useForm } from '../../hooks/useForm';
import { usePatientRecords, useProfile } from '../../hooks/useRecords';
import { LIMITS } from '../../types/generated/limits';
import type { Routes } from '../../types/navigation';
import type { Appointment, Instant } from '../../types/records';
import { useAppointmentSaving } from './useAppointmentSaving';

const limits = LIMITS.AppointmentValues;

export interface AppointmentFormOptions {
  /** The appointment as the form opened it, or null for a new one. */
  original: Appointment | null;
  params: Routes['AppointmentForm'];
  onSaved(start: Instant): void;
}

export function useAppointmentForm({ original, params, onSaved }: AppointmentFormOptions) {
  const { t } = useTranslation();
  const { today, timeZone, formatInput } = useFormatter();
  const { readNumber, requiredChoice, requiredNumber } = useValidators();
  const { defaultDurationMin, defaultPrice } = useProfile();
  const saveAppointment = useAppointmentSaving();
  const originalStart = original && toWallClock(original.start, timeZone);
  const durationOptions = { unit: t('units.min'), fractionDigits: 0 };
  const priceOptions = { fractionDigits: 2 };

  /** An unchanged wall time keeps its instant, which matters in the hour that occurs twice. */
  function resolveStart({ date, time }: WallClock): Instant {
    const isUnchanged = original && originalStart?.date === date && originalStart.time === time;
    return isUnchanged ? original.start : toInstant({ date, time }, timeZone);
  }

  const form = useForm({
    initialValues: {
      patientId: original?.patientId ?? params.patientId ?? '',
      date: originalStart?.date ?? params.date ?? today,
      time: originalStart?.time ?? params.time ?? '',
      durationMin: formatInput(original?.durationMin ?? defaultDurationMin),
      // Null until the user chooses, so that the type follows the chosen patient.
      type: original?.type ?? null,
      price: formatInput(original?.price ?? defaultPrice),
      status: original?.status ?? 'scheduled',
    },
    schema: yup.object({
      patientId: requiredChoice<string>(),
      date: requiredChoice<string>(),
      time: requiredChoice<string>(),
      durationMin: requiredNumber(limits.durationMin, durationOptions),
      type: yup.string<AppointmentType>().nullable(),
      price: requiredNumber(limits.price, priceOptions),
      status: requiredChoice<AppointmentStatus>(),
    }),
    async onSubmit({ date, time, ...fields }) {
      const start = resolveStart({ date, time });
      if ((await saveAppointment(original, { ...fields, type, start })) === 'slotTaken') {
        return { time: t('schedule.chooseAnotherTime') };
      }
      onSaved(start);
    },
  });

  const patientId = form.values.patientId || undefined;
  const appointments = usePatientRecords('appointments', patientId);
  const consultations = usePatientRecords('consultations', patientId);
  const suggestedType =
    patientId && appointments && consultations
      ? suggestAppointmentType(appointments, consultations)
      : 'return';
  const type: AppointmentType = form.values.type ?? suggestedType;

  const durationMin = readNumber(form.values.durationMin, limits.durationMin, durationOptions);
  /** The slot as entered so far; null until it is complete. */
  const slot: TimeSlot | null =
    form.values.time && typeof durationMin === 'number'
      ? { start: resolveStart(form.values), durationMin }
      : null;

  const payments = usePatientRecords('payments', patientId) ?? [];
  const isBilled = original !== null && listLinkedPayments(payments, original.id).length > 0;
  const isFree = readNumber(form.values.price, limits.price, priceOptions) === 0;
  /** What attendance does about the payment. */
  const billing = isBilled ? 'billed' : isFree ? 'free' : 'automatic';

  return { form, slot, type, billing } as const;
}
