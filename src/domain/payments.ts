import { v5 as createNamedUuid } from 'uuid';
import { addDays, toWallClock } from '../helpers/calendar';
import { sumDecimals } from '../helpers/decimal';
import { compareText } from '../helpers/text';
import type { Appointment, CalendarDate, Payment } from '../types/records';
import { getMonth, type Month } from './periods';

/** Must equal AUTOMATIC_PAYMENT_NAMESPACE in the server's payments/service.py. */
const AUTOMATIC_PAYMENT_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7a90d4b618';
const DUE_SOON_DAY_COUNT = 7;
/** Each status has its own limit, so that old arrears cannot hide what is due this week. */
const DUE_ROW_LIMITS = { overdue: 3, pending: 5 };
const STATUS_ORDER = ['overdue', 'pending', 'paid'] as const;

export const PAYMENT_METHODS = ['pix', 'cash', 'card', 'transfer'] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
type PaymentStatus = Payment['status'];
export type PaymentFilter = PaymentStatus | 'all';

/** Use this, never `payment.status`, which is only as recent as the record's last download. */
export function getPaymentStatus(
  { dueDate, paidDate }: Pick<Payment, 'dueDate' | 'paidDate'>,
  today: CalendarDate,
): PaymentStatus {
  if (paidDate) {
    return 'paid';
  }
  return dueDate < today ? 'overdue' : 'pending';
}

/** Overdue then pending, oldest first; then paid, newest first. */
export function sortPayments(payments: readonly Payment[], today: CalendarDate): Payment[] {
  const getRank = (payment: Payment) => STATUS_ORDER.indexOf(getPaymentStatus(payment, today));
  return [...payments].sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      compareText(right.paidDate ?? '', left.paidDate ?? '') ||
      compareText(left.dueDate, right.dueDate) ||
      compareText(left.createdAt, right.createdAt),
  );
}

function listDuePayments(payments: readonly Payment[], today: CalendarDate): Payment[] {
  const lastDate = addDays(today, DUE_SOON_DAY_COUNT);
  return sortPayments(
    payments.filter(({ paidDate, dueDate }) => !paidDate && dueDate <= lastDate),
    today,
  );
}

/** The due payments that Home lists, and the count and sum of the others. */
export function summarizeDuePayments(payments: readonly Payment[], today: CalendarDate) {
  const duePayments = listDuePayments(payments, today);
  const listed = (['overdue', 'pending'] as const).flatMap(status =>
    duePayments
      .filter(payment => getPaymentStatus(payment, today) === status)
      .slice(0, DUE_ROW_LIMITS[status]),
  );
  const remaining = duePayments.filter(payment => !listed.includes(payment));
  return { listed, remainingCount: remaining.length, remainingAmount: sumAmounts(remaining) };
}

/** A payment counts in the month it was paid, and until then in the month it is due. */
export function listMonthPayments(payments: readonly Payment[], month: Month): Payment[] {
  return payments.filter(({ paidDate, dueDate }) => getMonth(paidDate ?? dueDate) === month);
}

export function listEarlierArrears(
  payments: readonly Payment[],
  month: Month,
  today: CalendarDate,
): Payment[] {
  return payments.filter(
    payment => getMonth(payment.dueDate) < month && getPaymentStatus(payment, today) === 'overdue',
  );
}

/** The `overdue` filter also lists the arrears of earlier months. */
export function filterMonthPayments(
  payments: readonly Payment[],
  month: Month,
  filter: PaymentFilter,
  today: CalendarDate,
): Payment[] {
  const matches = listMonthPayments(payments, month).filter(
    payment => filter === 'all' || getPaymentStatus(payment, today) === filter,
  );
  const arrears = filter === 'overdue' ? listEarlierArrears(payments, month, today) : [];
  return sortPayments([...arrears, ...matches], today);
}

export function sumAmounts(payments: readonly Payment[]): number {
  return sumDecimals(payments.map(payment => payment.amount)).toNumber();
}

export interface PaymentTotals {
  received: number;
  outstanding: number;
}

export function calculatePaymentTotals(payments: readonly Payment[]): PaymentTotals {
  return {
    received: sumAmounts(payments.filter(payment => payment.paidDate)),
    outstanding: sumAmounts(payments.filter(payment => !payment.paidDate)),
  };
}

/** The id that the server gives the payment for an appointment's nth attendance, from 1. */
export function getAutomaticPaymentId(appointmentId: string, attendanceCount: number): string {
  return createNamedUuid(`${appointmentId}/${attendanceCount}`, AUTOMATIC_PAYMENT_NAMESPACE);
}

export function listLinkedPayments(payments: readonly Payment[], appointmentId: string): Payment[] {
  return payments.filter(payment => payment.appointmentId === appointmentId);
}

export interface PracticeDay {
  today: CalendarDate;
  timeZone: string;
}

/** The fields of the payment that attendance creates, or null when it creates none. */
export function buildAutomaticPayment(
  appointment: Appointment,
  patientPayments: readonly Payment[],
  { today, timeZone }: PracticeDay,
) {
  if (appointment.price === 0 || listLinkedPayments(patientPayments, appointment.id).length > 0) {
    return null;
  }
  const { date } = toWallClock(appointment.start, timeZone);
  return {
    patientId: appointment.patientId,
    appointmentId: appointment.id,
    amount: appointment.price,
    dueDate: date > today ? date : today,
    paidDate: null,
    method: null,
    status: 'pending' as const,
  };
}
