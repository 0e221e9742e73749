import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Dialog } from './Dialog';
import { OverlayContext, type Overlays } from './OverlayContext';
import { Snackbar } from './Snackbar';

/**
 * Draws sheets, dialogs and the snackbar above the navigator. This works on iOS only because no
 * screen uses a native modal presentation, which would cover the portal.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [dismissFunctions] = useState(() => new Set<() => void>());
  const [overlayCount, setOverlayCount] = useState(0);
  const [dialog, setDialog] = useState<ReactNode>();
  const [snackbar, setSnackbar] = useState<{ key: number; message: string }>();

  const overlays = useMemo<Overlays>(
    () => ({
      showSnackbar: (message) => {
        setSnackbar((previous) => ({ key: (previous?.key ?? 0) + 1, message }));
        AccessibilityInfo.announceForAccessibility(message);
      },
      showDialog: (options) =>
        new Promise((resolve) => {
          setDialog(
            <Dialog
              {...options}
              onClose={(value) => {
                setDialog(undefined);
                resolve(value);
              }}
            />,
          );
        }),
      registerOverlay: (dismiss) => {
        // An earlier snackbar would cover the new overlay's content.
        setSnackbar(undefined);
        dismissFunctions.add(dismiss);
        setOverlayCount(dismissFunctions.size);
        return () => {
          dismissFunctions.delete(dismiss);
          setOverlayCount(dismissFunctions.size);
        };
      },
      dismissOverlays: () => dismissFunctions.forEach((dismiss) => dismiss()),
    }),
    [dismissFunctions],
  );

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
        {dialog}
      </Portal.Host>
      {snackbar && <Snackbar key={snackbar.key} message={snackbar.message} />}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
