import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { deferred } from '@/components/deferred';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useServices, useSetting } from '@/state/context';

const Locked = deferred(async () => (await import('@/screens/lock/LockScreen')).LockScreen);

/** A locked journal is not drawn, but stays mounted, so that nothing half written is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { appLock, notices, ports } = useServices();
  const { deviceLock } = ports;
  const enabled = useSetting('appLock');
  const { locked, presence } = useStore(appLock);

  useEffect(() => deviceLock.watchPresence(appLock.follow), [deviceLock, appLock]);

  useEffect(() => {
    deviceLock.setShielded(enabled).catch(notices.fail);
  }, [deviceLock, enabled, notices]);

  // In an effect, so that the cover stays until what is under it has been redrawn.
  useEffect(() => {
    if (enabled && presence === 'here') deviceLock.uncover().catch(notices.fail);
  });

  return (
    <>
      <View collapsable={false} aria-hidden={locked} style={locked ? styles.hidden : styles.shown}>
        {children}
      </View>
      {locked && (
        <ErrorBoundary>
          <Locked />
        </ErrorBoundary>
      )}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { flex: 1, display: 'none' } });
