import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useFormatter, useValidators } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { useForm } from '../../hooks/useForm';
import { LIMITS } from '../../types/generated/limits';
import type { Patient } from '../../types/records';

const limits = LIMITS.PatientValues;

interface PatientFormOptions {
  /** The patient as the form opened it, or null for a new one. */
  original: Patient | null;
  initialName?: string;
  onSaved(patientId: string): void;
}

export function usePatientForm({ original, initialName = '', onSaved }: PatientFormOptions) {
  const { t } = useTranslation();
  const { today, formatInput } = useFormatter();
  const { optionalEmail, optionalText, requiredChoice, requiredNumber, requiredText } =
    useValidators();
  const sync = useSyncClient();

  return useForm({
    initialValues: {
      name: original?.name ?? initialName,
      birthDate: original?.birthDate ?? '',
      sex: original?.sex ?? '',
      heightCm: formatInput(original?.heightCm),
      phone: original?.phone ?? '',
      email: original?.email ?? '',
      goal: original?.goal ?? '',
      allergies: original?.allergies ?? '',
      notes: original?.notes ?? '',
    },
    schema: yup.object({
      name: requiredText(limits.name),
      birthDate: requiredChoice().test(
        'past',
        t('patients.form.birthDateNotPast'),
        date => date < today,
      ),
      sex: requiredChoice<Patient['sex']>(),
      heightCm: requiredNumber(limits.heightCm, { unit: t('units.cm') }),
      phone: optionalText(limits.phone),
      email: optionalEmail(),
      goal: optionalText(limits.goal),
      allergies: optionalText(limits.allergies),
      notes: optionalText(limits.notes),
    }),
    async onSubmit(output) {
      const values = { ...output, phone: output.phone || null, email: output.email || null };
      if (original) {
        await sync.updateRecord('patients', original, values);
        return onSaved(original.id);
      }
      const unlinked = { linkedUserId: null, inviteCode: null, inviteExpiresAt: null };
      const patient = await sync.createRecord('patients', {
        ...values,
        ...unlinked,
        archived: false,
      });
      onSaved(patient.id);
    },
  });
}
