import { CompanionProvider } from '../context/CompanionContext';
import { AccountDeletionScreen } from '../screens/account/AccountDeletionScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { LoadingScreen } from '../screens/companion/LoadingScreen';
import { UpcomingAppointmentsScreen } from '../screens/companion/UpcomingAppointmentsScreen';
import { CompanionTabs } from './CompanionTabs';
import { Stack, STACK_OPTIONS } from './stack';

/** The patient's app. */
export function CompanionStack() {
  return (
    <CompanionProvider fallback={<LoadingScreen />}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="CompanionTabs" component={CompanionTabs} />
        <Stack.Screen name="UpcomingAppointments" component={UpcomingAppointmentsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
      </Stack.Navigator>
    </CompanionProvider>
  );
}
