import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Notice } from '../../components/Notice';
import { ScreenFooter, screenStyles } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SummaryCard, SummaryTile } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { ADULT_AGE, REFERENCE_SEXES } from '../../domain/anthropometry';
import { getActivityScale, type ActivityLevel } from '../../domain/energyNeeds';
import type { Assessment, Patient } from '../../types/records';
import { EnergyEquationChoice } from './EnergyEquationChoice';
import { GoalAdjustment } from './GoalAdjustment';
import { useEnergyNeeds, type EnergyNeeds } from './useEnergyNeeds';

type EnergyResult = NonNullable<EnergyNeeds['result']>;

const FACTOR_DIGITS = 3;

function EnergySummary({ result, weightKg }: { result: EnergyResult; weightKg: number }) {
  const { t } = useTranslation();
  const { formatDecimal, formatNumber } = useFormatter();
  const { activity, expenditureKcal, kcalTarget } = result;
  return (
    <SummaryCard style={styles.summary}>
      <Columns gap={8}>
        <SummaryTile
          isHeadline
          label={t('energyNeeds.expenditure')}
          value={formatNumber(expenditureKcal)}
          caption={t('energyNeeds.expenditureBasis', {
            factor: formatDecimal(activity.factor, FACTOR_DIGITS),
          })}
        />
        <SummaryTile
          isHeadline
          label={t('energyNeeds.target')}
          value={formatNumber(kcalTarget)}
          caption={t('energyNeeds.kcalPerKg', { kcal: formatNumber(kcalTarget / weightKg) })}
        />
      </Columns>
    </SummaryCard>
  );
}

interface ActivityChoiceProps {
  result: EnergyResult;
  onChange(level: ActivityLevel): void;
}

function ActivityChoice({ result: { equation, activity }, onChange }: ActivityChoiceProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const label = t('energyNeeds.activityFactor');
  const isFaoLowestLevel = equation === 'faoWhoUnu' && activity.level === 'light';
  return (
    <FieldFrame
      label={label}
      hint={t(`energyNeeds.activity.${isFaoLowestLevel ? 'sedentaryOrLight' : activity.level}`)}
    >
      <SegmentedControl
        kind="radio"
        label={label}
        options={getActivityScale(equation).map(({ level, factor }) => ({
          value: level,
          label: formatDecimal(factor, FACTOR_DIGITS),
        }))}
        value={activity.level}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

interface Props {
  patient: Patient;
  assessment: Assessment;
  onApply(kcalTarget: number): void;
}

export function EnergyNeedsForm({ patient, assessment, onApply }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const needs = useEnergyNeeds(patient, assessment);
  const { result } = needs;
  return (
    <>
      <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
        {patient.sex === 'other' && (
          <FieldFrame
            label={t('assessments.coefficients.label')}
            hint={t('assessments.coefficients.hint')}
          >
            <SegmentedControl
              kind="radio"
              label={t('assessments.coefficients.label')}
              options={REFERENCE_SEXES.map(value => ({ value, label: t(`patients.sex.${value}`) }))}
              value={needs.sex ?? ''}
              onChange={needs.setSex}
            />
          </FieldFrame>
        )}
        {result && <EnergySummary result={result} weightKg={assessment.weightKg} />}
        <EnergyEquationChoice
          estimates={needs.estimates}
          value={result?.equation}
          onChange={needs.setEquation}
        />
        {result && (
          <>
            <ActivityChoice result={result} onChange={needs.setActivityLevel} />
            {needs.age < ADULT_AGE && (
              <Notice tone="warning" icon="alert-outline">
                {t('energyNeeds.adultFactors')}
              </Notice>
            )}
            <GoalAdjustment valueKcal={needs.adjustmentKcal} onChange={needs.setAdjustmentKcal} />
          </>
        )}
      </ScrollView>
      {result && (
        <ScreenFooter>
          {result.kcalTarget !== result.neededKcal && (
            <Notice tone="warning" icon="alert-outline">
              {t('energyNeeds.outsidePlanLimits', { kcal: formatNumber(result.neededKcal) })}
            </Notice>
          )}
          <Button
            label={t('energyNeeds.apply', { kcal: formatNumber(result.kcalTarget) })}
            onPress={() => onApply(result.kcalTarget)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  summary: { padding: spacing.card },
});
