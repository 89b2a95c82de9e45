import { useTranslation } from 'react-i18next';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { Button } from '../../components/Button';
import { FormChoice, FormSelect } from '../../components/form/FormChoice';
import { FormSection } from '../../components/form/FormSection';
import { FormNumber } from '../../components/form/FormText';
import { Notice } from '../../components/Notice';
import { useFormatter } from '../../context/FormatterContext';
import { REFERENCE_SEXES } from '../../domain/anthropometry';
import {
  SKINFOLD_PROTOCOLS,
  type BodyFatEstimate,
  type SkinfoldProtocol,
  type SkinfoldSite,
} from '../../domain/skinfolds';
import type { Assessment, Patient } from '../../types/records';
import { FieldGrid } from './FieldGrid';
import { findSkinfoldEquation, type AssessmentFormController } from './useAssessmentForm';
import { useSkinfoldEstimate } from './useSkinfoldEstimate';

function EstimateNotice({ estimate }: { estimate: BodyFatEstimate }) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { formatValue } = useMeasureFormatter();
  switch (estimate.status) {
    case 'incomplete':
      return (
        <Notice tone="neutral" icon="information-outline">
          {t('assessments.skinfolds.incomplete')}
        </Notice>
      );
    case 'outsideAges':
      return (
        <Notice tone="warning" icon="alert-outline">
          {t('assessments.skinfolds.outsideAges', estimate)}
        </Notice>
      );
    case 'implausible':
      return (
        <Notice tone="warning" icon="alert-outline">
          {t('assessments.skinfolds.implausible', { sum: formatDecimal(estimate.sumMm) })}
        </Notice>
      );
    case 'estimated':
      return (
        <Notice tone="success" icon="check-circle-outline">
          {t('assessments.skinfolds.estimate', {
            sum: formatDecimal(estimate.sumMm),
            bodyFat: formatValue('bodyFatPct', estimate.bodyFatPct),
          })}
        </Notice>
      );
  }
}

interface Props {
  form: AssessmentFormController;
  sex: Patient['sex'];
  /** On the assessment's date. */
  age: number;
  /** Oldest first. */
  earlierAssessments: readonly Assessment[];
}

export function SkinfoldSection({ form, sex, age, earlierAssessments }: Props) {
  const { t } = useTranslation();
  const { formatDecimal, formatInput } = useFormatter();
  const { protocol, coefficientSex } = form.values;
  const sites = findSkinfoldEquation(protocol, coefficientSex)?.sites ?? [];
  const estimate = useSkinfoldEstimate(form, age);
  // An assessment keeps its coefficients when the patient's sex is corrected later.
  const canChooseCoefficients = form.formik.initialValues.coefficientSex !== sex;

  function describeAges(option: SkinfoldProtocol): string | undefined {
    const equation = findSkinfoldEquation(option, coefficientSex);
    return equation ? t('assessments.skinfolds.ages', equation.ages) : undefined;
  }

  const protocolOptions = [
    { value: 'none', label: t('assessments.skinfolds.none') },
    ...SKINFOLD_PROTOCOLS.map(value => ({
      value,
      label: t(`assessments.skinfolds.protocols.${value}`),
      caption: describeAges(value),
    })),
  ];

  function getPreviousHint(site: SkinfoldSite): string | undefined {
    const value = earlierAssessments.flatMap(({ skinfolds }) => skinfolds?.[site] ?? []).at(-1);
    return value ? t('assessments.form.previousValue', { value: formatDecimal(value) }) : undefined;
  }

  return (
    <FormSection title={t('assessments.fields.skinfolds')} icon="ruler">
      <FormSelect
        name="protocol"
        label={t('assessments.skinfolds.protocol')}
        hint={protocol === 'none' ? t('assessments.skinfolds.optionalHint') : undefined}
        options={protocolOptions}
      />
      {canChooseCoefficients && protocol !== 'none' && (
        <FormChoice
          name="coefficientSex"
          label={t('assessments.coefficients.label')}
          hint={t('assessments.coefficients.hint')}
          options={REFERENCE_SEXES.map(value => ({ value, label: t(`patients.sex.${value}`) }))}
        />
      )}
      {/* Return moves through the fields in mount order, so a new set of sites mounts afresh. */}
      <FieldGrid key={sites.join()}>
        {sites.map(site => (
          <FormNumber
            key={site}
            name={`sites.${site}`}
            label={t(`assessments.skinfolds.sites.${site}`)}
            unit={t('units.mm')}
            hint={getPreviousHint(site)}
          />
        ))}
      </FieldGrid>
      {estimate && <EstimateNotice estimate={estimate} />}
      {estimate?.status === 'estimated' &&
        estimate.bodyFatPct !== form.readMeasure('bodyFatPct') && (
          <Button
            variant="outline"
            label={t('assessments.skinfolds.useEstimate')}
            onPress={() =>
              form.formik.setFieldValue('bodyFatPct', formatInput(estimate.bodyFatPct))
            }
          />
        )}
    </FormSection>
  );
}
