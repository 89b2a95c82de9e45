import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { useAdapters } from '../../context/AdaptersContext';
import { LockController } from './lockController';
import { LockScreen } from './LockScreen';
import { PrivacyCover } from './PrivacyCover';
import { WindowOverlay } from './WindowOverlay';

interface Props {
  startsLocked: boolean;
  children: ReactNode;
}

/** Covers `children` while the app is locked or not active. Once opened, they stay mounted. */
export function AppLock({ startsLocked, children }: Props) {
  const { t, i18n } = useTranslation();
  const adapters = useAdapters();
  const [controller] = useState(() => {
    const getPromptTexts = () => ({
      title: i18n.t('lock.prompt'),
      cancelLabel: i18n.t('common.cancel'),
      passcodeLabel: i18n.t('lock.usePasscode'),
    });
    return new LockController(adapters, getPromptTexts, startsLocked);
  });
  const { isLocked, hasOpened, isActive, refusal } = useStore(controller.state);
  const isCovered = isLocked || !isActive;

  useEffect(() => controller.watchLifecycle(), [controller]);
  useEffect(() => {
    if (isLocked) {
      // A field under the lock screen would keep receiving keys.
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {/* Retrying at the outer boundary would remount the lock and reset it. */}
        <ErrorBoundary>{hasOpened && children}</ErrorBoundary>
      </View>
      {isCovered && (
        <WindowOverlay label={t('common.appName')}>
          {isLocked && refusal ? (
            <LockScreen controller={controller} refusal={refusal} />
          ) : (
            <PrivacyCover />
          )}
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Android presents the overlay a frame late.
  hidden: { opacity: 0 },
});
