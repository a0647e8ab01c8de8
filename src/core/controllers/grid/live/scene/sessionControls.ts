import { QUEUED_STOP_INDEX } from '@/core/protocols/abletonOsc/replyValues';
import type { Rect } from '@/core/surface/geometry';
import type { AccessibleState } from '@/core/surface/scene';
import type { LiveClip } from '../readClips';
import type { LiveView, ViewRequest } from '../readView';
import {
  createKeyControl,
  createPressControl,
  type LiveControl,
  type LiveControlContext,
  STATE_COLORS,
  UPDATING_TEXT,
} from './liveControls';
import type { SessionAreas } from './liveLayout';
import type { LiveVisual, ScenePadVisual } from './liveVisuals';
import { createMeterControl, createSwitchControls, getPlaceholder } from './trackControls';

const STATE_SUFFIXES: Record<LiveClip['state'], string> = {
  stopped: '',
  queued: ', queued',
  playing: ', playing',
  recording: ', recording',
};

function getPadVisual(view: LiveView, column: number, row: number, isTouched: boolean): LiveVisual {
  const track = view.tracks[column];
  const slot = track?.slots[row];
  if (!track || slot?.clip === undefined) return getPlaceholder(view, slot !== undefined);
  const { clip, sceneIndex, isConfirmed } = slot;
  if (clip === null) {
    if (!isConfirmed) return getPlaceholder(view, true);
    const recordMark = track.state?.firedSceneIndex === sceneIndex ? 'queuedToRecord' : 'record';
    return { kind: 'emptyPad', mark: track.isArmed ? recordMark : 'stop', isTouched };
  }
  const { highlight } = view.position;
  const bars = clip.progress?.bars;
  return {
    kind: 'clipPad',
    name: clip.name,
    color: clip.color,
    state: clip.state,
    progress: clip.progress?.fraction,
    progressText: bars && `${bars.index + 1} / ${bars.count}`,
    isUpdating: !isConfirmed,
    isHighlighted: highlight?.trackIndex === track.index && highlight.sceneIndex === sceneIndex,
    isTouched: isTouched && isConfirmed,
  };
}

function getPadState({ tracks }: LiveView, column: number, row: number): AccessibleState {
  const slot = tracks[column]?.slots[row];
  if (!slot?.isConfirmed) return { isChecked: false, text: slot && UPDATING_TEXT };
  const { clip } = slot;
  if (!clip)
    return { isChecked: false, text: tracks[column]?.isArmed ? 'Ready to record' : 'Empty' };
  const text = (clip.name || 'Unnamed clip') + STATE_SUFFIXES[clip.state];
  return { isChecked: clip.state !== 'stopped', text };
}

/** Live has no playing scene, so a scene has the state of most of its visible clips. */
function getSceneState({ tracks }: LiveView, row: number): ScenePadVisual['state'] {
  const states = tracks.flatMap(({ slots }) => slots[row]?.clip?.state ?? []);
  const hasMajority = (state: LiveClip['state']): boolean =>
    2 * states.filter((other) => other === state).length > states.length;
  return (['queued', 'playing'] as const).find(hasMajority) ?? 'stopped';
}

function createSceneControl(context: LiveControlContext, frame: Rect, row: number): LiveControl {
  const { session } = context;
  return createPressControl(context, {
    label: `Scene ${row + 1}`,
    role: 'switch',
    frame,
    onPress: () => session.launchScene(row),
    getState() {
      const view = session.getView();
      const scene = view.scenes[row];
      const text =
        scene && (scene.isConfirmed ? scene.name || `${scene.index + 1}` : UPDATING_TEXT);
      return { isChecked: getSceneState(view, row) !== 'stopped', text };
    },
    getVisual(isTouched) {
      const view = session.getView();
      const scene = view.scenes[row];
      if (scene?.name === undefined) return getPlaceholder(view, scene !== undefined);
      const { highlight } = view.position;
      return {
        kind: 'scenePad',
        number: scene.index + 1,
        name: scene.name,
        color: scene.color,
        state: getSceneState(view, row),
        isUpdating: !scene.isConfirmed,
        isHighlighted: highlight?.sceneIndex === scene.index && highlight.trackIndex === undefined,
        isTouched: isTouched && scene.isConfirmed,
      };
    },
  });
}

function createStopControl(context: LiveControlContext, frame: Rect, column: number): LiveControl {
  const { session } = context;
  return createKeyControl(context, {
    label: `Stop column ${column + 1}`,
    frame,
    onPress: () => session.stopTrack(column),
    getFace() {
      const track = session.getView().tracks[column];
      const isQueued = track?.isConfirmed && track.state?.firedSceneIndex === QUEUED_STOP_INDEX;
      const outlineColor = isQueued ? STATE_COLORS.play : undefined;
      return { icon: 'stop', outlineColor, isDisabled: !track?.isConfirmed };
    },
  });
}

export function createSessionControls(
  context: LiveControlContext,
  areas: SessionAreas,
  { columnCount, rowCount }: ViewRequest
): LiveControl[] {
  const { session } = context;
  const pads = areas.pads.map((frame, index) => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    return createPressControl(context, {
      // Rows count from the bottom, as on the Launchpad.
      label: `Pad row ${rowCount - row} column ${column + 1}`,
      role: 'switch',
      frame,
      onPress: () => session.pressSlot(column, row),
      getVisual: (isTouched) => getPadVisual(session.getView(), column, row, isTouched),
      getState: () => getPadState(session.getView(), column, row),
    });
  });
  return [
    ...pads,
    ...areas.scenes.map((frame, row) => createSceneControl(context, frame, row)),
    ...areas.stopButtons.map((frame, column) => createStopControl(context, frame, column)),
    createKeyControl(context, {
      label: 'Stop all clips',
      frame: areas.stopAllButton,
      onPress: session.stopAllClips,
      getFace: () => ({ text: 'Stop all' }),
    }),
    ...areas.footers.flatMap(({ meter, switches }, column) => [
      createMeterControl(context, meter, column),
      ...createSwitchControls(context, switches, column),
    ]),
  ];
}
