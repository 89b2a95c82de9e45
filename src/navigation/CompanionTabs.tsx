import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { AccountScreen } from '../screens/companion/AccountScreen';
import { SharingScreen } from '../screens/companion/SharingScreen';
import { TodayScreen } from '../screens/companion/TodayScreen';
import type { CompanionTabRoutes } from '../types/navigation';
import { TabBar, type TabAppearance } from './TabBar';

const Tabs = createBottomTabNavigator<CompanionTabRoutes>();

export function CompanionTabs() {
  const { t } = useTranslation();
  const tabs: Record<keyof CompanionTabRoutes, TabAppearance> = {
    Today: { label: t('companion.tabs.today'), icon: 'home-variant-outline' },
    Sharing: { label: t('companion.tabs.sharing'), icon: 'watch' },
    Account: { label: t('companion.tabs.account'), icon: 'account-outline' },
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Sharing" component={SharingScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
