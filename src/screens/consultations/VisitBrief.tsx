import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { SummaryText } from '../../components/consultations/SummaryText';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { AllergyNotice } from '../../components/patients/AllergyNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import {
  calculateWeightChange,
  findPreviousConsultation,
  type WeightChange,
} from '../../domain/visitBrief';
import { toWallClock } from '../../helpers/calendar';
import { usePatientRecords } from '../../hooks/useRecords';
import type { Consultation, Patient } from '../../types/records';
import { AdherenceBriefRow } from '../adherence/AdherenceBriefRow';
import { SummaryRow } from './SummaryRow';

function WeightChangeRow({ change: { baseline, latest, differenceKg } }: { change: WeightChange }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const amount = formatNumber(Math.abs(differenceKg), 1);
  const direction = differenceKg < 0 ? 'weightDown' : 'weightUp';
  return (
    <ListRow
      leading={<IconDisc icon="scale-bathroom" />}
      title={
        differenceKg === 0
          ? t('consultations.brief.weightSame')
          : t(`consultations.brief.${direction}`, { amount })
      }
      caption={t('consultations.brief.weightRange', {
        from: formatNumber(baseline.weightKg, 1),
        to: formatNumber(latest.weightKg, 1),
        date: formatDate(baseline.date),
      })}
    />
  );
}

function LastSummaryRow({ consultation }: { consultation: Consultation }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('consultations.brief.lastSummary');
  return (
    <>
      <SummaryRow
        icon="text-box-outline"
        title={title}
        summary={consultation.summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle={formatDayAndTime(consultation.startedAt)}
          onClose={() => setIsOpen(false)}
        >
          {() => <SummaryText summary={consultation.summary} />}
        </Sheet>
      )}
    </>
  );
}

interface Props {
  patient: Patient;
  /** The consultation on screen, if it exists yet. */
  consultation?: Consultation;
}

function BriefRows({ patient, consultation }: Props) {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormatter();
  const consultations = usePatientRecords('consultations', patient.id);
  const assessments = usePatientRecords('assessments', patient.id);
  if (!consultations || !assessments) {
    return <Skeleton rowCount={2} />;
  }

  const previous = findPreviousConsultation(consultations, consultation);
  const lastVisitDate = previous && toWallClock(previous.startedAt, timeZone).date;
  const weightChange = calculateWeightChange(assessments, lastVisitDate);
  if (!previous && !weightChange && !patient.linkedUserId) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('consultations.brief.title')}
        detail={lastVisitDate && formatDate(lastVisitDate)}
      />
      <RowGroup>
        {weightChange && <WeightChangeRow change={weightChange} />}
        <AdherenceBriefRow patient={patient} />
        {previous && <LastSummaryRow consultation={previous} />}
      </RowGroup>
    </>
  );
}

/** What the nutritionist needs during a visit: the patient's progress, and the forms to update. */
export function VisitBrief({ patient, consultation }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { patientId: patient.id };
  return (
    <>
      <BriefRows patient={patient} consultation={consultation} />
      <Columns>
        <Button
          variant="outline"
          icon="scale-bathroom"
          label={t('consultations.assessment')}
          onPress={() => navigation.navigate('AssessmentForm', params)}
        />
        <Button
          variant="outline"
          icon="silverware-fork-knife"
          label={t('consultations.mealPlan')}
          onPress={() => navigation.navigate('PlanEditor', params)}
        />
      </Columns>
      <AllergyNotice patient={patient} />
    </>
  );
}
