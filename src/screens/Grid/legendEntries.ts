import type { IconGlyphName } from '@/components/common/Icon';
import { mixColors } from '@/core/common/color';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { palette } from '@/theme/tokens';

export interface LegendEntry {
  title: string;
  detail: string;
  color: string;
  icon?: IconGlyphName;
  isOutlined?: boolean;
}

const {
  statusConnected: green,
  stateRecord: red,
  stateMute: cyan,
  stateSolo: yellow,
  textSecondary: gray,
} = palette;

const CLIP_ENTRIES: readonly LegendEntry[] = [
  { title: 'Clip', detail: 'Tap to launch', color: mixColors(palette.surfaceCard, cyan, 0.7) },
  {
    title: 'Queued',
    detail: 'Flashes until it starts',
    color: green,
    icon: 'play-outline',
    isOutlined: true,
  },
  { title: 'Playing', detail: 'Pulses with the tempo', color: green, icon: 'play' },
  { title: 'Recording', detail: 'Tap to play it back', color: red, icon: 'record' },
];

const MIXER_ENTRIES: readonly LegendEntry[] = [
  {
    title: 'Volume and sends',
    detail: 'Drag; slide sideways for fine steps',
    color: green,
    icon: 'tune-vertical',
  },
  { title: 'Pan', detail: 'Double-tap to center', color: cyan, icon: 'pan-horizontal' },
  {
    title: 'Stop, Mute, Solo and Arm',
    detail: 'Tap a track’s pad in the lit row',
    color: yellow,
    icon: 'toggle-switch-outline',
  },
  {
    title: 'Clips still launch',
    detail: 'From the other rows of pads',
    color: gray,
    icon: 'play',
  },
];

const NOTE_ENTRIES: readonly LegendEntry[] = [
  { title: 'Pads', detail: 'Slide to glide between notes', color: cyan, icon: 'music-note' },
  { title: 'Arrows', detail: 'Change the octave and root', color: gray, icon: 'arrow-all' },
  { title: 'Side buttons', detail: 'Choose a scale', color: palette.accent, icon: 'stairs' },
];

const DRUM_RACK_ENTRIES: readonly LegendEntry[] = [
  { title: 'Pads', detail: 'Play the armed track’s drums', color: yellow, icon: 'music-note' },
  { title: 'Arrows', detail: 'Reach more pads', color: gray, icon: 'arrow-all' },
];

const CUSTOM_ENTRIES: readonly LegendEntry[] = [
  { title: 'Drums', detail: 'Four banks of 16 pads', color: yellow, icon: 'view-grid' },
  { title: 'Keys', detail: 'Four octaves of a piano', color: gray, icon: 'piano' },
  {
    title: 'Lights 1 and 2',
    detail: 'Your DAW lights the pads',
    color: cyan,
    icon: 'lightbulb-on',
  },
];

const PROGRAMMER_ENTRIES: readonly LegendEntry[] = [
  {
    title: 'Pads and buttons',
    detail: 'The host controls them all',
    color: cyan,
    icon: 'lightbulb-on',
  },
  { title: 'To leave', detail: 'Turn it off in Grid settings', color: gray, icon: 'tune-variant' },
];

export function getLegend(snapshot: GridSnapshot): {
  name: string;
  entries: readonly LegendEntry[];
} {
  const { layout, isMixer, hasDrumRack, noteChannel } = snapshot;
  if (layout === 'programmer') return { name: 'Programmer mode', entries: PROGRAMMER_ENTRIES };
  if (layout === 'session' || layout === 'faders') {
    return isMixer
      ? { name: 'Mixer', entries: MIXER_ENTRIES }
      : { name: 'Session', entries: CLIP_ENTRIES };
  }
  if (hasDrumRack) return { name: 'Drum rack', entries: DRUM_RACK_ENTRIES };
  return layout === 'note'
    ? { name: `Notes on channel ${noteChannel}`, entries: NOTE_ENTRIES }
    : { name: `Custom, on channel ${noteChannel}`, entries: CUSTOM_ENTRIES };
}
