import { useRoute } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';
import { useFormField } from '../form/Form';
import { PickerField } from '../form/PickerField';
import { PatientPickerSheet } from './PatientPickerSheet';

/** The `patientId` field. A saved record cannot move to another patient, so it is then locked. */
export function FormPatient({ isLocked }: { isLocked?: boolean }) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField('patientId');
  const { setFieldValue } = useFormikContext();
  const route = useRoute<ScreenProps<'AppointmentForm' | 'PaymentForm'>['route']>();
  const patient = useRecord('patients', value || undefined);
  const [isOpen, setIsOpen] = useState(false);

  // The patient form returns a patient created from the picker as a route parameter.
  const routePatientId = route.params.patientId;
  useEffect(() => {
    if (routePatientId) {
      void setFieldValue('patientId', routePatientId);
    }
  }, [routePatientId, setFieldValue]);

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
        <PatientPickerSheet
          nextRoute={route.name}
          onSelect={({ id }) => setValue(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
