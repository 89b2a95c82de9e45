import { useEffect } from 'react';
import { ConsultationProvider } from '../context/ConsultationContext';
import { FormatterProvider } from '../context/FormatterContext';
import { useSyncClient } from '../context/SessionContext';
import { useProfile } from '../hooks/useRecords';
import { AccountDeletionScreen } from '../screens/account/AccountDeletionScreen';
import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { PatientDeletionScreen } from '../screens/account/PatientDeletionScreen';
import { AssessmentFormScreen } from '../screens/assessments/AssessmentFormScreen';
import { ConsultationScreen } from '../screens/consultations/ConsultationScreen';
import { PaymentDetailScreen } from '../screens/finance/PaymentDetailScreen';
import { PaymentFormScreen } from '../screens/finance/PaymentFormScreen';
import { FoodFormScreen } from '../screens/foods/FoodFormScreen';
import { FoodImportScreen } from '../screens/foods/FoodImportScreen';
import { FoodsScreen } from '../screens/foods/FoodsScreen';
import { PatientDetailScreen } from '../screens/patients/PatientDetailScreen';
import { PatientFormScreen } from '../screens/patients/PatientFormScreen';
import { PlanEditorScreen } from '../screens/plans/PlanEditorScreen';
import { PlanVersionScreen } from '../screens/plans/PlanVersionScreen';
import { AppointmentFormScreen } from '../screens/schedule/AppointmentFormScreen';
import { SettingsFormScreen } from '../screens/settings/SettingsFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UnsentChangesScreen } from '../screens/sync/UnsentChangesScreen';
import { PracticeTabs } from './PracticeTabs';
import { Stack, STACK_OPTIONS } from './stack';

/** The nutritionist's app. Records open above the tabs, so any tab can open any record. */
export function PracticeStack() {
  const { loop } = useSyncClient();
  const { timeZone, currency } = useProfile();

  useEffect(() => {
    loop.start();
    return () => loop.stop();
  }, [loop]);

  return (
    <FormatterProvider timeZone={timeZone} currency={currency}>
      <ConsultationProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="PracticeTabs" component={PracticeTabs} />
          <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
          <Stack.Screen name="PatientForm" component={PatientFormScreen} />
          <Stack.Screen name="PatientDeletion" component={PatientDeletionScreen} />
          <Stack.Screen name="AssessmentForm" component={AssessmentFormScreen} />
          <Stack.Screen name="Foods" component={FoodsScreen} />
          <Stack.Screen name="FoodForm" component={FoodFormScreen} />
          <Stack.Screen name="FoodImport" component={FoodImportScreen} />
          <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
          <Stack.Screen name="PlanVersion" component={PlanVersionScreen} />
          <Stack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
          <Stack.Screen name="PaymentForm" component={PaymentFormScreen} />
          <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
          <Stack.Screen name="Consultation" component={ConsultationScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SettingsForm" component={SettingsFormScreen} />
          <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
        </Stack.Navigator>
      </ConsultationProvider>
    </FormatterProvider>
  );
}
