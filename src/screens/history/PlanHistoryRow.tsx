import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { UnsentMark } from '../../components/sync/UnsentMark';
import { useFormatter } from '../../context/FormatterContext';
import type { Plan } from '../../types/records';
import { PlanOutcome } from '../adherence/PlanOutcome';

interface Props {
  plan: Plan;
  isActive: boolean;
}

export function PlanHistoryRow({ plan, isActive }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatNumber } = useFormatter();
  const { id: planId, patientId } = plan;
  return (
    <>
      <ListRow
        title={plan.name}
        caption={t('history.planCaption', {
          date: formatDate(plan.startDate),
          version: plan.version,
          kcal: formatNumber(plan.kcalTarget),
        })}
        leading={<IconDisc icon="silverware-fork-knife" tone={isActive ? 'success' : 'neutral'} />}
        hasChevron
        onPress={() => navigation.navigate('PlanVersion', { patientId, planId })}
      >
        {isActive && (
          <AppText variant="smallLabel" color="primary">
            {t('history.activePlan')}
          </AppText>
        )}
        <UnsentMark recordId={planId} />
      </ListRow>
      <PlanOutcome plan={plan} />
    </>
  );
}
