import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useFormatter, useValidators } from '../../context/FormatterContext';
import { useSyncClient } from '../../context/SessionContext';
import { normalizePixKey } from '../../domain/pix';
import { isTimeZoneSupported } from '../../helpers/calendar';
import { useForm } from '../../hooks/useForm';
import { useProfile } from '../../hooks/useRecords';
import { LIMITS } from '../../types/generated/limits';
import type { SettingsSection } from '../../types/navigation';
import type { Profile } from '../../types/records';

const limits = LIMITS.ProfileValues;

/** Validates and saves only the fields of `section`. */
export function useSettingsForm(section: SettingsSection, onSaved: () => void) {
  const { t } = useTranslation();
  const { formatInput } = useFormatter();
  const { optionalText, requiredChoice, requiredNumber, requiredText } = useValidators();
  const sync = useSyncClient();
  const [original] = useState(useProfile());

  const schemas: Record<SettingsSection, yup.Schema<Partial<Profile>>> = {
    profile: yup.object({
      name: requiredText(limits.name),
      registerNumber: optionalText(limits.registerNumber),
    }),
    consultations: yup.object({
      defaultPrice: requiredNumber(limits.defaultPrice, { fractionDigits: 2 }),
      defaultDurationMin: requiredNumber(limits.defaultDurationMin, {
        unit: t('units.min'),
        fractionDigits: 0,
      }),
    }),
    region: yup.object({
      currency: requiredChoice(),
      timeZone: requiredChoice().test(
        'supported',
        t('settings.timeZoneUnsupported'),
        isTimeZoneSupported,
      ),
    }),
    pix: yup.object({
      pixKey: optionalText(limits.pixKey)
        .transform((text: string) => normalizePixKey(text) ?? text)
        .test(
          'valid',
          t('settings.pixKeyInvalid'),
          key => key === '' || normalizePixKey(key) !== null,
        ),
      pixCity: optionalText(limits.pixCity).when('pixKey', ([key], city) =>
        key ? city.required(t('validation.required')) : city,
      ),
    }),
  };
  const initialValues = {
    profile: { name: original.name, registerNumber: original.registerNumber },
    consultations: {
      defaultPrice: formatInput(original.defaultPrice),
      defaultDurationMin: formatInput(original.defaultDurationMin),
    },
    region: { currency: original.currency, timeZone: original.timeZone },
    pix: { pixKey: original.pixKey, pixCity: original.pixCity },
  };

  return useForm({
    initialValues: initialValues[section],
    schema: schemas[section],
    async onSubmit(changes) {
      await sync.updateRecord('profiles', original, changes);
      onSaved();
    },
  });
}
