import { useTranslation } from 'react-i18next';
import { calculateMeasureProgress, UNCHARTED_MEASURES } from '../../domain/bodyMeasures';
import type { Assessment } from '../../types/records';
import { AppText } from '../AppText';
import { useMeasureFormatter } from '../assessments/measureFormatter';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

/** The latest value and the overall change of each recorded measure that has no chart. */
export function OtherMeasures({ assessments }: { assessments: readonly Assessment[] }) {
  const { t } = useTranslation();
  const { getLabel, formatValue, describeProgress } = useMeasureFormatter();
  const rows = UNCHARTED_MEASURES.flatMap(
    measure => calculateMeasureProgress(assessments, measure) ?? [],
  );
  return (
    <>
      <SectionTitle title={t('evolution.otherMeasures')} />
      <RowGroup>
        {rows.map(progress => (
          <ListRow
            key={progress.measure}
            title={getLabel(progress.measure)}
            caption={describeProgress(progress)}
            trailing={
              <AppText variant="bodyStrong">
                {formatValue(progress.measure, progress.last.value)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
