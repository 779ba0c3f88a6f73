import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayProvider } from '../components/ui';
import { useSessionStore } from '../hooks/useSession';
import { IsAppLockedContext } from '../platform/appLockContext';
import { UnlockScreen } from '../screens/UnlockScreen';

/** Covers `children` while the app is locked. They stay mounted, which keeps calls and typed text. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useSessionStore('lock', (state) => state.isLocked);

  return (
    <>
      {/* A flattened view would have its native children reattached on every lock and unlock. */}
      <View collapsable={false} aria-hidden={isLocked} style={[styles.app, isLocked && styles.lockedApp]}>
        <IsAppLockedContext value={isLocked}>{children}</IsAppLockedContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <UnlockScreen />
          </OverlayProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  lockedApp: { opacity: 0, pointerEvents: 'none' },
});
