import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LayoutSize } from '../../hooks/useLayoutSize';

export type PanelPlacement = 'side' | 'below' | 'none';

const MIN_SIDE_WINDOW_WIDTH = 1000;
/** How much longer than its other side the window must be to hold the cards and square pads. */
const MIN_SPARE_LENGTH = 240;
const STRIP_HEIGHT = 60;
const GAP = 12;

export function getPanelPlacement({ width, height, sizeClass }: LayoutSize): PanelPlacement {
  if (sizeClass !== 'regular') return 'none';
  if (width >= MIN_SIDE_WINDOW_WIDTH && width - height >= MIN_SPARE_LENGTH) return 'side';
  return height - width >= MIN_SPARE_LENGTH + STRIP_HEIGHT ? 'below' : 'none';
}

/** A scrolling column of cards beside the pads. */
export function SidePanel({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + STRIP_HEIGHT}
      style={styles.side}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** A row of cards below the pads. Its height is fixed, so that a mode change moves no pad. */
export function BottomPanel({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.bottom}>
      {Children.map(children, (card) => (
        <ScrollView style={styles.cell} contentContainerStyle={styles.cellContent}>
          {card}
        </ScrollView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: '30%', maxWidth: 400 },
  column: { flexGrow: 1, gap: GAP, padding: GAP, paddingTop: GAP / 2 },
  bottom: { height: 256, flexDirection: 'row', gap: GAP, paddingHorizontal: GAP },
  cell: { flex: 1 },
  cellContent: { flexGrow: 1, paddingBottom: GAP },
});
