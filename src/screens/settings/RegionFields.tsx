import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../components/form/Form';
import { PickerField } from '../../components/form/PickerField';
import { ListRow } from '../../components/ListRow';
import { SearchSheet } from '../../components/SearchSheet';
import TIME_ZONES from '../../constants/timeZones.json';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { getCityName } from '../../helpers/timeZoneNames';
import { CURRENCY_NAMES } from '../../i18n/currencyNames';

interface Choice {
  id: string;
  /** The text that a search matches. */
  name: string;
  title: string;
  caption: string;
}

function buildChoice(id: string, title: string, caption: string): Choice {
  return { id, name: `${title} ${caption}`, title, caption };
}

interface FieldProps {
  name: 'currency' | 'timeZone';
  /** Listed first, after the current value. */
  deviceId: string;
  ids: string[];
  describe(id: string): Choice;
}

function SearchableField({ name, deviceId, ids, describe }: FieldProps) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`settings.fields.${name}`);
  return (
    <>
      <PickerField
        label={label}
        hint={t(`settings.${name}Hint`)}
        error={error}
        text={describe(value).title}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchSheet
          title={label}
          items={[...new Set([value, deviceId, ...ids])].map(describe)}
          onClose={() => setIsOpen(false)}
          renderRow={({ id, title, caption }, closeSheet) => (
            <ListRow
              title={title}
              caption={caption}
              isSelected={id === value}
              onPress={() => closeSheet(() => setValue(id))}
            />
          )}
        />
      )}
    </>
  );
}

export function RegionFields() {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { deviceLocale } = useAdapters();
  const regionNames: Record<string, string> = t('settings.regions', { returnObjects: true });
  return (
    <>
      <SearchableField
        name="currency"
        deviceId={deviceLocale.getCurrency()}
        ids={Object.keys(CURRENCY_NAMES)}
        describe={code => buildChoice(code, CURRENCY_NAMES[code]?.[language] ?? code, code)}
      />
      <SearchableField
        name="timeZone"
        deviceId={deviceLocale.getTimeZone()}
        ids={TIME_ZONES}
        describe={timeZone =>
          buildChoice(
            timeZone,
            getCityName(timeZone, language),
            regionNames[timeZone.split('/')[0] ?? ''] ?? '',
          )
        }
      />
    </>
  );
}
