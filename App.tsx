import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Adapters } from './src/adapters/types';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FeedbackProvider } from './src/components/feedback/FeedbackProvider';
import { colors } from './src/constants/theme';
import { AdaptersContext } from './src/context/AdaptersContext';
import { FormatterProvider } from './src/context/FormatterContext';
import { SessionContext } from './src/context/SessionContext';
import { useSupersededAccountCleanup } from './src/hooks/useSupersededAccountCleanup';
import { createI18n } from './src/i18n';
import { matchLanguage } from './src/i18n/languages';
import { RootNavigator } from './src/navigation/RootNavigator';
import { readLanguage } from './src/storage/preferences';
import { AccountSession } from './src/sync/accountSession';

function AppContent() {
  useSupersededAccountCleanup();
  return <RootNavigator />;
}

/** The entry point provides `adapters` and the safe-area insets. */
export function App({ adapters }: { adapters: Adapters }) {
  const { deviceLocale, openDatabase } = adapters;
  const [i18n] = useState(() => createI18n(matchLanguage(deviceLocale.getLanguageTag())));
  const [session] = useState(() => new AccountSession(adapters));

  useEffect(() => {
    void readLanguage(openDatabase)
      .then(language => language && i18n.changeLanguage(language))
      // The device's language stays; restoreSession reports storage that cannot be read.
      .catch(() => undefined)
      .then(() => session.restoreSession());
  }, [i18n, openDatabase, session]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <SessionContext value={session}>
              <FormatterProvider
                timeZone={deviceLocale.getTimeZone()}
                currency={deviceLocale.getCurrency()}
              >
                <ErrorBoundary>
                  <FeedbackProvider>
                    <AppContent />
                  </FeedbackProvider>
                </ErrorBoundary>
              </FormatterProvider>
            </SessionContext>
          </AdaptersContext>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
