import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { AdherenceStatus } from '../../domain/adherence';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

const APPEARANCES: Record<AdherenceStatus, { tone: Tone; icon?: IconName }> = {
  below: { tone: 'warning', icon: 'arrow-down' },
  met: { tone: 'success', icon: 'check' },
  exceeded: { tone: 'info', icon: 'arrow-up' },
  noData: { tone: 'neutral' },
  noTarget: { tone: 'neutral' },
};

export function AdherenceChip({ status }: { status: AdherenceStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`adherence.status.${status}`)} {...APPEARANCES[status]} />;
}
