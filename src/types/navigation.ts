import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate, ClockTime } from './records';

export type PatientTab = 'overview' | 'history' | 'evolution' | 'adherence' | 'payments';

/** A screen that continues with a patient who was created for it. */
export type PatientTaskRoute =
  'AppointmentForm' | 'PaymentForm' | 'Consultation' | 'AssessmentForm';

export type SettingsSection = 'profile' | 'consultations' | 'region' | 'pix';

export type PracticeTabRoutes = {
  Home: undefined;
  Patients: undefined;
  Schedule: { date?: CalendarDate } | undefined;
  Finance: undefined;
};

export type CompanionTabRoutes = {
  Today: undefined;
  Sharing: undefined;
  Account: undefined;
};

/** A form edits the record that its id parameter names, and creates one without it. */
export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };

  PracticeTabs: NavigatorScreenParams<PracticeTabRoutes> | undefined;
  PatientDetail: { patientId: string; tab?: PatientTab };
  PatientForm: { patientId?: string; initialName?: string; nextRoute?: PatientTaskRoute };
  PatientDeletion: { patientId: string };
  AssessmentForm: { patientId: string; assessmentId?: string };
  Foods: undefined;
  FoodForm: { foodId?: string };
  FoodImport: undefined;
  PlanEditor: { patientId: string };
  PlanVersion: { patientId: string; planId: string };
  AppointmentForm: {
    patientId?: string;
    appointmentId?: string;
    date?: CalendarDate;
    time?: ClockTime;
  };
  PaymentForm: { patientId?: string; paymentId?: string };
  PaymentDetail: { patientId: string; paymentId: string };
  Consultation: { patientId: string; consultationId?: string; appointmentId?: string };
  Settings: undefined;
  SettingsForm: { section: SettingsSection };
  UnsentChanges: undefined;

  CompanionTabs: NavigatorScreenParams<CompanionTabRoutes> | undefined;
  UpcomingAppointments: undefined;

  ChangePassword: undefined;
  AccountDeletion: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing hook
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
