import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { Modal, type ModalProps, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { SheetToastLayer } from '@/components/notices/ToastLayer';
import { createSheetStack, type SheetStack, SheetStackContext } from './sheetStack';
import { useDoubleTapShield } from './useDoubleTapShield';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape-left',
  'landscape-right',
];

/** Only iOS dismisses asynchronously and calls `onDismiss`, so only it leaves `idle`. */
type PresentationPhase = 'idle' | 'presented' | 'dismissing';

function SheetModal({ stack }: { stack: SheetStack }): ReactElement | undefined {
  const state = useStore(stack);
  const [phase, setPhase] = useState<PresentationPhase>('idle');
  const topSheet = state.sheets.at(-1);
  if (phase === 'presented' && !topSheet) setPhase('dismissing');
  const isDismissing = phase === 'dismissing';
  const { recordTouch, shield } = useDoubleTapShield(topSheet?.id);

  useEffect(() => {
    // A newer `state` may close the last sheet, and its render runs this effect again.
    if (!isDismissing && state === stack.getState()) state.runPendingActions();
  }, [isDismissing, stack, state]);

  if (!topSheet && phase === 'idle') return shield;
  return (
    <Modal
      // A sheet that opens during a dismissal is presented after it.
      visible={!isDismissing}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topSheet?.title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={() => topSheet?.onClose()}
      onShow={Platform.OS === 'ios' ? () => setPhase('presented') : undefined}
      onDismiss={() => setPhase('idle')}
    >
      {/* An Android modal is a separate native window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        {!isDismissing &&
          state.sheets.map((sheet) => (
            <View
              key={sheet.id}
              collapsable={false}
              aria-hidden={sheet !== topSheet}
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponderCapture={recordTouch}
            >
              {sheet.content}
            </View>
          ))}
        <SheetToastLayer />
        {shield}
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Shows all sheets of one window in one native modal. With two, UIKit dismisses only the inner one
 * when both unmount together, and the invisible outer one then takes every touch.
 */
export function SheetOutlet({ children }: PropsWithChildren): ReactElement {
  const [stack] = useState(createSheetStack);
  return (
    <SheetStackContext value={stack}>
      {children}
      <SheetModal stack={stack} />
    </SheetStackContext>
  );
}
