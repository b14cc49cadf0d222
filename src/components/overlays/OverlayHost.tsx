import { type PropsWithChildren, useCallback, useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  IsOverlayOpenContext,
  OverlayControlsContext,
  OverlayLayerContext,
} from '../../contexts/OverlayContext';
import { SPACE } from '../../styles/tokens';
import { ToastHost } from '../ToastHost';
import { DiscardDialog } from './DiscardDialog';
import { useModalPresentation } from './useModalPresentation';
import { useOverlayStack } from './useOverlayStack';

/**
 * Shows every sheet and dialog in one modal. iOS cannot present a modal while another is closing,
 * and a toast is visible above a modal only from inside it.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { overlays, isOpen, openOverlay, closeOverlay, closeAllOverlays } = useOverlayStack();
  const { modalKey, isPresented, handleShow } = useModalPresentation(isOpen);
  const [unsavedIds] = useState(() => new Set<number>());
  const topId = overlays[overlays.length - 1]?.id;

  const dismissOverlay = useCallback(
    (id: number) => {
      if (unsavedIds.has(id)) openOverlay(<DiscardDialog onDiscard={() => closeOverlay(id)} />);
      else closeOverlay(id);
    },
    [unsavedIds, openOverlay, closeOverlay],
  );

  const controls = useMemo(
    () => ({
      openOverlay,
      dismissAllOverlays(onDismissed: () => void) {
        const closeAll = () => {
          closeAllOverlays();
          onDismissed();
        };
        if (unsavedIds.size > 0) openOverlay(<DiscardDialog onDiscard={closeAll} />);
        else closeAll();
      },
    }),
    [unsavedIds, openOverlay, closeAllOverlays],
  );

  return (
    <OverlayControlsContext value={controls}>
      <IsOverlayOpenContext value={isOpen}>{children}</IsOverlayOpenContext>
      <Modal
        key={modalKey}
        onShow={handleShow}
        aria-label="Countback"
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={() => topId !== undefined && dismissOverlay(topId)}
      >
        <GestureHandlerRootView style={[styles.fill, !isOpen && styles.closing]}>
          {overlays.map(({ id, element }) => (
            <OverlayLayerContext
              key={id}
              value={{
                isPresented,
                close: () => closeOverlay(id),
                dismiss: () => dismissOverlay(id),
                markUnsaved() {
                  if (isOpen) unsavedIds.add(id);
                  return () => unsavedIds.delete(id);
                },
              }}
            >
              {/* A covered overlay stays mounted, so it keeps what the user typed. */}
              <View style={[StyleSheet.absoluteFill, id !== topId && styles.covered]}>
                {element}
              </View>
            </OverlayLayerContext>
          ))}
          {isOpen && <ToastHost top={insets.top + SPACE.sm} />}
        </GestureHandlerRootView>
      </Modal>
    </OverlayControlsContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  covered: { display: 'none' },
});
