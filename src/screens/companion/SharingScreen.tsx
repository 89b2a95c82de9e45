import { useTranslation } from 'react-i18next';
import { AdherenceSummaryCard } from '../../components/adherence/AdherenceSummaryCard';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useCompanionClient, useCompanionState } from '../../context/CompanionContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatter } from '../../context/FormatterContext';
import { ADHERENCE_DAY_COUNT, listRecentDates } from '../../domain/adherence';
import { buildCompanionDay, type CompanionSnapshot } from '../../domain/companion';
import { useAction } from '../../hooks/useAction';
import { LinkedScreen } from './LinkedScreen';
import { SharingStatusCard } from './SharingStatusCard';

const FACTS = [
  ['energy', 'fire'],
  ['privacy', 'shield-check-outline'],
  ['control', 'hand-back-right-outline'],
] as const;

function SharingContent({ snapshot }: { snapshot: CompanionSnapshot }) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const { askConfirmation } = useFeedback();
  const client = useCompanionClient();
  const { isSharing, readings } = useCompanionState();
  const { name } = snapshot.nutritionist;
  const days = listRecentDates(today, ADHERENCE_DAY_COUNT).map(date =>
    buildCompanionDay(snapshot, readings, date),
  );

  const stop = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('companion.sharing.stop.title'),
      message: t('companion.sharing.stop.message', { name }),
      confirmLabel: t('companion.sharing.stop.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.stopSharing();
    }
  });

  const hasData = days.some(day => day.activeKcal !== null);
  return (
    <ScrollContent>
      <SharingStatusCard nutritionistName={name} />
      {isSharing && hasData && <AdherenceSummaryCard days={days} />}
      <SectionTitle title={t('companion.sharing.whatIsShared')} />
      <RowGroup>
        {FACTS.map(([fact, icon]) => (
          <ListRow
            key={fact}
            title={t(`companion.sharing.facts.${fact}.title`)}
            caption={t(`companion.sharing.facts.${fact}.caption`)}
            leading={<IconDisc icon={icon} />}
          />
        ))}
      </RowGroup>
      {isSharing && (
        <Button
          variant="dangerOutline"
          label={t('companion.sharing.stop.action')}
          onPress={stop.run}
        />
      )}
    </ScrollContent>
  );
}

export function SharingScreen() {
  const { t } = useTranslation();
  return (
    <LinkedScreen header={<TabHeader title={t('companion.tabs.sharing')} />}>
      {snapshot => <SharingContent snapshot={snapshot} />}
    </LinkedScreen>
  );
}
