import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { TOOLBAR_HEIGHT } from './screenLayout';

const GAP = 12;

/** A scrolling column of cards beside the pads. */
export function SidePanel({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + TOOLBAR_HEIGHT}
      style={styles.side}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** Columns of cards below the pads. Its height is fixed, so that a mode change moves no pad. */
export function BottomPanel({ children }: PropsWithChildren): ReactElement {
  return (
    <ChromeTextScale>
      <View style={styles.bottom}>
        {Children.map(children, (column) => (
          <ScrollView style={styles.cell} contentContainerStyle={styles.cellContent}>
            {column}
          </ScrollView>
        ))}
      </View>
    </ChromeTextScale>
  );
}

const styles = StyleSheet.create({
  side: { width: '30%', maxWidth: 400 },
  column: { flexGrow: 1, gap: GAP, padding: GAP, paddingTop: GAP / 2 },
  bottom: { height: 256, flexDirection: 'row', gap: GAP, paddingHorizontal: GAP },
  cell: { flex: 1 },
  cellContent: { flexGrow: 1, gap: GAP, paddingBottom: GAP },
});
