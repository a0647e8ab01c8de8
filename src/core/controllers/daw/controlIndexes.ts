import { MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import { PARAMETER_COUNT } from '@/core/protocols/hui/protocol';

// Faders and V-pots are indexed by strip, across both units. The master section follows the strips.

export const MASTER_FADER_INDEX = MAX_STRIP_COUNT;
export const FIRST_PARAMETER_INDEX = MAX_STRIP_COUNT;
export const SCROLL_KNOB_INDEX = FIRST_PARAMETER_INDEX + PARAMETER_COUNT;
