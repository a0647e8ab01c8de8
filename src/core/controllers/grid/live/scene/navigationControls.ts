import type { Rect } from '@/core/surface/geometry';
import type { LiveView, ViewRequest } from '../readView';
import {
  createKeyControl,
  createPressControl,
  type LiveControl,
  type LiveControlContext,
} from './liveControls';
import type { LiveLayout } from './liveLayout';
import { formatRange, NO_PAD, type SlotRange } from './liveVisuals';

const MIN_FIND_TEXT_WIDTH = 100;

const AXES = {
  tracks: { index: 'firstTrackIndex', total: 'trackCount', step: 'columnCount' },
  scenes: { index: 'firstSceneIndex', total: 'sceneCount', step: 'rowCount' },
} as const;

const ARROWS = {
  Left: { axis: AXES.tracks, direction: -1, icon: 'menu-left' },
  Right: { axis: AXES.tracks, direction: 1, icon: 'menu-right' },
  Up: { axis: AXES.scenes, direction: -1, icon: 'menu-up' },
  Down: { axis: AXES.scenes, direction: 1, icon: 'menu-down' },
} as const;

export function getVisibleRange({ position, song }: LiveView, request: ViewRequest): SlotRange {
  return {
    firstTrackIndex: position.firstTrackIndex,
    firstSceneIndex: position.firstSceneIndex,
    trackCount: Math.min(request.columnCount, song.trackCount ?? 0),
    sceneCount: Math.min(request.rowCount, song.sceneCount ?? 0),
  };
}

export function describeVisibleRange(view: LiveView, request: ViewRequest): string {
  const { position, song } = view;
  const tracks = formatRange(position.firstTrackIndex, request.columnCount, song.trackCount ?? 0);
  const scenes = formatRange(position.firstSceneIndex, request.rowCount, song.sceneCount ?? 0);
  return `Tracks ${tracks}, scenes ${scenes}`;
}

/** Moves the view by one screen. */
function createArrowControl(
  context: LiveControlContext,
  request: ViewRequest,
  label: keyof typeof ARROWS,
  frame: Rect
): LiveControl {
  const { session } = context;
  const { axis, direction, icon } = ARROWS[label];
  const step = request[axis.step];
  const getIndex = (): number => session.getView().position[axis.index];
  return createKeyControl(context, {
    label,
    frame,
    onPress: () => session.moveView({ [axis.index]: Math.max(0, getIndex() + direction * step) }),
    getFace() {
      const { song } = session.getView();
      const isAtEnd =
        direction < 0 ? getIndex() === 0 : getIndex() + step >= (song[axis.total] ?? 0);
      return { icon, isDisabled: isAtEnd || song.exceedsLimits };
    },
  });
}

export function createNavigationControls(
  context: LiveControlContext,
  layout: LiveLayout
): LiveControl[] {
  const { session, openSheet } = context;
  const { request } = layout;
  const trackArrows = [
    createArrowControl(context, request, 'Left', layout.leftButton),
    createArrowControl(context, request, 'Right', layout.rightButton),
  ];
  if (layout.page !== 'session') return trackArrows;
  const hasSet = (): boolean => session.getView().tracks.length > 0;
  const findFace =
    layout.pageButton.width >= MIN_FIND_TEXT_WIDTH ? { text: 'Find a clip' } : { icon: 'magnify' };
  return [
    ...trackArrows,
    createArrowControl(context, request, 'Up', layout.upButton),
    createArrowControl(context, request, 'Down', layout.downButton),
    createKeyControl(context, {
      label: 'Find a clip or scene',
      frame: layout.pageButton,
      actsOnLift: true,
      onPress: () => openSheet('search'),
      getFace: () => ({ ...findFace, isDisabled: !hasSet() }),
    }),
    createPressControl(context, {
      label: 'Overview',
      role: 'button',
      frame: layout.overview,
      actsOnLift: true,
      onPress() {
        if (hasSet()) openSheet('overview');
      },
      getState: () => ({ text: hasSet() ? describeVisibleRange(session.getView(), request) : '' }),
      getVisual(isTouched) {
        if (!hasSet()) return NO_PAD;
        const view = session.getView();
        const { trackCount = 0, sceneCount = 0 } = view.song;
        const visibleRange = getVisibleRange(view, request);
        return { kind: 'overview', trackCount, sceneCount, visibleRange, isTouched };
      },
    }),
  ];
}
