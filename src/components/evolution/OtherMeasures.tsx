import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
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
  const { formatDate } = useFormatter();
  const { getLabel, formatValue, formatChange } = useMeasureFormatter();
  const rows = UNCHARTED_MEASURES.flatMap(
    measure => calculateMeasureProgress(assessments, measure) ?? [],
  );
  return (
    <>
      <SectionTitle title={t('evolution.otherMeasures')} />
      <RowGroup>
        {rows.map(({ measure, first, last, change }) => (
          <ListRow
            key={measure}
            title={getLabel(measure)}
            caption={
              change === null
                ? formatDate(last.date)
                : t('evolution.changeSince', {
                    change: formatChange(measure, change),
                    date: formatDate(first.date),
                  })
            }
            trailing={<AppText variant="bodyStrong">{formatValue(measure, last.value)}</AppText>}
          />
        ))}
      </RowGroup>
    </>
  );
}
