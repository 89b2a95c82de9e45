import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BmiClassChip } from '../../components/assessments/BmiClassChip';
import { MISSING_VALUE, useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { SummaryPrompt } from '../../components/patients/SummaryPrompt';
import { SummaryCard, SummaryDivider, SummaryTile } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { calculateBmi } from '../../domain/anthropometry';
import { findLatestAssessment } from '../../domain/assessmentOrder';
import {
  buildMeasureSeries,
  calculateMeasureChange,
  type BodyMeasure,
  type MeasurePoint,
} from '../../domain/bodyMeasures';
import { calculateAge } from '../../helpers/calendar';
import type { Assessment, Patient } from '../../types/records';

const TILE_MEASURES = ['weightKg', 'bodyFatPct', 'waistCm'] as const;

function FirstAssessmentPrompt({ patientId }: { patientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SummaryPrompt
      title={t('overview.firstAssessment.title')}
      message={t('overview.firstAssessment.message')}
    >
      <Button
        variant="bright"
        icon="scale-bathroom"
        label={t('overview.firstAssessment.action')}
        onPress={() => navigation.navigate('AssessmentForm', { patientId })}
      />
    </SummaryPrompt>
  );
}

interface MeasureTileProps {
  measure: BodyMeasure;
  series: MeasurePoint[];
  latestAssessmentId: string;
}

/** The last value of a measure, with its change, or with its date when it is an older one. */
function MeasureTile({ measure, series, latestAssessmentId }: MeasureTileProps) {
  const { formatDate } = useFormatter();
  const { getLabel, formatValue, formatChange } = useMeasureFormatter();
  const lastPoint = series.at(-1);
  const previousPoint = series.at(-2);

  function getCaption({ assessmentId, date, value }: MeasurePoint): string | undefined {
    if (assessmentId !== latestAssessmentId) {
      return formatDate(date);
    }
    return (
      previousPoint && formatChange(measure, calculateMeasureChange(previousPoint.value, value))
    );
  }

  return (
    <SummaryTile
      label={getLabel(measure)}
      value={lastPoint ? formatValue(measure, lastPoint.value) : MISSING_VALUE}
      caption={lastPoint && getCaption(lastPoint)}
    />
  );
}

interface Props {
  patient: Patient;
  assessments: Assessment[];
}

export function BodySummary({ patient, assessments }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const latest = findLatestAssessment(assessments);
  if (!latest) {
    return <FirstAssessmentPrompt patientId={patient.id} />;
  }
  const bmi = calculateBmi(latest);
  return (
    <SummaryCard>
      <View style={styles.headline}>
        <View accessible>
          <AppText variant="caption" color="summarySecondaryText">
            {t('overview.bmiOnDate', { date: formatDate(latest.date) })}
          </AppText>
          <AppText variant="figure" color="figure">
            {formatNumber(bmi, 1)}
          </AppText>
        </View>
        <BmiClassChip bmi={bmi} age={calculateAge(patient.birthDate, latest.date)} />
      </View>
      <SummaryDivider />
      <Columns minimumWidth={76} gap={8}>
        {TILE_MEASURES.map(measure => (
          <MeasureTile
            key={measure}
            measure={measure}
            series={buildMeasureSeries(assessments, measure)}
            latestAssessmentId={latest.id}
          />
        ))}
      </Columns>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
