import { type ReactElement, useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import type { Edge } from 'react-native-safe-area-context';

import { LayoutSizeProvider } from '@/components/layout/LayoutSizeProvider';
import { ControllerLoader } from '@/components/ControllerLoader';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import type { StackScreenProps } from '@/routes/routes';
import { palette } from '@/theme/tokens';
import { SurfacePane } from './SurfacePane';

const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

/** The safe edges of the first and of the second pane. */
const PANE_EDGES: Record<'row' | 'column', readonly Edge[][]> = {
  row: [
    ['top', 'bottom', 'left'],
    ['top', 'bottom', 'right'],
  ],
  column: [
    ['top', 'left', 'right'],
    ['bottom', 'left', 'right'],
  ],
};

/** Each of two panes needs about the room of a small phone. */
const MIN_SPLIT_LENGTH = 700;

/** One controller, or two side by side, each with its own toolbar and touches. */
export function SurfaceScreen({ navigation, route }: StackScreenProps<'Surface'>): ReactElement {
  const { controllerId, companionId } = route.params;
  const { services, windowId } = useAppContext();
  const staysAwake = useAppStore('settings', ({ settings }) => settings.staysAwake);
  const { width, height } = useLayoutSize();
  const [isLocked, setLocked] = useState(false);

  useActiveEffect(
    useCallback(() => services.windows.deferSystemGestures(windowId), [services, windowId])
  );
  useActiveEffect(
    useCallback(
      () => (staysAwake ? services.device.keepAwake() : undefined),
      [services, staysAwake]
    )
  );
  useActiveEffect(
    useCallback(() => {
      if (!isLocked) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
      return () => subscription.remove();
    }, [isLocked])
  );

  const paneIds = [...new Set([controllerId, companionId ?? controllerId])];
  const direction = width >= height ? 'row' : 'column';
  const canSplit = paneIds.length === 1 && Math.max(width, height) >= MIN_SPLIT_LENGTH;

  function showPanes([firstId, secondId]: string[]): void {
    if (firstId) navigation.setParams({ controllerId: firstId, companionId: secondId });
    else if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Tabs');
  }

  return (
    <View style={[styles.panes, { flexDirection: direction }]}>
      {paneIds.map((paneId, paneIndex) => {
        const otherPaneIds = paneIds.filter((id) => id !== paneId);
        return (
          <LayoutSizeProvider key={paneId}>
            <ControllerLoader controllerId={paneId}>
              {({ document, runtime }) => (
                <SurfacePane
                  document={document}
                  runtime={runtime}
                  isLocked={isLocked}
                  setLocked={setLocked}
                  otherPaneId={otherPaneIds[0]}
                  safeEdges={(otherPaneIds[0] && PANE_EDGES[direction][paneIndex]) || ALL_EDGES}
                  switchController={(nextId) =>
                    showPanes(paneIds.map((id) => (id === paneId ? nextId : id)))
                  }
                  openBeside={canSplit ? (id) => showPanes([paneId, id]) : undefined}
                  close={() => showPanes(otherPaneIds)}
                />
              )}
            </ControllerLoader>
          </LayoutSizeProvider>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: 2, backgroundColor: palette.borderDefault },
});
