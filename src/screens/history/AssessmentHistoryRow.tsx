import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useMeasureFormatter } from '../../components/assessments/measureFormatter';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import { calculateBmi } from '../../domain/anthropometry';
import type { Assessment } from '../../types/records';

export function AssessmentHistoryRow({ assessment }: { assessment: Assessment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatValue } = useMeasureFormatter();
  const { id: assessmentId, patientId, notes } = assessment;
  return (
    <ListRow
      title={t('assessments.assessment')}
      caption={t('history.assessmentCaption', {
        date: formatDate(assessment.date),
        weight: formatValue('weightKg', assessment.weightKg),
        bmi: formatValue('bmi', calculateBmi(assessment)),
      })}
      leading={<IconDisc icon="scale-bathroom" />}
      hasChevron
      onPress={() => navigation.navigate('AssessmentForm', { patientId, assessmentId })}
    >
      {notes ? (
        <AppText variant="caption" numberOfLines={2}>
          {notes}
        </AppText>
      ) : null}
      <UnsentMark recordId={assessmentId} />
    </ListRow>
  );
}
