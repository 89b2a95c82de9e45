import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { OtherMeasures } from '../../components/evolution/OtherMeasures';
import { TrendCard } from '../../components/evolution/TrendCard';
import { ScreenFooter, ScrollContent } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { CHARTED_MEASURES } from '../../domain/bodyMeasures';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Patient } from '../../types/records';
import { ShareReportButton } from './ShareReportButton';

export function EvolutionTab({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assessments = usePatientRecords('assessments', patient.id);
  const plans = usePatientRecords('plans', patient.id);
  const hasLargeText = useHasLargeText();
  const newAssessmentButton: ButtonProps = {
    icon: 'plus',
    label: t('assessments.new'),
    onPress: () => navigation.navigate('AssessmentForm', { patientId: patient.id }),
  };

  if (!assessments || !plans) {
    return (
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    );
  }
  if (assessments.length < 2) {
    return (
      <ScrollContent>
        <EmptyState
          title={t('evolution.empty.title')}
          message={t('evolution.empty.message')}
          action={newAssessmentButton}
        />
      </ScrollContent>
    );
  }
  // With large text, a footer of two stacked buttons would leave little room for the charts.
  const reportButton = (
    <ShareReportButton patientName={patient.name} assessments={assessments} plans={plans} />
  );
  return (
    <>
      <ScrollContent>
        {CHARTED_MEASURES.map(measure => (
          <TrendCard key={measure} measure={measure} assessments={assessments} plans={plans} />
        ))}
        <OtherMeasures assessments={assessments} />
        {hasLargeText && reportButton}
      </ScrollContent>
      <ScreenFooter style={styles.footer}>
        {!hasLargeText && reportButton}
        <Button {...newAssessmentButton} style={styles.primaryButton} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  primaryButton: { flexGrow: 3, maxWidth: '100%' },
});
