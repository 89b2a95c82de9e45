/** Names and values of a record's fields in the user's words, taken from each feature's texts. */
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../context/FormatterContext';
import { getCityName } from '../../helpers/timeZoneNames';
import type { FieldValues, WritableResource } from '../../types/records';

const TEXT_NAMESPACES: Record<WritableResource, string> = {
  profiles: 'settings',
  patients: 'patients',
  foods: 'foods',
  planTemplates: 'plans',
  plans: 'plans',
  assessments: 'assessments',
  appointments: 'schedule',
  payments: 'finance',
  consultations: 'consultations',
};
/** The field that tells a record from others of its kind, where it is not `name`. */
const TITLE_FIELDS: Partial<Record<WritableResource, string>> = {
  assessments: 'date',
  appointments: 'start',
  payments: 'amount',
  consultations: 'startedAt',
};
const MONEY_FIELDS = ['amount', 'price', 'defaultPrice'];
const DATE_FIELDS = ['date', 'birthDate', 'startDate', 'dueDate', 'paidDate'];
const INSTANT_FIELDS = ['start', 'startedAt', 'consentedAt'];
const ENUM_FIELDS = ['sex', 'type', 'status', 'method'];

export function useFieldTexts(resource: WritableResource) {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();

  function findText(...path: string[]): string | undefined {
    return i18n.getResource(
      formatter.language,
      'translation',
      [TEXT_NAMESPACES[resource], ...path].join('.'),
    );
  }

  function formatText(name: string, text: string): string {
    if (DATE_FIELDS.includes(name)) {
      return formatter.formatDate(text, 'medium');
    }
    if (INSTANT_FIELDS.includes(name)) {
      return formatter.formatDayAndTime(text);
    }
    if (name === 'appointmentId') {
      return t('sync.value.linked');
    }
    if (name === 'timeZone') {
      return getCityName(text, formatter.language);
    }
    return (ENUM_FIELDS.includes(name) && findText(name, text)) || text;
  }

  /** A list or a nested document, such as household measures, as its names and numbers. */
  function formatParts(document: object): string {
    const parts = Object.entries(document).flatMap(([name, part]: [string, unknown]) => {
      const isShown =
        name === 'name' ||
        name === 'foodName' ||
        typeof part === 'number' ||
        (part && typeof part === 'object');
      return isShown ? [formatField(document, name)] : [];
    });
    return parts.join(Array.isArray(document) ? ', ' : ' ') || t('sync.value.empty');
  }

  function formatField(record: object, name: string): string {
    const value = (record as FieldValues)[name];
    if (typeof value === 'boolean') {
      return t(value ? 'sync.value.yes' : 'sync.value.no');
    }
    if (typeof value === 'number') {
      return MONEY_FIELDS.includes(name)
        ? formatter.formatMoney(value)
        : formatter.formatDecimal(value, 3);
    }
    if (!value) {
      return t('sync.value.empty');
    }
    return typeof value === 'object' ? formatParts(value) : formatText(name, String(value));
  }

  return {
    formatField,
    /** `path` is a field name, or a path into it such as `meals.0.name`. */
    getFieldLabel: (path: string) =>
      findText('fields', path.split('.')[0] ?? '') ?? t('sync.value.otherField'),
    describeRecord: (record: object) => formatField(record, TITLE_FIELDS[resource] ?? 'name'),
  };
}
