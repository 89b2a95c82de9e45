import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EnergyBars } from '../../components/adherence/EnergyBars';
import { RowGroup } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Avatar } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../context/FormatterContext';
import type { BelowTargetAlert } from '../../domain/adherence';
import { useBelowTargetAlerts } from '../../hooks/useAdherence';

const VISIBLE_ALERT_COUNT = 3;

function AlertRow({ alert, onPress }: { alert: BelowTargetAlert; onPress(): void }) {
  const { t } = useTranslation();
  const { patient, days, belowDayCount } = alert;
  return (
    <ListRow
      title={patient.name}
      caption={t('adherence.alerts.caption', { belowDayCount, dayCount: days.length })}
      leading={<Avatar name={patient.name} />}
      trailing={
        <View style={styles.bars}>
          <EnergyBars days={days} height={30} />
        </View>
      }
      onPress={onPress}
    />
  );
}

export function BelowTargetSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const alerts = useBelowTargetAlerts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!alerts?.length) {
    return null;
  }

  const openAdherence = ({ patient }: BelowTargetAlert) =>
    navigation.navigate('PatientDetail', { patientId: patient.id, tab: 'adherence' });
  const seeAllLink = alerts.length > VISIBLE_ALERT_COUNT && {
    detail: t('adherence.alerts.seeAll', { total: formatNumber(alerts.length) }),
    onPressDetail: () => setIsSheetOpen(true),
  };
  return (
    <>
      <SectionTitle title={t('adherence.alerts.title')} {...seeAllLink} />
      <RowGroup>
        {alerts.slice(0, VISIBLE_ALERT_COUNT).map(alert => (
          <AlertRow key={alert.patient.id} alert={alert} onPress={() => openAdherence(alert)} />
        ))}
      </RowGroup>
      {isSheetOpen && (
        <Sheet isTall title={t('adherence.alerts.title')} onClose={() => setIsSheetOpen(false)}>
          {closeSheet => (
            <CardList
              items={alerts}
              getKey={alert => alert.patient.id}
              renderRow={alert => (
                <AlertRow alert={alert} onPress={() => closeSheet(() => openAdherence(alert))} />
              )}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bars: { width: 77 } });
