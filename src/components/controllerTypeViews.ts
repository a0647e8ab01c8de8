import type { IconGlyphName } from '@/components/common/Icon';
import { createModularPreview } from '@/components/ControllerThumbnail/createModularPreview';
import { createDawPreview } from '@/components/daw/dawPreview';
import { createGridPreview } from '@/components/grid/gridPreview';
import type { SurfacePreview } from '@/components/surface/SurfacePreview';
import type { ControllerDocument, ControllerType } from '@/core/document/documentSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';

/** How the app presents a controller type outside its surface. */
export interface ControllerTypeView {
  icon: IconGlyphName;
  /** These two describe the type where the user creates a controller. */
  description: string;
  highlights: readonly string[];
  /** What the user must do for MIDI to arrive, in the test of the guided setup. */
  inputTestInstruction: string;
  createPreview: (
    document: ControllerDocument,
    middleC: MiddleC,
    pageIndex?: number
  ) => SurfacePreview;
}

export const CONTROLLER_TYPE_VIEWS: Record<ControllerType, ControllerTypeView> = {
  modular: {
    icon: 'view-dashboard',
    description: 'Build your own surface from faders, knobs, pads, keys and more.',
    highlights: [
      'Synths, effects and sample libraries',
      'Ready-made layouts or a blank page',
      'Notes, CC, pitch bend, MMC and more',
    ],
    inputTestInstruction:
      'Send any MIDI to this port from your DAW or synth. Skip this if you only send.',
    createPreview: createModularPreview,
  },
  daw: {
    icon: 'tune-vertical',
    description: 'Mix and run the transport of your DAW, with faders that follow it.',
    highlights: [
      'Eight channel strips and a master',
      'Track names, timecode and a jog wheel',
      'Connects as a Mackie Control',
    ],
    inputTestInstruction:
      'Add this port as a control surface in your DAW, then move a fader there.',
    createPreview: createDawPreview,
  },
  grid: {
    icon: 'apps',
    description: 'Launch clips in Ableton Live and Live Loops in Logic Pro from 64 pads.',
    highlights: [
      'Session, Note and Mixer modes',
      'A billboard for scrolling text',
      'Connects as a Launchpad X',
    ],
    inputTestInstruction: 'Add this port as a Launchpad X in your DAW, then launch a clip there.',
    createPreview: createGridPreview,
  },
};
