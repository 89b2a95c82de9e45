import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { calculateMeasureProgress, type BodyMeasure } from '../../domain/bodyMeasures';
import type { MarkedPlan } from '../../domain/chartLayout';
import type { Assessment } from '../../types/records';
import { AppText } from '../AppText';
import { useMeasureFormatter } from '../assessments/measureFormatter';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { TrendChart } from './TrendChart';

interface Props {
  measure: BodyMeasure;
  assessments: readonly Assessment[];
  plans: readonly MarkedPlan[];
}

/** A measure's latest value, its overall change and its chart. */
export function TrendCard({ measure, assessments, plans }: Props) {
  const { t } = useTranslation();
  const { getLabel, getUnit, formatFigure, describeProgress } = useMeasureFormatter();
  const progress = calculateMeasureProgress(assessments, measure);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View>
          <AppText variant="bodyStrong" color="primary" role="heading">
            {getLabel(measure)}
          </AppText>
          {progress && (
            <AppText variant="title">
              {formatFigure(measure, progress.last.value)}{' '}
              <AppText variant="label" color="secondaryText">
                {getUnit(measure)}
              </AppText>
            </AppText>
          )}
        </View>
        {progress && <Chip tone="neutral" label={describeProgress(progress)} />}
      </View>
      {progress && progress.change !== null ? (
        <TrendChart measure={measure} series={progress.series} plans={plans} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('evolution.needsTwoValues')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 4,
  },
});
