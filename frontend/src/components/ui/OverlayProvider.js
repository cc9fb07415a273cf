import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Provides `registerOverlay()`, which returns the function that unregisters the overlay. */
export const OverlayContext = createContext(null);

/** Renders open sheets and dialogs above `children`, and hides `children` from screen readers meanwhile. */
export default function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
