import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { drawLiveVisual } from '@/components/grid/live/drawLiveVisual';
import { ChromeTextScale } from '@/components/layout/ChromeTextScale';
import { fitThemedViewport } from '@/components/surface/drawing/backdrop';
import { SurfaceView } from '@/components/surface/SurfaceView';
import { useMeasuredSize } from '@/components/surface/useMeasuredSize';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import type { LivePage } from '@/core/controllers/grid/live/readView';
import type { LiveSheetName } from '@/core/controllers/grid/live/scene/liveControls';
import { computeLiveLayout } from '@/core/controllers/grid/live/scene/liveLayout';
import { createLiveScene } from '@/core/controllers/grid/live/scene/liveScene';
import type { ThemeId } from '@/core/document/documentSchema';
import { insetRect } from '@/core/surface/geometry';
import { spacing } from '@/theme/tokens';
import { GridNotice } from '../GridNotice';
import { getOverlayStyle, getSceneSize } from '../stageGeometry';
import { useDismissibleNotice } from '../useDismissibleNotice';
import { OverviewSheet } from './OverviewSheet';
import { QuantizationSheet } from './QuantizationSheet';
import { useLiveNotice } from './useLiveNotice';

interface LiveStageProps {
  session: LiveSession;
  page: LivePage;
  themeId: ThemeId;
  onSetUp: () => void;
  onUseLaunchpad: () => void;
}

/** The session, mixer or device, fitted into the space that it is given. */
export function LiveStage(props: LiveStageProps): ReactElement {
  const { session, page, themeId, onSetUp, onUseLaunchpad } = props;
  const { isLocked } = useSurfacePane();
  const { size, handleLayout } = useMeasuredSize();
  const [openSheet, setOpenSheet] = useState<LiveSheetName>();
  const liveNotice = useLiveNotice(session);
  const [undismissedNotice, dismissNotice] = useDismissibleNotice(liveNotice);
  const layout = useMemo(
    () => size && computeLiveLayout(getSceneSize(size, themeId), page),
    [size, themeId, page]
  );
  const scene = useMemo(
    () => layout && createLiveScene(session, layout, setOpenSheet),
    [session, layout]
  );
  useEffect(() => layout && session.requestView(layout.request), [session, layout]);
  if (!size || !layout || !scene) return <View style={styles.stage} onLayout={handleLayout} />;

  const viewport = fitThemedViewport(layout, size, themeId);
  const closeSheet = (): void => setOpenSheet(undefined);
  const editAction = session.getSnapshot().exceedsLimits
    ? { label: 'Use Launchpad mode', onPress: onUseLaunchpad }
    : { label: 'Set up Live', onPress: onSetUp };
  const action = liveNotice?.action ?? (isLocked ? undefined : editAction);
  return (
    <View style={styles.stage} onLayout={handleLayout}>
      <ChromeTextScale>
        {liveNotice?.isBlocking ? (
          <View style={[getOverlayStyle(viewport, layout.body), styles.center]}>
            <GridNotice notice={{ ...liveNotice, action }} style={styles.card} />
          </View>
        ) : (
          undismissedNotice && (
            <GridNotice
              isRow
              notice={undismissedNotice}
              style={[getOverlayStyle(viewport, insetRect(layout.noticeArea, -1)), styles.banner]}
              onDismiss={dismissNotice}
            />
          )
        )}
      </ChromeTextScale>
      <SurfaceView scene={scene} drawVisual={drawLiveVisual} themeId={themeId} />
      {(openSheet === 'overview' || openSheet === 'search') && (
        <OverviewSheet
          session={session}
          request={layout.request}
          startsWithSearch={openSheet === 'search'}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'quantization' && <QuantizationSheet session={session} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  center: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm },
  banner: { paddingVertical: spacing.xs },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 420,
    padding: spacing.md,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.7)',
  },
});
