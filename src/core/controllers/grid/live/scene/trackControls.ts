import type { TrackSwitch } from '@/core/protocols/abletonOsc/commands';
import type { Rect } from '@/core/surface/geometry';
import { mapToCells } from '@/core/surface/splitRect';
import { isTrackSwitchOn } from '../liveActions';
import { formatRgb } from '../readOptions';
import type { LiveView } from '../readView';
import {
  createKeyControl,
  createPressControl,
  type LiveControl,
  type LiveControlContext,
  STATE_COLORS,
  UPDATING_TEXT,
} from './liveControls';
import { LIVE_GAP } from './liveLayout';
import { type EmptyPadVisual, LOADING_PAD, NO_PAD } from './liveVisuals';

const SWITCHES: readonly { name: TrackSwitch; text: string; color: string }[] = [
  { name: 'mute', text: 'Mute', color: STATE_COLORS.mute },
  { name: 'solo', text: 'Solo', color: STATE_COLORS.solo },
  { name: 'arm', text: 'Arm', color: STATE_COLORS.record },
];
/** Meters are redrawn only when they move by one of this many steps. */
const METER_STEP_COUNT = 32;

/** What a control shows without its data: a skeleton, or nothing beyond the end of the set. */
export function getPlaceholder({ song }: LiveView, isInSet: boolean): EmptyPadVisual {
  const isSizeKnown = song.trackCount !== undefined && song.sceneCount !== undefined;
  return isInSet || !isSizeKnown ? LOADING_PAD : NO_PAD;
}

export function getTrackColor(view: LiveView, column: number): string | undefined {
  const state = view.tracks[column]?.state;
  return state && formatRgb(state.rgb);
}

export function createHeaderControl(
  context: LiveControlContext,
  frame: Rect,
  column: number
): LiveControl {
  const { session } = context;
  const getTrack = () => session.getView().tracks[column];
  const isSelected = (): boolean =>
    getTrack()?.isConfirmed === true &&
    getTrack()?.index === session.getView().song.selectedTrackIndex;
  return createPressControl(context, {
    label: `Track column ${column + 1}`,
    role: 'switch',
    frame,
    onPress: () => session.selectTrack(column),
    getState() {
      const track = getTrack();
      const text = track && (track.isConfirmed ? track.state?.name : UPDATING_TEXT);
      return { isChecked: isSelected(), text };
    },
    getVisual(isTouched) {
      const track = getTrack();
      if (!track?.state) return getPlaceholder(session.getView(), track !== undefined);
      return {
        kind: 'trackHeader',
        number: track.index + 1,
        name: track.state.name,
        color: formatRgb(track.state.rgb),
        isSelected: isSelected(),
        isUpdating: !track.isConfirmed,
        isTouched,
      };
    },
  });
}

export function createMeterControl(
  { session }: LiveControlContext,
  frame: Rect,
  column: number
): LiveControl {
  return {
    key: `meter ${column}`,
    frame,
    getVisual() {
      const track = session.getView().tracks[column];
      const level = (track?.isConfirmed && track.state?.meterLevel) || 0;
      return { kind: 'levelMeter', level: Math.round(level * METER_STEP_COUNT) / METER_STEP_COUNT };
    },
  };
}

/** Mute, Solo and Arm, side by side in `area`. */
export function createSwitchControls(
  context: LiveControlContext,
  area: Rect,
  column: number
): LiveControl[] {
  const { session } = context;
  return mapToCells(area, SWITCHES, { gap: LIVE_GAP }, ({ name, text, color }, frame) =>
    createKeyControl(context, {
      label: `${text} column ${column + 1}`,
      frame,
      onPress: () => session.toggleTrackSwitch(column, name),
      getFace() {
        const view = session.getView();
        const track = view.tracks[column];
        return {
          text,
          color,
          idleColor: getTrackColor(view, column),
          isLit: track !== undefined && isTrackSwitchOn(track, name),
          isDisabled: !track?.isConfirmed || (name === 'arm' && track.isArmed === null),
        };
      },
    })
  );
}
