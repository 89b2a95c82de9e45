import { buildAppointment, buildPayment } from '../../tests/builders';
import {
  buildAutomaticPayment,
  calculatePaymentTotals,
  filterMonthPayments,
  getAutomaticPaymentId,
  getPaymentStatus,
  listEarlierArrears,
  listMonthPayments,
  summarizeDuePayments,
} from './payments';

const TODAY = '2027-01-11';

test.each([
  ['2027-01-10', null, 'overdue'],
  ['2027-01-11', null, 'pending'],
  ['2027-01-01', '2027-01-10', 'paid'],
])('due %s and paid %s is %s, whatever status was downloaded', (dueDate, paidDate, expected) => {
  const payment = buildPayment({ dueDate, paidDate, status: 'pending' });
  expect(getPaymentStatus(payment, TODAY)).toBe(expected);
});

test('due payments are the overdue ones, then those of the next 7 days', () => {
  const payments = [
    ...['2027-01-19', '2027-01-18', '2026-11-02'].map(dueDate => buildPayment({ dueDate })),
    buildPayment({ dueDate: TODAY, paidDate: TODAY }),
  ];
  const dueDates = summarizeDuePayments(payments, TODAY).listed.map(payment => payment.dueDate);
  expect(dueDates).toEqual(['2026-11-02', '2027-01-18']);
});

test('many arrears do not hide a payment due this week', () => {
  const arrears = Array.from({ length: 10 }, () => buildPayment({ dueDate: '2026-11-02' }));
  const dueToday = buildPayment({ dueDate: TODAY });
  expect(summarizeDuePayments([...arrears, dueToday], TODAY).listed).toContain(dueToday);
});

test('the due payments that are not listed are counted and summed', () => {
  const arrears = Array.from({ length: 5 }, () =>
    buildPayment({ amount: 200, dueDate: '2026-11-02' }),
  );
  expect(summarizeDuePayments(arrears, TODAY)).toMatchObject({
    remainingCount: 2,
    remainingAmount: 400,
  });
});

test('totals are summed in decimal arithmetic', () => {
  const payments = [0.1, 0.2].map(amount => buildPayment({ amount }));
  expect(calculatePaymentTotals(payments).outstanding).toBe(0.3);
});

describe('a month', () => {
  const paidLate = buildPayment({ amount: 1, dueDate: '2026-12-20', paidDate: '2027-01-05' });
  const paidEarly = buildPayment({ amount: 2, dueDate: '2027-01-05', paidDate: '2026-12-20' });
  const arrear = buildPayment({ amount: 4, dueDate: '2026-12-31' });
  const overdue = buildPayment({ amount: 8, dueDate: '2027-01-10' });
  const pending = buildPayment({ amount: 16, dueDate: '2027-01-31' });
  const payments = [paidLate, paidEarly, pending, overdue, arrear];

  test('counts received by paid date and outstanding by due date', () => {
    const totals = calculatePaymentTotals(listMonthPayments(payments, '2027-01'));
    expect(totals).toEqual({ received: 1, outstanding: 24 });
  });

  test('in the future has no arrears that are not overdue yet', () => {
    expect(listEarlierArrears(payments, '2027-02', TODAY)).toEqual([overdue, arrear]);
  });

  test.each([
    ['all', [overdue, pending, paidLate]],
    ['pending', [pending]],
    ['paid', [paidLate]],
    ['overdue', [arrear, overdue]],
  ] as const)('filters by %s', (filter, expected) => {
    expect(filterMonthPayments(payments, '2027-01', filter, TODAY)).toEqual(expected);
  });
});

describe('the automatic payment', () => {
  const timeZone = 'America/Sao_Paulo';
  const day = { today: TODAY, timeZone };
  const appointment = buildAppointment({ start: '2027-01-12T01:00:00.000Z', price: 200 });

  test('has the id that the server computes', () => {
    expect(getAutomaticPaymentId('123e4567-e12b-12d1-a456-426655440000', 1)).toBe(
      'a08259e8-23a2-5a01-9fa5-ce3d2ac4c06d',
    );
  });

  test.each([
    ['2027-01-05', '2027-01-11'],
    ['2027-01-20', '2027-01-20'],
  ])('marked on %s is due on %s', (today, dueDate) => {
    expect(buildAutomaticPayment(appointment, [], { today, timeZone })).toMatchObject({ dueDate });
  });

  test('is not created at price 0', () => {
    expect(buildAutomaticPayment({ ...appointment, price: 0 }, [], day)).toBeNull();
  });

  test('is not created beside a linked payment', () => {
    const linked = buildPayment({ appointmentId: appointment.id });
    expect(buildAutomaticPayment(appointment, [linked], day)).toBeNull();
  });
});
