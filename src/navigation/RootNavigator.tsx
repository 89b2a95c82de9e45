import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { colors } from '../constants/theme';
import { useAccountSession, WorkspaceContext } from '../context/SessionContext';
import { AppLock } from '../screens/lock/AppLock';
import { StartupErrorScreen } from '../screens/StartupErrorScreen';
import { CompanionStack } from './CompanionStack';
import { GuestStack } from './GuestStack';
import { PracticeStack } from './PracticeStack';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

function Navigation({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const session = useAccountSession();
  const state = useStore(session.state);

  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return <StartupErrorScreen onRetry={() => void session.restoreSession()} />;
    case 'signedOut':
      return (
        <Navigation>
          <GuestStack />
        </Navigation>
      );
    case 'signedIn':
      return (
        <WorkspaceContext value={state.workspace}>
          <AppLock startsLocked={state.isRestored}>
            <Navigation>{state.workspace.sync ? <PracticeStack /> : <CompanionStack />}</Navigation>
          </AppLock>
        </WorkspaceContext>
      );
  }
}
