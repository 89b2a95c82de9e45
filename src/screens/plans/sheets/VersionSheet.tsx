import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useFormatter } from '../../../context/FormatterContext';
import { sortPlanVersions } from '../../../domain/planVersions';
import { joinCaption } from '../../../helpers/text';
import type { Plan } from '../../../types/records';

interface Props {
  plans: Plan[];
  selectedId: string;
  onSelect(planId: string): void;
  onClose(): void;
}

export function VersionSheet({ plans, selectedId, onSelect, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const options = sortPlanVersions(plans)
    .reverse()
    .map(({ id, version, name, startDate }) => ({
      value: id,
      label: t('plans.version', { version }),
      caption: joinCaption(name, t('plans.versions.since', { date: formatDate(startDate) })),
    }));
  return (
    <OptionSheet
      title={t('plans.versions.title')}
      value={selectedId}
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
