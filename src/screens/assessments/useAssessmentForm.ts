import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { useFormatter, useValidators } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import type { ReferenceSex } from '../../domain/anthropometry';
import { findLatestAssessment, isLatestAssessment } from '../../domain/assessmentOrder';
import type { RecordedMeasure } from '../../domain/bodyMeasures';
import {
  buildSkinfolds,
  mapSkinfoldSites,
  SKINFOLD_EQUATIONS,
  type SkinfoldProtocol,
  type SkinfoldSite,
} from '../../domain/skinfolds';
import type { Formatter } from '../../helpers/formatter';
import { useForm } from '../../hooks/useForm';
import { LIMITS } from '../../types/generated/limits';
import type { Assessment, Patient } from '../../types/records';

const limits = LIMITS.AssessmentValues;

type ProtocolChoice = SkinfoldProtocol | 'none';
type SexChoice = ReferenceSex | '';

interface AssessmentFormOptions {
  patient: Patient;
  /** The assessment as the form opened it, or null for a new one. */
  original: Assessment | null;
  /** All of the patient's. A new one starts with the skinfold protocol of the latest. */
  assessments: readonly Assessment[];
  onSaved(): void;
}

function buildInitialValues(
  { patient, original, assessments }: AssessmentFormOptions,
  { today, formatInput }: Formatter,
) {
  const skinfolds = (original ?? findLatestAssessment(assessments))?.skinfolds;
  const protocol = (skinfolds?.protocol ?? 'none') as ProtocolChoice;
  const patientSex = patient.sex === 'other' ? '' : patient.sex;
  const coefficientSex =
    original?.skinfolds?.coefficientSex ?? (patientSex || skinfolds?.coefficientSex || '');
  return {
    date: original?.date ?? today,
    weightKg: formatInput(original?.weightKg),
    heightCm: formatInput((original ?? patient).heightCm),
    waistCm: formatInput(original?.waistCm),
    hipCm: formatInput(original?.hipCm),
    armCm: formatInput(original?.armCm),
    thighCm: formatInput(original?.thighCm),
    calfCm: formatInput(original?.calfCm),
    bodyFatPct: formatInput(original?.bodyFatPct),
    leanMassKg: formatInput(original?.leanMassKg),
    protocol,
    coefficientSex: coefficientSex as SexChoice,
    sites: mapSkinfoldSites(site => formatInput(original?.skinfolds?.[site])),
    notes: original?.notes ?? '',
  };
}

export function findSkinfoldEquation(protocol: ProtocolChoice, coefficientSex: SexChoice) {
  return protocol !== 'none' && coefficientSex
    ? SKINFOLD_EQUATIONS[protocol][coefficientSex]
    : null;
}

function useAssessmentSchema(patient: Patient) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { getUnit } = useMeasureFormatter();
  const { optionalNumber, optionalText, requiredChoice } = useValidators();
  const optionalMeasure = (measure: RecordedMeasure) =>
    optionalNumber(limits[measure], { unit: getUnit(measure) });
  // A site outside the chosen protocol is hidden, so its text must not block the save.
  const siteSchema = (site: SkinfoldSite, shownSites: readonly SkinfoldSite[] = []) =>
    shownSites.includes(site)
      ? optionalNumber(LIMITS.Skinfolds[site], { unit: t('units.mm') })
      : yup
          .number()
          .nullable()
          .default(null)
          .transform(() => null);

  return yup.object({
    date: requiredChoice()
      .test('notFuture', t('assessments.form.dateInFuture'), date => date <= today)
      .test('afterBirth', t('assessments.form.dateBeforeBirth'), date => date >= patient.birthDate),
    weightKg: optionalMeasure('weightKg').required(t('validation.required')),
    heightCm: optionalMeasure('heightCm').required(t('validation.required')),
    waistCm: optionalMeasure('waistCm'),
    hipCm: optionalMeasure('hipCm'),
    armCm: optionalMeasure('armCm'),
    thighCm: optionalMeasure('thighCm'),
    calfCm: optionalMeasure('calfCm'),
    bodyFatPct: optionalMeasure('bodyFatPct'),
    leanMassKg: optionalMeasure('leanMassKg').test(
      'withinWeight',
      t('assessments.form.leanMassAboveWeight'),
      (leanMassKg, { parent }) => !leanMassKg || !parent.weightKg || leanMassKg <= parent.weightKg,
    ),
    protocol: requiredChoice<ProtocolChoice>(),
    coefficientSex: yup
      .string<SexChoice>()
      .defined()
      .test(
        'chosen',
        t('validation.required'),
        (sex, { parent }) => parent.protocol === 'none' || sex !== '',
      ),
    sites: yup
      .object(mapSkinfoldSites(site => siteSchema(site)))
      .when(['protocol', 'coefficientSex'], ([protocol, coefficientSex]) => {
        const shownSites = findSkinfoldEquation(protocol, coefficientSex)?.sites;
        return yup.object(mapSkinfoldSites(site => siteSchema(site, shownSites)));
      }),
    notes: optionalText(limits.notes),
  });
}

export type AssessmentFormController = ReturnType<typeof useAssessmentForm>;

export function useAssessmentForm(options: AssessmentFormOptions) {
  const { patient, original, assessments, onSaved } = options;
  const { readNumber } = useValidators();
  const sync = useSyncClient();

  const form = useForm({
    initialValues: buildInitialValues(options, useFormatter()),
    schema: useAssessmentSchema(patient),
    async onSubmit({ protocol, coefficientSex, sites, ...fields }) {
      const skinfolds =
        protocol !== 'none' && coefficientSex
          ? buildSkinfolds(protocol, coefficientSex, site => sites[site])
          : null;
      const { date, heightCm } = fields;
      // The next assessment starts from the patient's height. This write can safely be repeated, so
      // it precedes the one that cannot.
      if (heightCm !== original?.heightCm && isLatestAssessment(assessments, date, original)) {
        await sync.updateRecord('patients', patient, { heightCm });
      }
      if (original) {
        await sync.updateRecord('assessments', original, { ...fields, skinfolds });
      } else {
        await sync.createRecord('assessments', { ...fields, skinfolds, patientId: patient.id });
      }
      onSaved();
    },
  });

  const keepNumber = (result: number | string) => (typeof result === 'number' ? result : null);
  return {
    ...form,
    /** The typed value, or null while the field is empty or invalid. */
    readMeasure: (measure: RecordedMeasure) =>
      keepNumber(readNumber(form.values[measure], limits[measure], {})),
    /** Like `readMeasure`, for a skinfold. */
    readSite: (site: SkinfoldSite) =>
      keepNumber(readNumber(form.values.sites[site], LIMITS.Skinfolds[site], {})),
  };
}
