import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GAP = 12;
const TOOLBAR_HEIGHT = 60;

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

const styles = StyleSheet.create({
  side: { width: '30%', maxWidth: 400 },
  column: { flexGrow: 1, gap: GAP, padding: GAP, paddingTop: GAP / 2 },
});
