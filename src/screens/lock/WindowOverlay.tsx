import type { ReactNode } from 'react';
import { Modal, Platform, StatusBar } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  children: ReactNode;
}

/** The back button does not close the overlay. */
function ignoreBackButton(): void {}

/**
 * Shows `children` above everything, including the native modals of sheets and dialogs. Android
 * stacks modals, whereas iOS refuses to present one beside another.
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
          onRequestClose={ignoreBackButton}
        >
          {children}
        </Modal>
      )}
    </>
  );
}
