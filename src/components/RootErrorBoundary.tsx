import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/core/common/errors';
import { palette, spacing } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/notices/EmptyState';

interface BoundaryState {
  errorMessage: string | undefined;
}

/** Replaces a window whose rendering threw. Stores and ports live outside React and keep running. */
export class RootErrorBoundary extends Component<PropsWithChildren, BoundaryState> {
  override state: BoundaryState = { errorMessage: undefined };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === undefined) return this.props.children;
    return (
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message="This screen could not be shown. Your saved controllers are not affected."
            action={{
              label: 'Try again',
              icon: 'refresh',
              onPress: () => this.setState({ errorMessage: undefined }),
            }}
          />
          <AppText selectable variant="label" color={palette.textTertiary} style={styles.details}>
            {errorMessage}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surfaceBase },
  content: { flexGrow: 1, padding: spacing.lg },
  details: { textAlign: 'center' },
});
