import { PALETTE_INDICES } from '@/core/protocols/launchpad/palette';
import {
  getPadId,
  GRID_INDICES,
  GRID_SIZE,
  LOGO_LED,
  SIDE_BUTTONS,
  TOP_BUTTONS,
} from '@/core/protocols/launchpad/protocol';
import {
  type DemoTrack,
  FADER_PAGES,
  type FaderPage,
  SCENE_COUNT,
  TOGGLE_PAGES,
  type TogglePage,
} from './demoClipSet';

const { dimWhite, white, green, red, dimmestRed, yellow, turquoise } = PALETTE_INDICES;
const TOGGLE_COLORS: Record<TogglePage, number> = {
  stop: red,
  isMuted: turquoise,
  isSoloed: yellow,
  isArmed: red,
};
/** From the full color of a hue to its dimmest. */
const DIMMEST_OFFSET = 2;

export const MIXER_PAGES = [...FADER_PAGES, ...TOGGLE_PAGES];

export interface DemoView {
  firstScene: number;
  /** Undefined in Session mode. */
  mixerPage?: FaderPage | TogglePage;
}

/** The MIDI channel selects the effect: 1 static, 2 flashing, 3 pulsing. */
export type DemoLight = [channel: 1 | 2 | 3, paletteIndex: number];

export function getTogglePage({ mixerPage }: DemoView): TogglePage | undefined {
  return TOGGLE_PAGES.find((page) => page === mixerPage);
}

function getSlotLight(track: DemoTrack, scene: number): DemoLight {
  const hasClip = track.clipScenes.has(scene);
  if (track.queued === scene) return [2, hasClip ? green : red];
  if (track.playingScene === scene) {
    return [track.queued === 'stop' ? 2 : 3, track.isRecording ? red : green];
  }
  if (hasClip) return [1, track.paletteIndex];
  return [1, track.isArmed ? dimmestRed : 0];
}

function getToggleLight(track: DemoTrack, page: TogglePage): DemoLight {
  const isOn = page === 'stop' ? track.playingScene !== undefined : track[page];
  return [1, TOGGLE_COLORS[page] + (isOn ? 0 : DIMMEST_OFFSET)];
}

function getSideColor(tracks: DemoTrack[], view: DemoView, sideIndex: number): number {
  if (view.mixerPage) return MIXER_PAGES[sideIndex] === view.mixerPage ? white : 0;
  const scene = view.firstScene + sideIndex;
  const playingCount = tracks.filter((track) => track.playingScene === scene).length;
  return playingCount > 2 ? green : 0;
}

/** Every LED of the Session layout, by pad or button number. */
export function listDemoLights(tracks: DemoTrack[], view: DemoView): Map<number, DemoLight> {
  const lights = new Map<number, DemoLight>();
  const togglePage = getTogglePage(view);
  tracks.forEach((track, column) => {
    for (const row of GRID_INDICES) {
      const light =
        togglePage && row === 0
          ? getToggleLight(track, togglePage)
          : getSlotLight(track, view.firstScene + GRID_SIZE - 1 - row);
      lights.set(getPadId(row, column), light);
    }
  });
  SIDE_BUTTONS.forEach((id, index) => lights.set(id, [1, getSideColor(tracks, view, index)]));
  lights.set(TOP_BUTTONS.up, [1, view.firstScene > 0 ? dimWhite : 0]);
  lights.set(TOP_BUTTONS.down, [1, view.firstScene + GRID_SIZE < SCENE_COUNT ? dimWhite : 0]);
  lights.set(LOGO_LED, [1, green]);
  return lights;
}
