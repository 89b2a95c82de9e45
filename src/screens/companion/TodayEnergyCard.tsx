import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AdherenceChip } from '../../components/adherence/AdherenceChip';
import { GaugeRow } from '../../components/adherence/GaugeRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/SummaryCard';
import { useCompanionState } from '../../context/CompanionContext';
import { useFormatter } from '../../context/FormatterContext';
import { buildCompanionDay, type CompanionSnapshot } from '../../domain/companion';
import { useSharingStatus, type SharingStatus } from '../../hooks/useSharingStatus';

const WORKING_STATUSES: SharingStatus[] = ['unread', 'granted'];

export function TodayEnergyCard({ snapshot }: { snapshot: CompanionSnapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, today } = useFormatter();
  const { readings } = useCompanionState();
  const sharingStatus = useSharingStatus();
  const { activeKcal, target, status } = buildCompanionDay(snapshot, readings, today);
  const percent = activeKcal !== null && target > 0 ? (activeKcal * 100) / target : null;
  const buttonKey = sharingStatus === 'notStarted' ? 'setUpSharing' : 'checkSharing';
  return (
    <SummaryCard>
      <GaugeRow percent={percent} caption={t('companion.today.soFar')}>
        <AppText variant="caption" color="summarySecondaryText">
          {t('companion.today.activeEnergy')}
        </AppText>
        <AppText variant="caption" color="summarySecondaryText">
          <AppText variant="figure" color="figure">
            {activeKcal === null ? '—' : formatNumber(activeKcal)}
          </AppText>{' '}
          {target > 0
            ? t('companion.today.ofTarget', { target: formatNumber(target) })
            : t('units.kcal')}
        </AppText>
        <AdherenceChip status={target > 0 ? status : 'noTarget'} />
      </GaugeRow>
      {!WORKING_STATUSES.includes(sharingStatus) && (
        <Button
          variant="bright"
          icon="watch"
          label={t(`companion.today.${buttonKey}`)}
          onPress={() => navigation.navigate('CompanionTabs', { screen: 'Sharing' })}
        />
      )}
    </SummaryCard>
  );
}
