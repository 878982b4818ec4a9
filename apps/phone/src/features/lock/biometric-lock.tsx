import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { PropsWithChildren } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useSnapshot } from 'valtio';

import { BlockingState } from '../../ui/blocking-state';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import type { AppLock } from './app-lock';

/** Covers the app while it is locked. The screens stay mounted, so a session can resume. */
export function BiometricLock({ lock, children }: PropsWithChildren<{ lock: AppLock }>) {
  const { isLocked } = useSnapshot(lock.state);
  return (
    <>
      {/* A flattened view would move its native children each time the lock changes its props. */}
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <TopmostLayer>
          <Screen>
            <BlockingState
              icon={LockKeyhole}
              title="Remote Mac is locked"
              message="Unlock it to reach your desktops."
              actions={<Button label="Unlock" onPress={() => lock.unlockApp()} />}
            />
          </Screen>
        </TopmostLayer>
      )}
    </>
  );
}

/** Draws above an open sheet. iOS refuses to present a second modal beside the first. */
function TopmostLayer({ children }: PropsWithChildren) {
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label="Locked"
      onRequestClose={BackHandler.exitApp}
      statusBarTranslucent
      navigationBarTranslucent
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
