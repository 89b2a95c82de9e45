import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { useSyncClient } from '../../context/SessionContext';
import { SetupSteps } from './SetupSteps';

/** Home with no patient on this phone: a new practice, or one whose first download failed. */
export function EmptyPractice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, loop } = useSyncClient();
  const hasSynced = useStore(state.snapshots, snapshot => snapshot.hasSynced);
  if (!hasSynced) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        tone="warning"
        title={t('home.notDownloaded.title')}
        message={t('home.notDownloaded.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => loop.scheduleSync() }}
      />
    );
  }
  return (
    <>
      <EmptyState
        title={t('home.welcome.title')}
        message={t('home.welcome.message')}
        action={{
          label: t('home.welcome.addPatient'),
          icon: 'plus',
          onPress: () => navigation.navigate('PatientForm', {}),
        }}
      />
      <SetupSteps />
    </>
  );
}
