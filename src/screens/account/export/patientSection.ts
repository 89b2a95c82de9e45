/** One patient's whole record, oldest first within each section. */
import { calculateBmi } from '../../../domain/anthropometry';
import { sortAssessments } from '../../../domain/assessmentOrder';
import { sortPlanVersions } from '../../../domain/planVersions';
import { html, type Html } from '../../../helpers/html';
import { joinCaption } from '../../../helpers/text';
import type { PatientRecord } from '../../../sync/exportReader';
import type { Assessment, Consultation } from '../../../types/records';
import type { DocumentContext } from './documentContext';
import { formatInstant, renderFacts, renderSection, renderTable, sortByKey } from './documentParts';
import { renderPlan } from './planSection';

const MEASURES = [
  'weightKg',
  'heightCm',
  'waistCm',
  'hipCm',
  'armCm',
  'thighCm',
  'calfCm',
  'bodyFatPct',
  'leanMassKg',
] as const;

function renderDetails({ t, formatter }: DocumentContext, { patient }: PatientRecord): Html {
  return renderFacts([
    [t('patients.fields.birthDate'), formatter.formatDate(patient.birthDate, 'medium')],
    [t('patients.fields.sex'), t(`patients.sex.${patient.sex}`)],
    [
      t('patients.fields.heightCm'),
      `${formatter.formatDecimal(patient.heightCm)} ${t('units.cm')}`,
    ],
    [t('patients.fields.phone'), patient.phone],
    [t('patients.fields.email'), patient.email],
    [t('patients.fields.goal'), patient.goal],
    [t('patients.fields.allergies'), patient.allergies],
    [t('patients.fields.notes'), patient.notes],
  ]);
}

function describeSkinfolds({ t, formatter }: DocumentContext, { skinfolds }: Assessment) {
  if (!skinfolds) {
    return null;
  }
  const { protocol, coefficientSex, ...folds } = skinfolds;
  const sites = (Object.keys(folds) as (keyof typeof folds)[]).map(site => {
    const thickness = folds[site];
    const label = t(`assessments.skinfolds.sites.${site}`);
    return thickness !== null && `${label} ${formatter.formatDecimal(thickness)} ${t('units.mm')}`;
  });
  const coefficients = `${t('assessments.coefficients.label')}: ${t(`patients.sex.${coefficientSex}`)}`;
  return joinCaption(t(`assessments.skinfolds.protocols.${protocol}`), coefficients, ...sites);
}

function renderAssessment(context: DocumentContext, assessment: Assessment): Html {
  const { t, formatter } = context;
  const { getLabel, getUnit } = context.measureFormatter;
  const measures = MEASURES.map(measure => {
    const value = assessment[measure];
    const text = value === null ? null : `${formatter.formatDecimal(value, 2)} ${getUnit(measure)}`;
    return [getLabel(measure), text] as const;
  });
  return html`<h3>${formatter.formatDate(assessment.date, 'medium')}</h3>
    ${renderFacts([
      ...measures,
      [t('assessments.bmi'), formatter.formatNumber(calculateBmi(assessment), 1)],
      [t('assessments.fields.skinfolds'), describeSkinfolds(context, assessment)],
      [t('assessments.fields.notes'), assessment.notes],
    ])}`;
}

function renderConsultation({ t, formatter }: DocumentContext, consultation: Consultation): Html {
  const { startedAt, consentedAt, durationSec, summary, transcript } = consultation;
  const duration = `${formatter.formatNumber(Math.ceil(durationSec / 60))} ${t('units.min')}`;
  return html`<h3>${formatInstant(formatter, startedAt)}</h3>
    ${renderFacts([
      [t('consultations.fields.consentedAt'), consentedAt && formatInstant(formatter, consentedAt)],
      [t('schedule.fields.durationMin'), durationSec > 0 && duration],
      [t('consultations.fields.summary'), summary],
      [t('consultations.fields.transcript'), transcript],
    ])}`;
}

function renderAppointments({ t, formatter }: DocumentContext, { appointments }: PatientRecord) {
  const columns = ['start', 'durationMin', 'type', 'status', 'price'] as const;
  return renderTable(
    columns.map(column => t(`schedule.fields.${column}`)),
    sortByKey(appointments, ({ start }) => start).map(appointment => [
      formatInstant(formatter, appointment.start),
      `${formatter.formatNumber(appointment.durationMin)} ${t('units.min')}`,
      t(`schedule.type.${appointment.type}`),
      t(`schedule.status.${appointment.status}`),
      formatter.formatMoney(appointment.price),
    ]),
  );
}

function renderPayments({ t, formatter }: DocumentContext, { payments }: PatientRecord) {
  const columns = ['dueDate', 'amount', 'paidDate', 'method'] as const;
  return renderTable(
    columns.map(column => t(`finance.fields.${column}`)),
    sortByKey(payments, ({ dueDate }) => dueDate).map(({ dueDate, amount, paidDate, method }) => [
      formatter.formatDate(dueDate, 'medium'),
      formatter.formatMoney(amount),
      paidDate ? formatter.formatDate(paidDate, 'medium') : t('finance.form.unpaid'),
      method ? t(`finance.method.${method}`) : '',
    ]),
  );
}

function renderActivity(
  { formatter, planFormatter }: DocumentContext,
  { activityDays }: PatientRecord,
) {
  const lines = sortByKey(activityDays, ({ date }) => date).map(({ date, activeKcal }) => {
    const energy = planFormatter.formatKcal(activeKcal);
    return html`<p>${joinCaption(formatter.formatDate(date, 'medium'), energy)}</p>`;
  });
  return lines.length > 0 ? [html`<div class="columns">${lines}</div>`] : [];
}

export function renderPatientRecord(context: DocumentContext, record: PatientRecord): Html {
  const { t } = context;
  const { patient } = record;
  const sections = {
    details: [renderDetails(context, record)],
    assessments: sortAssessments(record.assessments).map(assessment =>
      renderAssessment(context, assessment),
    ),
    plans: sortPlanVersions(record.plans).map(plan => renderPlan(context, plan)),
    consultations: sortByKey(record.consultations, ({ startedAt }) => startedAt).map(consultation =>
      renderConsultation(context, consultation),
    ),
    appointments: renderAppointments(context, record),
    payments: renderPayments(context, record),
    activity: renderActivity(context, record),
  };
  const title = joinCaption(patient.name, patient.archived && t('patients.fields.archived'));
  return html`<h1>${title}</h1>
    ${(Object.keys(sections) as (keyof typeof sections)[]).map(name =>
      renderSection(t(`account.document.sections.${name}`), sections[name]),
    )}`;
}
