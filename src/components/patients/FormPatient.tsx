import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useFormField } from '../form/Form';
import { PickerField } from '../form/PickerField';
import { PatientPickerSheet } from './PatientPickerSheet';

/** The `patientId` field. A saved record cannot move to another patient, so it is then locked. */
export function FormPatient({ isLocked }: { isLocked?: boolean }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('patientId');
  const patient = useRecord('patients', value || undefined);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('patients.patient')}
        error={error}
        text={patient?.name ?? ''}
        placeholder={t('common.choose')}
        isDisabled={isLocked}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PatientPickerSheet onSelect={({ id }) => setValue(id)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
