import { useTranslation } from 'react-i18next';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { FormNumber } from '../../components/form/FormText';
import { buildMeasureSeries, type RecordedMeasure } from '../../domain/bodyMeasures';
import type { Assessment } from '../../types/records';
import { FieldGrid } from './FieldGrid';

interface Props {
  measures: readonly RecordedMeasure[];
  earlierAssessments: readonly Assessment[];
}

/** A field for each measure, with its last recorded value below. */
export function MeasureFields({ measures, earlierAssessments }: Props) {
  const { t } = useTranslation();
  const { getLabel, getUnit, formatFigure } = useMeasureFormatter();
  return (
    <FieldGrid>
      {measures.map(measure => {
        const previous = buildMeasureSeries(earlierAssessments, measure).at(-1);
        return (
          <FormNumber
            key={measure}
            name={measure}
            label={getLabel(measure)}
            unit={getUnit(measure)}
            hint={
              previous &&
              t('assessments.form.previousValue', { value: formatFigure(measure, previous.value) })
            }
          />
        );
      })}
    </FieldGrid>
  );
}
