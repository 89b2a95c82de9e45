import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatBmiClass } from '../../components/assessments/BmiClassChip';
import { MISSING_VALUE } from '../../components/assessments/measureFormatter';
import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { SummaryCard, SummaryTile } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import {
  ADULT_AGE,
  calculateBmi,
  calculateWaistHipRatio,
  classifyBmi,
  classifyWaistHipRisk,
  classifyWaistRisk,
  findRiskReferenceSex,
} from '../../domain/anthropometry';
import type { Patient } from '../../types/records';
import type { AssessmentFormController } from './useAssessmentForm';

interface Props {
  readMeasure: AssessmentFormController['readMeasure'];
  sex: Patient['sex'];
  /** On the assessment's date. */
  age: number;
}

function BmiTile({ readMeasure, age }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const weightKg = readMeasure('weightKg');
  const heightCm = readMeasure('heightCm');
  const bmi = weightKg && heightCm ? calculateBmi({ weightKg, heightCm }) : null;

  function getCaption(): string {
    if (bmi === null) {
      return t(heightCm ? 'assessments.form.needsWeight' : 'assessments.form.needsHeight');
    }
    const bmiClass = classifyBmi(bmi, age);
    return bmiClass
      ? formatBmiClass(t, bmiClass, age)
      : t('assessments.form.noBmiClass', { age: ADULT_AGE });
  }

  return (
    <SummaryTile
      isHeadline
      label={t('assessments.bmi')}
      value={bmi === null ? MISSING_VALUE : formatNumber(bmi, 1)}
      caption={getCaption()}
    />
  );
}

function WaistHipTile({ readMeasure, sex, age }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const waistCm = readMeasure('waistCm');
  const hipCm = readMeasure('hipCm');
  const ratio = waistCm && hipCm ? calculateWaistHipRatio(waistCm, hipCm) : null;

  function getCaption(): string {
    if (ratio === null) {
      return t('assessments.form.needsWaistAndHip');
    }
    const referenceSex = findRiskReferenceSex(sex, age);
    return referenceSex
      ? t(`assessments.risk.${classifyWaistHipRisk(ratio, referenceSex)}`)
      : t('assessments.form.noRiskCutoff');
  }

  return (
    <SummaryTile
      isHeadline
      label={t('assessments.waistHipRatio')}
      value={ratio === null ? MISSING_VALUE : formatNumber(ratio, 2)}
      caption={getCaption()}
    />
  );
}

/** BMI and waist-hip ratio of the values being typed. */
export function LiveIndices(props: Props) {
  return (
    <SummaryCard style={styles.card}>
      <Columns gap={8}>
        <BmiTile {...props} />
        <WaistHipTile {...props} />
      </Columns>
    </SummaryCard>
  );
}

export function WaistRiskNotice({ readMeasure, sex, age }: Props) {
  const { t } = useTranslation();
  const waistCm = readMeasure('waistCm');
  const referenceSex = findRiskReferenceSex(sex, age);
  const risk = waistCm && referenceSex ? classifyWaistRisk(waistCm, referenceSex) : null;
  if (!risk || risk === 'notIncreased') {
    return null;
  }
  return (
    <Notice tone={risk === 'increased' ? 'warning' : 'danger'} icon="heart-pulse">
      {t(`assessments.waistRisk.${risk}`)}
    </Notice>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.card } });
