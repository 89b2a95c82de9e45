import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import type { Plan } from '../../types/records';

interface Props {
  patientId: string;
  plan: Plan | undefined;
}

export function ActivePlanRow({ patientId, plan }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const leading = <IconDisc icon="silverware-fork-knife" />;
  if (!plan) {
    return (
      <ListRow
        title={t('overview.plan.create')}
        caption={t('overview.plan.none')}
        leading={leading}
        hasChevron
        onPress={() => navigation.navigate('PlanEditor', { patientId })}
      />
    );
  }
  return (
    <ListRow
      title={plan.name}
      caption={t('overview.plan.active', {
        version: plan.version,
        kcal: formatNumber(plan.kcalTarget),
      })}
      leading={leading}
      hasChevron
      onPress={() => navigation.navigate('PlanVersion', { patientId, planId: plan.id })}
    >
      <UnsentMark recordId={plan.id} />
    </ListRow>
  );
}
