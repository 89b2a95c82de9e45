import type { ReactNode } from 'react';
import { BackHandler, Modal, Platform, StatusBar } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  children: ReactNode;
}

/**
 * Shows `children` above everything, including the native modals of sheets and dialogs. Android
 * stacks modals, whereas iOS refuses to present one beside another. The back button leaves the app.
 */
export function WindowOverlay({ label, children }: Props) {
  return (
    <>
      <StatusBar barStyle="light-content" />
      {Platform.OS === 'ios' ? (
        <FullWindowOverlay>{children}</FullWindowOverlay>
      ) : (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={label}
          onRequestClose={() => BackHandler.exitApp()}
        >
          {children}
        </Modal>
      )}
    </>
  );
}
