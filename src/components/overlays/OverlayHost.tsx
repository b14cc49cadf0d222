import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  IsOverlayOpenContext,
  OpenOverlayContext,
  OverlayLayerContext,
} from '../../contexts/OverlayContext';
import { SPACE } from '../../styles/tokens';
import { ToastHost } from '../ToastHost';

interface Overlay {
  id: number;
  element: ReactElement;
}

interface OverlayStack {
  /** Bottom first. The last one stays here, and on screen, while the modal fades out. */
  overlays: Overlay[];
  isOpen: boolean;
}

/**
 * Shows every sheet and dialog in one modal. iOS cannot present a modal while another is closing,
 * and a toast is visible above a modal only from inside it.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [{ overlays, isOpen }, setStack] = useState<OverlayStack>({ overlays: [], isOpen: false });
  const overlayCount = useRef(0);
  const topBackHandler = useRef<() => void>(null);

  const openOverlay = useCallback((element: ReactElement) => {
    Keyboard.dismiss();
    overlayCount.current += 1;
    const overlay = { id: overlayCount.current, element };
    setStack((stack) => {
      const others = stack.overlays.filter(
        (other) => stack.isOpen && other.element.type !== element.type,
      );
      return { overlays: [...others, overlay], isOpen: true };
    });
  }, []);

  const closeOverlay = useCallback((id: number) => {
    setStack((stack) => {
      const others = stack.overlays.filter((overlay) => overlay.id !== id);
      return others.length > 0 ? { ...stack, overlays: others } : { ...stack, isOpen: false };
    });
  }, []);

  const setTopBackHandler = useCallback((handler: () => void) => {
    topBackHandler.current = handler;
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      <IsOverlayOpenContext value={isOpen}>{children}</IsOverlayOpenContext>
      <Modal
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        animationType={isMotionReduced ? 'none' : 'fade'}
        onRequestClose={() => topBackHandler.current?.()}
      >
        <GestureHandlerRootView style={[styles.fill, !isOpen && styles.closing]}>
          {overlays.map(({ id, element }, index) => (
            <Layer
              key={id}
              id={id}
              isTop={index === overlays.length - 1}
              onClose={closeOverlay}
              onBackHandler={setTopBackHandler}
            >
              {element}
            </Layer>
          ))}
          {isOpen && <ToastHost position={{ top: insets.top + SPACE.sm }} />}
        </GestureHandlerRootView>
      </Modal>
    </OpenOverlayContext>
  );
}

interface LayerProps extends PropsWithChildren {
  id: number;
  isTop: boolean;
  onClose(id: number): void;
  onBackHandler(handler: () => void): void;
}

/** A covered layer is hidden but stays mounted, so it keeps what the user typed. */
function Layer({ id, isTop, onClose, onBackHandler, children }: LayerProps) {
  const layer = useMemo(
    () => ({
      close: () => onClose(id),
      setBackHandler: (handler: () => void) => isTop && onBackHandler(handler),
    }),
    [id, isTop, onClose, onBackHandler],
  );
  return (
    <OverlayLayerContext value={layer}>
      <View style={[StyleSheet.absoluteFill, !isTop && styles.covered]}>{children}</View>
    </OverlayLayerContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  covered: { display: 'none' },
});
