import { deepEqual } from 'fast-equals';

import { createListeners } from '@/core/common/listeners';
import type { SurfaceScene } from '@/core/surface/scene';
import type { LiveSession } from '../liveSession';
import { createDeviceControls } from './deviceControls';
import type { LiveControl, LiveControlContext } from './liveControls';
import type { LiveLayout } from './liveLayout';
import type { LiveVisual } from './liveVisuals';
import { createMixerControls } from './mixerControls';
import { createNavigationControls } from './navigationControls';
import { createSessionControls } from './sessionControls';
import { createHeaderControl } from './trackControls';
import { createTransportControls } from './transportControls';

function createPageControls(context: LiveControlContext, layout: LiveLayout): LiveControl[] {
  const { pageButton, request } = layout;
  switch (layout.page) {
    case 'session':
      return createSessionControls(context, layout, request);
    case 'mixer':
      return createMixerControls(context, layout.strips, pageButton, request.knobCount);
    case 'device':
      return createDeviceControls(context, layout, pageButton);
  }
}

export function createLiveScene(
  session: LiveSession,
  layout: LiveLayout,
  openSheet: LiveControlContext['openSheet']
): SurfaceScene<LiveVisual> {
  const touchChanges = createListeners<[string]>();
  const context = { session, touchChanges, openSheet };
  const controls = [
    ...createTransportControls(context, layout.transport),
    ...createNavigationControls(context, layout),
    ...layout.headers.map((frame, column) => createHeaderControl(context, frame, column)),
    ...createPageControls(context, layout),
  ];
  return {
    width: layout.width,
    height: layout.height,
    controls,
    subscribe(invalidate) {
      // Each round reads the whole view, so the changed controls are found by comparison.
      const lastVisuals = new Map<string, LiveVisual>();
      const unsubscribeView = session.onViewChange(() => {
        for (const { key, getVisual } of controls) {
          const visual = getVisual(0);
          if (deepEqual(visual, lastVisuals.get(key))) continue;
          lastVisuals.set(key, visual);
          invalidate(key);
        }
      });
      const unsubscribeTouches = touchChanges.subscribe((key) => {
        lastVisuals.delete(key);
        invalidate(key);
      });
      return () => {
        unsubscribeView();
        unsubscribeTouches();
      };
    },
  };
}
