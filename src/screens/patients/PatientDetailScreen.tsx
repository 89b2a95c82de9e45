import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { usePatientCaption } from '../../components/patients/PatientRow';
import { PlaceholderScreen } from '../../components/PlaceholderScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRecord } from '../../hooks/useRecords';
import type { PatientTab, ScreenProps } from '../../types/navigation';
import type { Patient } from '../../types/records';
import { AdherenceTab } from '../adherence/AdherenceTab';
import { EvolutionTab } from '../evolution/EvolutionTab';
import { PatientPaymentsTab } from '../finance/PatientPaymentsTab';
import { HistoryTab } from '../history/HistoryTab';
import { OverviewTab } from '../overview/OverviewTab';

const TABS: Record<PatientTab, ComponentType<{ patient: Patient }>> = {
  overview: OverviewTab,
  history: HistoryTab,
  evolution: EvolutionTab,
  adherence: AdherenceTab,
  payments: PatientPaymentsTab,
};

type Props = ScreenProps<'PatientDetail'>;

function PatientDetail({ patient, route, navigation }: Props & { patient: Patient }) {
  const { t } = useTranslation();
  const { tab = 'overview' } = route.params;
  const TabContent = TABS[tab];
  const tabOptions = (Object.keys(TABS) as PatientTab[]).map(value => ({
    value,
    label: t(`patients.tabs.${value}`),
  }));
  return (
    <Screen
      header={
        <ScreenHeader
          title={patient.name}
          subtitle={usePatientCaption(patient)}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('patients.edit')}
              onPress={() => navigation.navigate('PatientForm', { patientId: patient.id })}
            />
          }
        />
      }
      toolbar={
        <SegmentedControl
          options={tabOptions}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }
    >
      <TabContent patient={patient} />
    </Screen>
  );
}

export function PatientDetailScreen(props: Props) {
  const { t } = useTranslation();
  const patient = useRecord('patients', props.route.params.patientId);
  if (!patient) {
    return <PlaceholderScreen title={t('patients.patient')} isLoading={patient === undefined} />;
  }
  return <PatientDetail {...props} patient={patient} />;
}
