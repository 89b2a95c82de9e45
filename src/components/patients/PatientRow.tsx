import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { calculateAge } from '../../helpers/calendar';
import { joinCaption } from '../../helpers/text';
import type { Patient } from '../../types/records';
import { Avatar } from '../Disc';
import { ListRow } from '../ListRow';
import { UnsentMark } from '../sync/UnsentMark';

/** `34 years · Lose weight`. */
export function usePatientCaption(patient: Patient): string {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const age = calculateAge(patient.birthDate, today);
  return joinCaption(
    age > 0 ? t('patients.age', { count: age }) : t('patients.underOneYear'),
    patient.goal,
  );
}

export function PatientRow({ patient, onPress }: { patient: Patient; onPress(): void }) {
  return (
    <ListRow
      title={patient.name}
      caption={usePatientCaption(patient)}
      leading={<Avatar name={patient.name} />}
      hasChevron
      onPress={onPress}
    >
      <UnsentMark recordId={patient.id} />
    </ListRow>
  );
}
