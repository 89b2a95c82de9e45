import { useTranslation } from 'react-i18next';
import type { Patient } from '../../types/records';
import { Notice } from '../Notice';

export function AllergyNotice({ patient }: { patient: Patient }) {
  const { t } = useTranslation();
  return patient.allergies ? (
    <Notice tone="danger" icon="alert-circle-outline" title={t('patients.allergiesPrefix')}>
      {patient.allergies}
    </Notice>
  ) : null;
}
