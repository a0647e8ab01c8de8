import { type ReactElement, useMemo } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { CardCanvas } from '@/components/grid/CardCanvas';
import { createSetMapDrawing, MAP_CAPTION_HEIGHT } from '@/components/grid/live/setMapDrawing';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import type { ViewRequest } from '@/core/controllers/grid/live/readView';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';

const HEIGHT_FRACTION = 0.32;

interface OverviewMapProps {
  session: LiveSession;
  request: ViewRequest;
}

/** The whole set in small. A touch centers the view on the slot under it. */
export function OverviewMap({ session, request }: OverviewMapProps): ReactElement {
  const { size, handleLayout } = useMeasuredSize();
  const height = Math.round(useLayoutSize().height * HEIGHT_FRACTION);
  const drawing = useMemo(() => createSetMapDrawing(session, request), [session, request]);

  function centerView({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const { trackCount = 0, sceneCount = 0 } = session.getView().song;
    if (!size) return;
    const trackIndex = (locationX / size.width) * trackCount;
    const sceneIndex = (locationY / (size.height - MAP_CAPTION_HEIGHT)) * sceneCount;
    session.moveView({
      firstTrackIndex: Math.max(0, Math.round(trackIndex - request.columnCount / 2)),
      firstSceneIndex: Math.max(0, Math.round(sceneIndex - request.rowCount / 2)),
    });
  }

  return (
    <View
      testID="live-overview-map"
      style={{ height }}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={centerView}
      onResponderMove={centerView}
    >
      <CardCanvas drawing={drawing} style={styles.canvas} />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } });
