import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FinanceScreen } from '../screens/finance/FinanceScreen';
import { CreateSheet } from '../screens/home/CreateSheet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PatientsScreen } from '../screens/patients/PatientsScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import type { PracticeTabRoutes } from '../types/navigation';
import { TabBar, type TabAppearance } from './TabBar';

const Tabs = createBottomTabNavigator<PracticeTabRoutes>();

export function PracticeTabs() {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const tabs: Record<keyof PracticeTabRoutes, TabAppearance> = {
    Home: { label: t('tabs.home'), icon: 'home-variant-outline' },
    Patients: { label: t('tabs.patients'), icon: 'account-group-outline' },
    Schedule: { label: t('tabs.schedule'), icon: 'calendar-blank-outline' },
    Finance: { label: t('tabs.finance'), icon: 'wallet-outline' },
  };
  const centerAction = { label: t('tabs.create'), onPress: () => setIsCreating(true) };
  return (
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={props => <TabBar {...props} tabs={tabs} centerAction={centerAction} />}
      >
        <Tabs.Screen name="Home" component={HomeScreen} />
        <Tabs.Screen name="Patients" component={PatientsScreen} />
        <Tabs.Screen name="Schedule" component={ScheduleScreen} />
        <Tabs.Screen name="Finance" component={FinanceScreen} />
      </Tabs.Navigator>
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
