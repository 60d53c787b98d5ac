import { PortalHost, PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayStackContext } from './OverlayStackContext';

type UiProvidersProps = {
  children: ReactNode;
  /** Rendered above every sheet and dialog, such as the toast. */
  foreground?: ReactNode;
};

/**
 * Sheets and dialogs render beside `children`, through a portal. Their content sees only the
 * contexts above this component and its screen's navigation, so provide the store and the
 * services there.
 */
export const UiProviders = ({ children, foreground }: UiProvidersProps): ReactElement => {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const overlayStack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <OverlayStackContext value={overlayStack}>
            <PortalProvider shouldAddRootHost={false}>
              {/* An overlay hides its native siblings from VoiceOver, which must exclude the toast. */}
              <View collapsable={false} style={styles.fill}>
                <View
                  collapsable={false}
                  importantForAccessibility={openIds.length > 0 ? 'no-hide-descendants' : 'auto'}
                  style={styles.fill}
                >
                  {children}
                </View>
                <PortalHost name="root" />
              </View>
              {foreground}
            </PortalProvider>
          </OverlayStackContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
